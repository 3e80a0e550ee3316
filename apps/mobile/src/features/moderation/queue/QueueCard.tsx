import type { Case } from "@porchlight/domain/moderation";
import type { ComponentProps, ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { ageOf } from "../wording";
import { summaryOf } from "./caseSummary";

type Props = ComponentProps<typeof Card> & { item: Case; now: number };

export function QueueCard({ item, now, ...card }: Props): ReactNode {
  const { label, tone, names, counts } = summaryOf(item, now);
  return (
    <Card gap="sm" {...card}>
      <Row>
        <Badge label={label} tone={tone} style={{ flex: 1 }} />
        <Text variant="caption" color="muted" tabular>
          {ageOf(item.closedAt ?? item.openedAt, now)}
        </Text>
      </Row>
      <Text>
        <Text strong>{names}</Text> · {counts}
      </Text>
    </Card>
  );
}
