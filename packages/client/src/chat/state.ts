import { crisisSchema } from "@porchlight/domain/activity";
import type { ChatLine } from "@porchlight/domain/message";
import { type RefusalReason, refusalText } from "@porchlight/domain/refusal";
import type { Verdict } from "@porchlight/domain/safety/screen";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Client } from "../client";
import { effectSchema } from "./currentChat";
import type { ChatDevice } from "./device";

export const queuedCallSchema = z.object({
  id: z.string(),
  chatId: z.string(),
  name: z.string(),
  input: z.unknown(),
  effect: effectSchema,
  /** Answered. Its effect still counts, since the listener may hear of it later than the caller. */
  done: z.boolean(),
});
export type QueuedCall = z.infer<typeof queuedCallSchema>;

/** A message of this device's own, until the server's checked copy of it arrives. */
export const outgoingSchema = z.object({
  id: z.string(),
  chatId: z.string(),
  text: z.string(),
  at: z.number(),
  /** "held" and "released" are the two steps of the outage path. */
  stage: z.enum(["queued", "held", "released", "accepted", "refused"]),
  refusal: z.custom<RefusalReason>((reason) => String(reason) in refusalText).nullable(),
  crisis: crisisSchema,
});
export type Outgoing = z.infer<typeof outgoingSchema>;

export type LocalScreen = (text: string) => Verdict;

export type ChatState = {
  /** True while what the last run left queued is being read. */
  restoring: boolean;
  calls: QueuedCall[];
  outgoing: Outgoing[];
  /** Neither path took the first queued message. It is still being tried. */
  stalled: boolean;
  checkDown: boolean;

  /** The chat that the server still takes messages for, even if this device has left it. */
  openId: string | null;
  timeUpId: string | null;

  /** Null until they have loaded, and again once they may no longer be read. */
  lines: ChatLine[] | null;
  linesFailed: boolean;
  screen: LocalScreen | null;

  /** False when the database cannot be reached, whatever the device says of its network. */
  connected: boolean;
  peerTyping: boolean;
  peerGone: boolean;
};

export type ChatStore = StoreApi<ChatState>;

export function createChatStore(): ChatStore {
  return createStore<ChatState>()(() => ({
    restoring: false,
    calls: [],
    outgoing: [],
    stalled: false,
    checkDown: false,
    openId: null,
    timeUpId: null,
    lines: null,
    linesFailed: false,
    screen: null,
    connected: true,
    peerTyping: false,
    peerGone: false,
  }));
}

/** What every part of a messenger works with. Once it has stopped, `set` does nothing. */
export type ChatContext = {
  client: Client;
  uid: string;
  device: ChatDevice;
  get: () => ChatState;
  set: (changes: Partial<ChatState>) => void;
};
