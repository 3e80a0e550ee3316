import type { ChatView } from "@porchlight/domain/activity";
import { type ComponentProps, type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { disableMaintenanceNotice, GiftedChat, type IMessage } from "react-native-gifted-chat";
import { space } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { InputBar } from "../compose/InputBar";
import { useChatState } from "../messenger";
import { useTimeline } from "../useTimeline";
import { EntryRow } from "./EntryRow";
import { JumpToNew } from "./JumpToNew";
import { PeerTyping } from "./PeerTyping";
import { rowsOf, type ThreadRow } from "./rows";
import { ThreadNews } from "./ThreadNews";
import { ThreadStart } from "./ThreadStart";

disableMaintenanceNotice();

/** Scrolled back further than this, the reader is left where they are. */
const NEAR_NEWEST = 120;

type Item = IMessage & { row: ThreadRow };
type ListRef = NonNullable<ComponentProps<typeof GiftedChat<Item>>["messagesContainerRef"]>;

function itemOf(row: ThreadRow): Item {
  const { entry } = row;
  const mine = entry.kind === "text" && entry.mine;
  return {
    _id: entry.id,
    text: entry.kind === "text" ? entry.body : "",
    createdAt: entry.at,
    user: { _id: mine ? "me" : "peer" },
    row,
  };
}

/** The messages and the input. The draft, typing and timers keep their state to themselves, so none redraws this. */
export function Thread({ chat }: { chat: ChatView }): ReactNode {
  const { scheme } = useTheme();
  const list = useRef<ListRef["current"]>(null);
  const [scrolledBack, setScrolledBack] = useState(false);
  const loaded = useChatState((state) => state.lines !== null);
  const entries = useTimeline(chat);
  const items = rowsOf(entries).map(itemOf).reverse();
  const received = entries.filter((entry) => entry.kind === "text" && !entry.mine).length;
  const cards = entries.filter((entry) => entry.kind === "card").length;
  const peerAtRisk = entries.some((entry) => entry.kind === "card" && entry.about !== chat.side);

  const showNewest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  // A safety card must not arrive out of sight.
  useEffect(() => {
    if (cards > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [cards]);

  const inputBar = <InputBar chat={chat} peerAtRisk={peerAtRisk} onSent={showNewest} />;
  return (
    <>
      <GiftedChat<Item>
        messages={items}
        user={{ _id: "me" }}
        colorScheme={scheme}
        messagesContainerRef={list as ListRef}
        isDayAnimationEnabled={false}
        renderDay={() => null}
        renderMessage={({ currentMessage }) => <EntryRow chat={chat} row={currentMessage.row} />}
        renderTypingIndicator={() => <PeerTyping username={chat.peer.username} />}
        renderChatFooter={() => scrolledBack && <JumpToNew received={received} onPress={showNewest} />}
        renderInputToolbar={() => inputBar}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ behavior: "padding", automaticOffset: true, keyboardVerticalOffset: 0 }}
        listProps={{
          role: "group",
          "aria-label": "Messages",
          tabIndex: 0,
          windowSize: 5,
          initialNumToRender: 20,
          contentContainerStyle: styles.content,
          ListFooterComponent: <ThreadStart chat={chat} />,
          maintainVisibleContentPosition: scrolledBack ? { minIndexForVisible: 0 } : undefined,
          onScroll: ({ contentOffset }) => setScrolledBack(contentOffset.y > NEAR_NEWEST),
        }}
      />
      {loaded && <ThreadNews entries={entries} username={chat.peer.username} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.md, paddingVertical: space.sm } });
