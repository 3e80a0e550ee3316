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

export type ChatState = {
  /** True while what the last run left queued is being read. */
  restoring: boolean;
  calls: QueuedCall[];
  timeUpId: string | null;
};

export type ChatStore = StoreApi<ChatState>;

export function createChatStore(): ChatStore {
  return createStore<ChatState>()(() => ({ restoring: false, calls: [], timeUpId: null }));
}

/** What every part of a messenger works with. */
export type ChatContext = { client: Client; uid: string; device: ChatDevice; store: ChatStore };
