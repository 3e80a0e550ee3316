import type { CaseFile } from "@porchlight/client/moderation";
import { Fragment, type ReactNode } from "react";
import { Card } from "@/components/Card";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useTopicLabel } from "@/features/session/useTopics";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";
import { dotted } from "../wording";
import { type TranscriptLine, transcriptOf } from "./evidence";
import { MarkedWords } from "./MarkedWords";

const fates: Record<TranscriptLine["delivery"], string | null> = {
  delivered: null,
  withheld: "withheld, never delivered",
  not_sent: "not sent",
  unchecked: "sent while the check was down",
};

/** The student under review is on the left. */
export function TranscriptExcerpt({ file, userId }: { file: CaseFile; userId: string }): ReactNode {
  const styles = useStyles();
  const topicLabel = useTopicLabel();
  const lines = transcriptOf(file);
  return (
    <Card gap="sm" style={styles.card}>
      <Text variant="caption" color="muted" level={3}>
        {dotted("Transcript excerpt", topicLabel(file.item.topicId))}
      </Text>
      {lines.length === 0 && <Text color="muted">Neither student had written anything.</Text>}
      {lines.map((line) => {
        const author = file.item.people.find(({ side }) => side === line.side);
        return (
          <Fragment key={line.id}>
            {line.afterGap && (
              <Text variant="caption" color="muted" center>
                Later in the chat
              </Text>
            )}
            <Column
              gap="xxs"
              style={[
                styles.bubble,
                author?.userId !== userId && styles.peer,
                line.marks.length > 0 && styles.flagged,
                line.delivery === "withheld" && styles.withheld,
              ]}
            >
              <Text variant="caption" color="muted">
                {dotted(author?.username, line.isNote && "request note", fates[line.delivery])}
              </Text>
              <Text selectable>
                <MarkedWords line={line} />
              </Text>
            </Column>
          </Fragment>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  card: { flexGrow: 1 },
  bubble: {
    maxWidth: "78%",
    alignSelf: "flex-start",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  peer: { alignSelf: "flex-end" },
  flagged: { backgroundColor: tints.lamp },
  withheld: { backgroundColor: tints.alarm },
}));
