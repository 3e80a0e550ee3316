import { router } from "expo-router";
import type { ReactNode } from "react";
import { Appear } from "@/components/Appear";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { TimeLeft } from "./TimeLeft";
import { useCurrentChat } from "./useCurrentChat";

/** The way back to a chat in progress. Shows nothing without one. */
export function ActiveChatBanner(): ReactNode {
  const { chat } = useCurrentChat();
  if (!chat) return null;
  return (
    <Appear>
      <Card tone="live" padding="none" gap="none">
        <ListRow
          title="Return to your chat"
          subtitle={`With ${chat.peer.username}`}
          leading={<Avatar id={chat.peer.avatarId} />}
          trailing={<TimeLeft endsAt={chat.endsAt} />}
          onPress={() => router.navigate("/chat")}
        />
      </Card>
    </Appear>
  );
}
