import type { SummaryView } from "@porchlight/domain/activity";
import { router } from "expo-router";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { type ReactNode, useState } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { queueQuietly, useChatState } from "../messenger";

export function PeerChoices({
  summary: { id: chatId, peer, blocked, reported },
}: {
  summary: SummaryView;
}): ReactNode {
  const [asking, setAsking] = useState(false);
  const reportWaits = useChatState((state) =>
    state.calls.some(({ done, effect }) => !done && effect.reported),
  );
  return (
    <>
      <ListGroup>
        {blocked ? (
          <ListRow
            icon={CheckIcon}
            tone="muted"
            title="You won’t be matched again"
            subtitle="They aren’t told."
          />
        ) : (
          <ListRow
            icon={ProhibitIcon}
            tone="muted"
            title="Don't match us again"
            onPress={() => setAsking(true)}
          />
        )}
        {reported ? (
          <ListRow
            icon={CheckIcon}
            tone="muted"
            title="You reported this chat"
            subtitle={
              reportWaits ? "It goes out as soon as we can connect." : "It’s with your campus moderators."
            }
          />
        ) : (
          <ListRow
            icon={FlagIcon}
            tone="alarm"
            title="Report"
            onPress={() => router.push({ pathname: "/report", params: { chatId } })}
          />
        )}
      </ListGroup>
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={`Never match with ${peer.username} again?`}
        message="They won’t be told. This can’t be undone."
        confirmLabel="Don't match us again"
        tone="alarm"
        onConfirm={() => {
          setAsking(false);
          queueQuietly("blockPeer", { chatId }, { blocked: true });
        }}
      />
    </>
  );
}
