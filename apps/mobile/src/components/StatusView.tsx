import { TrayIcon } from "phosphor-react-native/src/icons/Tray";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, type Tone } from "@/theme/tokens";
import { Button } from "./Button";
import { type Glyph, IconTile } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

type Look = { icon: Glyph; tone: Tone; title: string; message?: string };

const looks: Record<"empty" | "error" | "offline", Look> = {
  empty: { icon: TrayIcon, tone: "action", title: "Nothing here yet" },
  error: {
    icon: WarningCircleIcon,
    tone: "alarm",
    title: "That didn’t load",
    message: "Give it a moment, then try again.",
  },
  offline: {
    icon: WifiSlashIcon,
    tone: "lamp",
    title: "You’re offline",
    message: "This will load once you’re connected again.",
  },
};

type Props = Partial<Look> & {
  kind?: keyof typeof looks;
  /** The next step. */
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
};

/** What a screen or a list shows in place of its content. */
export function StatusView({
  kind = "empty",
  icon,
  tone,
  title,
  message,
  action,
  children,
}: Props): ReactNode {
  const look = looks[kind];
  const detail = message ?? look.message;
  return (
    <Column gap="lg" align="center" justify="center" style={styles.area}>
      <IconTile icon={icon ?? look.icon} tone={tone ?? look.tone} size={64} />
      <Column role={kind === "error" ? "alert" : "status"} gap="xs" style={styles.words}>
        <Text variant="heading" center>
          {title ?? look.title}
        </Text>
        {detail ? (
          <Text color="muted" center>
            {detail}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="second" {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.xxl },
  words: { width: "100%", maxWidth: 340 },
});
