import type { ReactNode } from "react";
import { useAnnouncement } from "@/lib/useAnnouncement";
import { space, type Tone } from "@/theme/tokens";
import { Appear } from "./Appear";
import { Card } from "./Card";
import { type Glyph, Icon } from "./Icon";
import { Column } from "./Layout";
import { ListRow } from "./ListRow";

type Props = {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: Glyph;
  /** Beside the text, such as a countdown. */
  trailing?: ReactNode;
  /** Under the text, such as buttons. */
  children?: ReactNode;
  onPress?: () => void;
};

/** A tinted notice that slides in and is announced. Render it only while it applies. */
export function Banner({
  title,
  message,
  tone = "lamp",
  icon,
  trailing,
  children,
  onPress,
}: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Appear from={-space.sm} role="status">
      <Card tone={tone} padding="none" gap="none">
        <ListRow
          title={title}
          subtitle={message}
          leading={icon && <Icon icon={icon} color={tone} size={22} />}
          trailing={trailing}
          onPress={onPress}
          style={{ minHeight: 0, paddingHorizontal: space.lg }}
        />
        {children && (
          <Column gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
            {children}
          </Column>
        )}
      </Card>
    </Appear>
  );
}
