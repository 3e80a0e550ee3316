import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { type ReactNode, useEffect, useState } from "react";
import { Platform, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/lib/useAnnouncement";
import { themedStyles } from "@/theme/themedStyles";
import { radius, sizes, space } from "@/theme/tokens";
import { Appear } from "./Appear";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export type ToastKind = "done" | "error";

const durationsMs: Record<ToastKind, number> = { done: 3500, error: 6000 };

export function ToastCard({ message, kind }: { message: string; kind: ToastKind }): ReactNode {
  const styles = useStyles();
  const maxWidth = Math.min(useWindowDimensions().width, sizes.column) - 2 * space.lg;
  const failed = kind === "error";
  const insets = useSafeAreaInsets();
  const [over, setOver] = useState(false);
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), durationsMs[kind]);
    return () => clearTimeout(timer);
  }, [kind]);

  if (over) return null;
  // The library clears the status bar everywhere but on Android.
  const marginTop = Platform.OS === "android" ? insets.top : 0;
  return (
    <Appear from={-space.lg} style={{ marginTop }}>
      <Row role={failed ? "alert" : "status"} style={[styles.toast, { maxWidth }]}>
        <Icon icon={failed ? WarningCircleIcon : CheckCircleIcon} color={failed ? "alarm" : "live"} />
        <Text style={styles.message}>{message}</Text>
      </Row>
    </Appear>
  );
}

const useStyles = themedStyles(({ colors, veils }) => ({
  toast: {
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px -12px ${veils.scrim}`,
  },
  message: { flexShrink: 1 },
}));
