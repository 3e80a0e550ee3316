import type { CallInput, CallName, SendCallName } from "@porchlight/domain/calls";
import { SECOND_MS } from "@porchlight/domain/limits";
import { Refusal } from "@porchlight/domain/refusal";
import { call } from "../call";
import type { Effect } from "./currentChat";
import type { ChatContext } from "./state";
import { createWorker, type Worker } from "./worker";

const PATIENCE_MS = 3 * SECOND_MS;

/** The calls about one chat. Repeating any of them changes nothing. */
export type ChatCallName = Exclude<
  { [Name in CallName]: CallInput<Name> extends { chatId: string } ? Name : never }[CallName],
  SendCallName
>;

export type CallFate = "done" | "queued";

export type CallQueue = Worker & {
  /**
   * Shows `effect` at once, and makes the call as soon as it can be made, after a restart too. It answers
   * within a few seconds either way. A `Refusal` takes the effect back, and is thrown if it comes by then.
   */
  add: <Name extends ChatCallName>(name: Name, input: CallInput<Name>, effect: Effect) => Promise<CallFate>;
};

/** `beforeLeaving` lets a chat's last messages go ahead of the call that ends it. */
export function createCallQueue(
  { client, device, get, set }: ChatContext,
  beforeLeaving: (chatId: string) => Promise<void>,
): CallQueue {
  const waiting = new Map<string, (refusal?: Refusal) => void>();

  const worker = createWorker(device, async () => {
    const next = get().calls.find(({ done }) => !done);
    if (!next) return false;
    if (next.effect.leftAt !== undefined) await beforeLeaving(next.chatId);
    try {
      await call(client, next.name as ChatCallName, next.input as CallInput<ChatCallName>);
      set({ calls: get().calls.map((each) => (each === next ? { ...each, done: true } : each)) });
      waiting.get(next.id)?.();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      set({ calls: get().calls.filter((each) => each !== next) });
      waiting.get(next.id)?.(error);
    }
    return true;
  });

  return {
    ...worker,
    add(name, input, effect) {
      const id = device.newId();
      const { chatId } = input as { chatId: string };
      set({ calls: [...get().calls, { id, chatId, name, input, effect, done: false }] });
      worker.wake();
      if (!device.network.isOnline()) return Promise.resolve("queued");
      return new Promise<CallFate>((resolve, reject) => {
        const timer = setTimeout(() => resolve("queued"), PATIENCE_MS);
        waiting.set(id, (refusal) => {
          clearTimeout(timer);
          if (refusal) reject(refusal);
          else resolve("done");
        });
      }).finally(() => waiting.delete(id));
    },
  };
}
