import { call } from "@porchlight/client/call";
import type { Case } from "@porchlight/domain/moderation";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import type { ReactNode } from "react";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useWide } from "@/lib/useWide";
import { useClient } from "@/providers/services";
import { sizes } from "@/theme/tokens";
import { tagOf } from "../queue/caseSummary";
import { dotted, recordOf } from "../wording";

type Props = { item: Case; userId: string; now: number; onSwitch: (userId: string) => void };

/** The student whom the actions apply to, with their record, and the way to their peer. */
export function StudentHeading({ item, userId, now, onSwitch }: Props): ReactNode {
  const client = useClient();
  const wide = useWide();
  const standings = useQuery({
    queryKey: ["standings", item.id, item.version],
    queryFn: () => call(client, "caseStandings", { caseId: item.id }),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  const person = item.people.find((each) => each.userId === userId);
  const peer = item.people.find((each) => each !== person);
  const review = item.reviews.find((each) => each.userId === userId);
  const standing = standings.data?.find((each) => each.userId === userId);
  if (!person) return null;

  const part = peer ? `${person.side === "helper" ? "Helper" : "Seeker"} in this chat` : "Asked for a chat";
  return (
    <Row gap="md" wrap>
      <Avatar id={person.avatarId} size={sizes.control} />
      <Column gap="none" align="flex-start" grow>
        <Row wrap style={{ maxWidth: "100%", rowGap: 0 }}>
          <Text variant={wide ? "title" : "heading"} level={2} style={{ flexShrink: 1 }}>
            {person.username}
          </Text>
          {review && !review.open && <Badge {...tagOf(review)} />}
        </Row>
        <Text variant="caption" color="muted">
          {dotted(part, standing && recordOf(standing, now))}
        </Text>
        {standings.isError && (
          <Button label="Load their record again" variant="plain" onPress={standings.refetch} />
        )}
      </Column>
      {peer && (
        <Button
          label={`Review ${peer.username}`}
          icon={ArrowsLeftRightIcon}
          variant={wide ? "plain" : "second"}
          compact
          style={!wide && { width: "100%" }}
          onPress={() => onSwitch(peer.userId)}
        />
      )}
    </Row>
  );
}
