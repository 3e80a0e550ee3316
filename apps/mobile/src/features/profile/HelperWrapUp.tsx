import type { SummaryView } from "@porchlight/domain/activity";
import { milestonesJustReached, minutesOf } from "@porchlight/domain/helpingTime";
import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { Lantern } from "@/components/Lantern";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useMe, useSession } from "@/features/session/session";
import { BreakOffer } from "./BreakOffer";
import { counted, minutesInWords } from "./helpingWords";

/** For Chat summary: what this chat added and, after a safety card, the offer of a break. A seeker sees nothing. */
export function HelperWrapUp({ summary }: { summary: SummaryView }): ReactNode {
  const me = useMe();
  // A chat left offline has a summary before the server has counted it.
  const credited = useSession(({ activity }) => activity?.summary?.id === summary.id);
  if (summary.side !== "helper") return null;

  const minutes = minutesOf(summary.seconds);
  const milestone = credited ? milestonesJustReached(me, summary.seconds).at(-1) : undefined;
  return (
    <>
      <Card tone="lamp" padding="md">
        <Row>
          <Lantern size={64} />
          <Column gap="xxs" grow>
            <Text variant="heading" color="lamp">
              {minutes > 0 ? `+${counted(minutes, "helping minute")}` : "+1 chat helped"}
            </Text>
            {milestone && <Text>{milestone.words}</Text>}
            <Text variant="caption" color="muted">
              {credited
                ? `You’ve now helped in ${counted(me.chatsHelped, "chat")}, for ${minutesInWords(me.helpingSeconds)} in all.`
                : "Your profile will catch up as soon as it can."}
            </Text>
          </Column>
        </Row>
      </Card>
      {summary.cardShown && <BreakOffer />}
    </>
  );
}
