import type { CallFate, ChatCallName } from "@porchlight/client/chat/callQueue";
import type { Effect } from "@porchlight/client/chat/currentChat";
import type { ChatDevice } from "@porchlight/client/chat/device";
import { type Messenger, startMessenger } from "@porchlight/client/chat/messenger";
import { type ChatState, createChatStore } from "@porchlight/client/chat/state";
import type { CallInput } from "@porchlight/domain/calls";
import { Refusal } from "@porchlight/domain/refusal";
import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useStore } from "zustand";
import { importDeferredChunk } from "@/features/deferred/importDeferredChunk";
import { useSession } from "@/features/session/session";
import { personalKey, readStored, writeStored } from "@/lib/storage";
import type { Services } from "@/providers/services";

const store = createChatStore();
let running: { messenger: Messenger; now: () => number } | null = null;

export function useChatState<Value>(pick: (state: ChatState) => Value): Value {
  return useStore(store, pick);
}

/** Runs one account's messenger. Returns what stops it. */
export function runMessenger({ client, crashReporter }: Services, uid: string): () => void {
  const device: ChatDevice = {
    read: (name, schema) => readStored(personalKey(uid, name), schema),
    write: (name, value) => writeStored(personalKey(uid, name), value),
    network: onlineManager,
    newId: randomUUID,
    loadLocalScreen: async (chatId) => (await importDeferredChunk()).loadLocalScreen(client, uid, chatId),
    report: (error) => crashReporter.report(error),
  };
  const started = startMessenger(client, uid, device, store);
  running = { messenger: started, now: client.clock.now };

  function follow(): void {
    const session = useSession.getState();
    if (session.uid === uid && session.activity) started.follow(session.activity);
  }
  follow();
  const unsubscribe = useSession.subscribe(follow);
  return () => {
    unsubscribe();
    started.stop();
    running = null;
  };
}

/** For event handlers. What there is to show comes from `useChatState`. */
export function messenger(): Messenger {
  if (!running) throw new Refusal("signed_out");
  return running.messenger;
}

/** Makes a call whose effect shows at once. Only a chat that is long gone refuses one, which needs no telling. */
export function queueQuietly<Name extends ChatCallName>(
  name: Name,
  input: CallInput<Name>,
  effect: Effect,
): void {
  messenger()
    .queue(name, input, effect)
    .catch(() => {});
}

/**
 * Leaves the chat at once and makes the reporting call as soon as it can be made. It answers "done", or
 * "queued" offline and in an outage, and throws a `Refusal`. `blocked` says if this report keeps the pair apart.
 */
export async function reportAndLeave<Name extends ChatCallName>(
  name: Name,
  input: CallInput<Name>,
  { blocked }: { blocked: boolean },
): Promise<CallFate> {
  return messenger().queue(name, input, {
    leftAt: running?.now(),
    reported: true,
    ...(blocked && { blocked }),
  });
}
