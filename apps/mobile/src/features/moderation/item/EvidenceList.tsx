import type { CaseFile } from "@porchlight/client/moderation";
import type { ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Column, Row } from "@/components/Layout";
import { ListGroup } from "@/components/ListGroup";
import { Text } from "@/components/Text";
import { reasonLabels } from "@/features/report/reasons";
import { space } from "@/theme/tokens";
import { nameIn } from "../queue/caseSummary";
import { counted, dotted, momentOf } from "../wording";
import { groupFlags } from "./evidence";
import { MarkedWords } from "./MarkedWords";

function Entry({ heading, children }: { heading: string; children: ReactNode }): ReactNode {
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

/** Why an item is in the queue: each report, and the latest words behind each kind of flag. */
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
      {groupFlags(flags).map(({ latest: { userId, level, source, excerpt, createdAt }, count, terms }) => {
        const line = source === "worry" ? undefined : excerpt.at(-1);
        const heading = dotted(
          `${counted(count, `${level} flag`)} on ${nameIn(item, userId)}`,
          terms.map((term) => `“${term}”`).join(", "),
          momentOf(createdAt, now),
        );
        return (
          <Entry key={userId + level + source} heading={heading}>
            {line ? <MarkedWords line={line} /> : "Their peer chose “I’m worried about them”."}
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
