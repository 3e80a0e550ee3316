import type { Href } from "expo-router";
import { type ReactNode, useState } from "react";
import { Screen } from "@/components/Screen";
import { Leave } from "./Leave";
import { LiveChat } from "./LiveChat";
import { Opening } from "./Opening";
import { useCurrentChat } from "./useCurrentChat";

export function ChatScreen(): ReactNode {
  const { loaded, chat, summary } = useCurrentChat();
  const [next, setNext] = useState<Href>("/");
  if (chat)
    return (
      <LiveChat
        key={chat.id}
        chat={chat}
        onMovingOn={() => setNext({ pathname: "/request", params: { topic: chat.topicId } })}
      />
    );
  return (
    <Screen title="Chat" scroll={false}>
      {!loaded && <Opening />}
      {/* With a summary, ActivityGuide is already on its way there. */}
      {loaded && !summary && <Leave to={next} />}
    </Screen>
  );
}
