import type { CallInput, CallName, SendCallName } from "@porchlight/domain/calls";
import { SECOND_MS } from "@porchlight/domain/limits";
import { Refusal } from "@porchlight/domain/refusal";
import { call } from "../call";
import type { Effect } from "./currentChat";
import { type ChatContext, type QueuedCall, queuedCallSchema } from "./state";
import { createWorker } from "./worker";

const PATIENCE_MS = 3 * SECOND_MS;

/** The calls about one chat. Repeating any of them changes nothing. */
export type ChatCallName = Exclude<
  { [Name in CallName]: CallInput<Name> extends { chatId: string } ? Name : never }[CallName],
  SendCallName
>;

export type CallFate = "done" | "queued";

export type CallQueue = {
  /**
   * Shows `effect` at once, and makes the call as soon as it can be made, after a restart too. It answers
   * within a few seconds either way. A `Refusal` takes the effect back, and is thrown if it comes by then.
   */
  add: <Name extends ChatCallName>(name: Name, input: CallInput<Name>, effect: Effect) => Promise<CallFate>;
  /** Forgets the answered calls that `stale` picks. */
  prune: (stale: (queued: QueuedCall) => boolean) => void;
  stop: () => void;
};

/** `beforeLeaving` lets a chat's last messages go ahead of the call that ends it. */
export function startCallQueue(
  { client, device, store }: ChatContext,
  beforeLeaving: (chatId: string) => Promise<void>,
): CallQueue {
  const waiting = new Map<string, (refusal?: Refusal) => void>();
  let stopped = false;

  store.setState({ restoring: true });
  const restored = device.read("chatCalls", queuedCallSchema.array()).then((stored) => {
    if (!stopped) store.setState(({ calls }) => ({ calls: [...(stored ?? []), ...calls], restoring: false }));
  });

  function update(edit: (calls: QueuedCall[]) => QueuedCall[]): void {
    if (stopped) return;
    store.setState(({ calls }) => ({ calls: edit(calls) }));
    restored
      .then(() => {
        const open = store.getState().calls.filter(({ done }) => !done);
        return stopped ? undefined : device.write("chatCalls", open.length > 0 ? open : null);
      })
      .catch(device.report);
  }

  const worker = createWorker(device, async () => {
    await restored;
    const next = store.getState().calls.find(({ done }) => !done);
    if (!next) return false;
    if (next.effect.leftAt !== undefined) await beforeLeaving(next.chatId);
    if (stopped) return false;
    try {
      await call(client, next.name as ChatCallName, next.input as CallInput<ChatCallName>);
      update((calls) => calls.map((each) => (each === next ? { ...each, done: true } : each)));
      waiting.get(next.id)?.();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      update((calls) => calls.filter((each) => each !== next));
      waiting.get(next.id)?.(error);
    }
    return true;
  });
  worker.wake();

  return {
    add(name, input, effect) {
      const id = device.newId();
      const { chatId } = input as { chatId: string };
      update((calls) => [...calls, { id, chatId, name, input, effect, done: false }]);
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
    prune(stale) {
      const isSpent = (each: QueuedCall): boolean => each.done && stale(each);
      const { calls } = store.getState();
      if (calls.some(isSpent)) store.setState({ calls: calls.filter((each) => !isSpent(each)) });
    },
    stop() {
      stopped = true;
      worker.stop();
    },
  };
}
