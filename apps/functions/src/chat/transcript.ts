import type { Chat } from "@porchlight/domain/chat";
import { byArrival, type ChatLine, messageSchema } from "@porchlight/domain/message";
import type { Query } from "firebase-admin/firestore";
import type { Collections } from "../store/collections";

export async function readMessages(query: Query): Promise<ChatLine[]> {
  const { docs } = await query.get();
  return docs.map((doc) => messageSchema.parse({ ...doc.data(), id: doc.id })).sort(byArrival);
}

/** A chat's last messages, oldest first, from wherever they are kept by now. */
export async function lastMessages(store: Collections, chat: Chat, count: number): Promise<ChatLine[]> {
  const live = await readMessages(store.messages(chat.id).orderBy("createdAt", "desc").limit(count));
  if (chat.endedAt === null || live.length === count) return live;
  const parts = await store.archive(chat.id).get();
  const archived = parts.docs
    .flatMap((part) => part.data().messages)
    .filter(({ id }) => !live.some((line) => line.id === id));
  return [...archived, ...live].sort(byArrival).slice(-count);
}
