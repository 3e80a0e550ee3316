import type { CaseFile } from "@porchlight/client/moderation";
import type { ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Column, Row } from "@/components/Layout";
import { ListGroup } from "@/components/ListGroup";
import { Text } from "@/components/Text";
import { reasonLabels } from "@/features/report/reasons";
import { space } from "@/theme/tokens";
import { levelTags, nameIn } from "../queue/caseSummary";
import { counted, dotted, momentOf } from "../wording";
import { type FlagGroup, groupFlags } from "./evidence";

function describeFlags({ latest, count, terms }: FlagGroup, name: string): string {
  if (latest.source === "worry") return `${name}’s peer is worried about them.`;
  const place = counted(count, latest.source === "note" ? "request note" : "message");
  return `${place} from ${name} matched ${terms.map((term) => `“${term}”`).join(", ")}`;
}

function Entry({ heading, children }: { heading: string; children: string }): ReactNode {
  return (
    <Column gap="xxs" style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
      <Text variant="caption" color="muted">
        {heading}
      </Text>
      <Text selectable>{children}</Text>
    </Column>
  );
}

type Props = { file: CaseFile; now: number; onCloseChat?: () => void };

/** Why an item is in the queue. */
export function EvidenceList({ file: { item, flags, reports }, now, onCloseChat }: Props): ReactNode {
  return (
    <ListGroup>
      {reports
        .filter(({ source }) => source === "student")
        .map(({ id, reporterId, reason, details, createdAt }) => (
          <Entry
            key={id}
            heading={dotted(
              `Report from ${nameIn(item, reporterId)}`,
              reasonLabels[reason],
              momentOf(createdAt, now),
            )}
          >
            {details ?? "They added no details."}
          </Entry>
        ))}
      {groupFlags(flags).map((group) => {
        const { userId, level, source, createdAt } = group.latest;
        return (
          <Entry
            key={userId + level + source}
            heading={dotted(`${levelTags[level].label} flag`, momentOf(createdAt, now))}
          >
            {describeFlags(group, nameIn(item, userId))}
          </Entry>
        );
      })}
      {onCloseChat && (
        <Row justify="space-between" wrap style={{ paddingHorizontal: space.md, paddingVertical: space.xs }}>
          <Badge label="This chat is live" tone="live" />
          <Button label="Close chat" variant="plain" tone="alarm" onPress={onCloseChat} />
        </Row>
      )}
    </ListGroup>
  );
}
