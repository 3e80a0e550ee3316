import type { Chat } from "@porchlight/domain/chat";
import type { ExcerptLine } from "@porchlight/domain/moderation";
import { lastMessages } from "../chat/transcript";
import type { Collections } from "../store/collections";

/** What the peers wrote among a chat's last `count` messages. */
export async function excerptOf(store: Collections, chat: Chat, count: number): Promise<ExcerptLine[]> {
  const messages = await lastMessages(store, chat, count);
  return messages
    .filter(({ kind }) => kind === "text")
    .map(({ id, senderId, body, delivery, createdAt }) => {
      const side = senderId === chat.seats.seeker.id ? "seeker" : "helper";
      return { id, side, body, delivery, marks: [], createdAt };
    });
}
