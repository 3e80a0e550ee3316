import type { Activity, ChatView } from "@porchlight/domain/activity";
import { limits, SECOND_MS } from "@porchlight/domain/limits";
import { isTooLong } from "@porchlight/domain/message";
import type { RefusalReason } from "@porchlight/domain/refusal";
import { tidyText } from "@porchlight/domain/text";
import type { Client } from "../client";
import { type CallQueue, createCallQueue } from "./callQueue";
import { watchCheck } from "./checkWatch";
import { currentChat, effectOn } from "./currentChat";
import type { ChatDevice } from "./device";
import { type Draft, openDisk, worthKeeping } from "./keepOnDisk";
import { awaitsCheck, createOutbox } from "./outbox";
import { openPresence, type Presence } from "./presence";
import type { ChatContext, ChatState, ChatStore } from "./state";
import { openTranscript, type Transcript } from "./transcript";

const TICK_MS = SECOND_MS / 2;
/** An extension agreed in the last second gets here within this. */
const OVERTIME_MS = 2 * SECOND_MS;

export type Messenger = {
  /** Takes each new `activity/{uid}`, and opens and closes the chat's listeners by it. */
  follow: (activity: Activity) => void;
  /** Queues a message and clears the draft, or says why not. Refused text is still screened for crisis words. */
  send: (text: string) => RefusalReason | null;
  retry: (id: string) => void;
  /** Takes a refused message out of the chat. */
  discard: (id: string) => void;
  draft: () => string;
  /** Keeps the draft, and lets the peer see typing. */
  type: (text: string) => void;
  queue: CallQueue["add"];
  /** Starts the message listener again after it failed. */
  reload: () => void;
  stop: () => void;
};

/** Everything that one account's chats do on a device, with no screen. `store` holds what there is to show. */
export function startMessenger(client: Client, uid: string, device: ChatDevice, store: ChatStore): Messenger {
  const { clock } = client;
  let activity: Activity | null = null;
  let draft: Draft | null = null;
  let transcript: Transcript | null = null;
  let presence: Presence | null = null;
  let ticker: ReturnType<typeof setTimeout> | undefined;
  let save = (): void => {};
  let stopped = false;

  const get = store.getState;
  function set(changes: Partial<ChatState>): void {
    const differs = Object.entries(changes).some(([name, value]) => get()[name as keyof ChatState] !== value);
    if (differs && !stopped) store.setState(changes);
  }
  const context: ChatContext = { client, uid, device, get, set };

  const openChat = (): ChatView | null => (get().openId && activity?.chat) || null;
  const liveChat = (): ChatView | null => activity && currentChat(activity, get().calls, get().timeUpId).chat;

  const check = watchCheck(context, () => {
    if (presence && (liveChat() || outbox.isBusyWith(presence.chatId))) presence.markOutage();
  });
  const outbox = createOutbox(context, {
    openChat,
    peerSeesOutage: () => presence?.peerSeesOutage() ?? false,
    onCheckFailed: check.failed,
  });
  const calls = createCallQueue(context, (chatId) => {
    // As an outage ends, End must not overtake what was held during it.
    if (get().checkDown && outbox.isBusyWith(chatId)) check.probe();
    return outbox.drain(chatId);
  });

  function attend(chat: ChatView | null): void {
    if (presence?.chatId !== chat?.id) {
      presence?.close();
      presence =
        chat &&
        openPresence(context, chat, {
          onChange: tick,
          onPeerOutage() {
            if (!get().checkDown) check.probe();
            outbox.wake();
          },
        });
    }
    const timeUp = chat && (clock.isSet() ? clock.now() >= chat.endsAt + OVERTIME_MS : presence?.shutOut());
    set({
      timeUpId: timeUp ? chat.id : null,
      openId: chat && !timeUp ? chat.id : null,
    });
    if (chat && !timeUp) presence?.tick(chat, effectOn(chat.id, get().calls).leftAt);
  }

  function tick(): void {
    clearTimeout(ticker);
    if (!activity || get().restoring || stopped) return;
    attend(activity.chat);

    const { chat, summary } = currentChat(activity, get().calls, get().timeUpId);
    const readable =
      openChat() ?? (summary && clock.now() < summary.endedAt + limits.transcriptMs ? summary : null);
    if (transcript?.chatId !== readable?.id) {
      transcript?.close();
      transcript = readable && openTranscript(context, readable, outbox.confirm);
    }

    const knownId = (activity.chat ?? activity.summary)?.id;
    const openCalls = get().calls.filter(({ done, chatId }) => !done || chatId === knownId);
    if (openCalls.length < get().calls.length) set({ calls: openCalls });
    const outgoing = get().outgoing.filter(
      (each) => awaitsCheck(each) || each.chatId === (chat ?? summary)?.id,
    );
    if (outgoing.length < get().outgoing.length) set({ outgoing });
    if (draft?.chatId !== activity.chat?.id) draft = null;
    save();

    if (activity.chat || summary || openCalls.length + outgoing.length > 0)
      ticker = setTimeout(tick, TICK_MS);
  }

  const unsubscribe = store.subscribe((now, before) => {
    save();
    if (now.checkDown !== before.checkDown || now.screen !== before.screen || now.openId !== before.openId)
      outbox.wake();
    if (now.connected && !before.connected) wakeAll();
  });

  function wakeAll(): void {
    outbox.wake();
    calls.wake();
  }

  set({ restoring: true });
  openDisk(device)
    .then(({ found, keep }) => {
      if (stopped) return;
      draft ??= found.draft;
      set({
        restoring: false,
        calls: [...found.calls, ...get().calls],
        outgoing: [...found.outgoing, ...get().outgoing],
      });
      save = () => keep(worthKeeping(get(), draft, (id) => !activity || liveChat()?.id === id));
      tick();
      wakeAll();
    })
    .catch(device.report);

  return {
    follow(next) {
      activity = next;
      tick();
    },
    send(typed) {
      // Send may be pressed just as the chat ends, and those words still need the check.
      const chatId = (activity?.chat ?? activity?.summary)?.id;
      const text = tidyText(typed);
      if (!chatId || !text) return chatId ? "invalid" : "chat_over";
      if (isTooLong(text)) {
        if (!get().outgoing.some((each) => each.text === text)) outbox.add(chatId, text);
        return "message_too_long";
      }
      draft = null;
      presence?.typed(false);
      outbox.add(chatId, text);
      return null;
    },
    retry(id) {
      const chat = openChat();
      const text = chat && outbox.takeBack(id);
      if (text) outbox.add(chat.id, text);
      set({ stalled: false });
      if (get().checkDown) check.probe();
      outbox.wake();
    },
    discard: outbox.takeBack,
    draft: () => draft?.text ?? "",
    type(text) {
      draft = activity?.chat ? { chatId: activity.chat.id, text } : null;
      presence?.typed(text.trim() !== "");
      save();
    },
    queue: calls.add,
    reload() {
      transcript?.close();
      transcript = null;
      tick();
    },
    stop() {
      stopped = true;
      save = () => {};
      unsubscribe();
      clearTimeout(ticker);
      for (const part of [check, outbox, calls]) part.stop();
      presence?.close();
      transcript?.close();
      store.setState(store.getInitialState());
    },
  };
}
