import {
  type CallFate,
  type CallQueue,
  type ChatCallName,
  startCallQueue,
} from "@porchlight/client/chat/callQueue";
import { type ChatState, createChatStore } from "@porchlight/client/chat/state";
import type { CallInput } from "@porchlight/domain/calls";
import { Refusal } from "@porchlight/domain/refusal";
import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useStore } from "zustand";
import { personalKey, readStored, writeStored } from "@/lib/storage";
import type { Services } from "@/providers/services";

const store = createChatStore();
let running: { calls: CallQueue; now: () => number } | null = null;

export function useChatState<Value>(pick: (state: ChatState) => Value): Value {
  return useStore(store, pick);
}

/** Runs one account's messenger. Returns what stops it. */
export function runMessenger({ client, crashReporter }: Services, uid: string): () => void {
  const calls = startCallQueue(
    {
      client,
      uid,
      store,
      device: {
        read: (name, schema) => readStored(personalKey(uid, name), schema),
        write: (name, value) => writeStored(personalKey(uid, name), value),
        network: onlineManager,
        newId: randomUUID,
        report: (error) => crashReporter.report(error),
      },
    },
    async () => {},
  );
  running = { calls, now: client.clock.now };
  return () => {
    calls.stop();
    running = null;
    store.setState(store.getInitialState());
  };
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
  if (!running) throw new Refusal("signed_out");
  return running.calls.add(name, input, {
    leftAt: running.now(),
    reported: true,
    ...(blocked && { blocked }),
  });
}
