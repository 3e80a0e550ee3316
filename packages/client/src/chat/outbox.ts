import type { Seated } from "@porchlight/domain/activity";
import { SCREENED_AT_MOST } from "@porchlight/domain/calls/contract";
import { SECOND_MS } from "@porchlight/domain/limits";
import { type ChatLine, isTooLong } from "@porchlight/domain/message";
import { Refusal } from "@porchlight/domain/refusal";
import { call } from "../call";
import { holdMessage, releaseMessage } from "./outagePath";
import type { ChatContext, LocalScreen, Outgoing } from "./state";
import { createWorker, type Worker } from "./worker";

const HEADWAY_MS = 5 * SECOND_MS;

type Surroundings = {
  openChat: () => Seated | null;
  peerSeesOutage: () => boolean;
  onCheckFailed: () => void;
};

type Outbox = Worker & {
  add: (chatId: string, text: string) => void;
  /** Takes a refused message out, and gives its text. */
  takeBack: (id: string) => string | undefined;
  /** Lets go of the messages whose checked copy is among `lines`. */
  confirm: (lines: ChatLine[]) => void;
  /** Whether any message of a chat has yet to reach the peer. */
  isBusyWith: (chatId: string) => boolean;
  /** Waits until a chat's messages have gone, or have stopped making headway. */
  drain: (chatId: string) => Promise<void>;
};

export function awaitsCheck({ stage }: Outgoing): boolean {
  return stage === "queued" || stage === "held" || stage === "released";
}

/** What may go to the peer unchecked, if anything. Masking can make a text too long. */
function releasable(screen: LocalScreen, text: string): string | null {
  const { body, withheld } = screen(text);
  return withheld || isTooLong(body) ? null : body;
}

/** Sends messages one at a time, each under a fixed id, so that they arrive once and in order. */
export function createOutbox({ client, uid, device, get, set }: ChatContext, around: Surroundings): Outbox {
  let advancedAt = 0;

  function advance(id: string, changes: Partial<Outgoing>): void {
    advancedAt = Date.now();
    set({
      stalled: false,
      outgoing: get().outgoing.map((each) => (each.id === id ? { ...each, ...changes } : each)),
    });
  }

  async function sendThroughCheck(): Promise<boolean> {
    // What was released has been read already. It goes last, so that its flag need not wait for the trigger.
    const owed = get().outgoing.filter(awaitsCheck);
    const next = owed.find(({ stage }) => stage !== "released") ?? owed[0];
    if (!next) return false;
    const { id, chatId, text, stage } = next;
    try {
      const { refusal, crisis } = await call(client, "sendMessage", {
        id,
        chatId,
        text,
        held: stage !== "queued",
      });
      advance(id, { stage: refusal ? "refused" : "accepted", refusal, crisis });
    } catch (error) {
      if (error instanceof Refusal) advance(id, { stage: "refused", refusal: error.reason });
      else around.onCheckFailed();
    }
    return true;
  }

  async function sendAroundCheck(): Promise<boolean> {
    const chat = around.openChat();
    const { outgoing, screen } = get();
    if (!chat || !screen) return false;
    const here = outgoing.filter(({ chatId, text }) => chatId === chat.id && !isTooLong(text));

    const queued = here.find(({ stage }) => stage === "queued");
    if (queued) {
      const { id, text } = queued;
      await holdMessage(client, uid, chat, { id, body: releasable(screen, text) ?? text }).catch(
        (error: unknown) => {
          set({ stalled: device.network.isOnline() });
          throw error;
        },
      );
      advance(id, { stage: "held" });
      return true;
    }

    for (const { id, text, stage } of around.peerSeesOutage() ? here : []) {
      const body = stage === "held" && releasable(screen, text);
      if (!body) continue;
      await releaseMessage(client, chat, { id, body });
      advance(id, { stage: "released" });
      return true;
    }
    return false;
  }

  const worker = createWorker(device, () => (get().checkDown ? sendAroundCheck() : sendThroughCheck()));

  function isBusyWith(id: string): boolean {
    return get().outgoing.some(
      ({ chatId, stage }) => chatId === id && (stage === "queued" || stage === "held"),
    );
  }

  return {
    ...worker,
    isBusyWith,
    async drain(chatId) {
      const since = Date.now();
      while (isBusyWith(chatId) && Date.now() - Math.max(since, advancedAt) < HEADWAY_MS)
        await new Promise((resolve) => setTimeout(resolve, SECOND_MS / 20));
    },
    add(chatId, text) {
      const message: Outgoing = {
        id: device.newId(),
        chatId,
        text: text.slice(0, SCREENED_AT_MOST),
        at: client.clock.now(),
        stage: "queued",
        refusal: null,
        crisis: "none",
      };
      set({ outgoing: [...get().outgoing, message] });
      worker.wake();
    },
    takeBack(id) {
      const message = get().outgoing.find((each) => each.id === id && each.stage === "refused");
      if (message) set({ outgoing: get().outgoing.filter((each) => each !== message) });
      return message?.text;
    },
    confirm(lines) {
      const { outgoing } = get();
      const unconfirmed = outgoing.filter(
        ({ id }) => !lines.some((line) => line.id === id && line.delivery !== "unchecked"),
      );
      if (unconfirmed.length < outgoing.length) set({ outgoing: unconfirmed });
    },
  };
}
