import { type HelpingTotals, minutesOf } from "@porchlight/domain/helpingTime";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Card } from "@/components/Card";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { type ColorName, sizes } from "@/theme/tokens";

function Total({ count, label, color }: { count: number; label: string; color?: ColorName }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const figure = count.toLocaleString("en-US");
  return (
    <Card
      accessible
      role="group"
      aria-label={`${figure} ${label}`}
      gap="none"
      style={{ flexGrow: 1, flexBasis: sizes.tile * fontScale }}
    >
      <Text variant="display" color={color}>
        {figure}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}

export function Totals({ totals: { helpingSeconds, chatsHelped } }: { totals: HelpingTotals }): ReactNode {
  const minutes = minutesOf(helpingSeconds);
  return (
    <Row wrap gap="md" align="stretch">
      <Total count={minutes} label={minutes === 1 ? "helping minute" : "helping minutes"} color="lamp" />
      <Total count={chatsHelped} label={chatsHelped === 1 ? "chat helped" : "chats helped"} />
    </Row>
  );
}
