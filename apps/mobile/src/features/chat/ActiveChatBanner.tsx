import { router } from "expo-router";
import type { ReactNode } from "react";
import { Appear } from "@/components/Appear";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useChatState } from "./messenger";
import { TimeLeft } from "./TimeLeft";
import { useCurrentChat } from "./useCurrentChat";

/** The way back to a chat in progress, or to the summary of one that has just ended. Otherwise nothing. */
export function ActiveChatBanner(): ReactNode {
  const { chat, summary } = useCurrentChat();
  const lastSender = useChatState(
    (state) => state.lines?.filter(({ kind }) => kind === "text").at(-1)?.senderId,
  );
  const peer = (chat ?? summary)?.peer;
  if (!peer) return null;
  return (
    <Appear>
      <Card tone={chat ? "live" : "muted"} padding="none" gap="none">
        <ListRow
          title={chat ? "Return to your chat" : "Your chat has ended"}
          subtitle={
            chat && lastSender === peer.seat ? `${peer.username} wrote to you` : `With ${peer.username}`
          }
          leading={<Avatar id={peer.avatarId} />}
          trailing={chat ? <TimeLeft endsAt={chat.endsAt} /> : undefined}
          onPress={() => router.navigate(chat ? "/chat" : "/summary")}
        />
      </Card>
    </Appear>
  );
}
