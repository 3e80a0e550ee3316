import { z } from "zod";
import { instantSchema } from "./instant";
import { limits } from "./limits";
import { lengthOf } from "./text";

/** `chats/{id}/messages/{id}`. Senders and audiences are seat ids. */
export const messageSchema = z.object({
  id: z.string(),
  /** A seat, or "system". */
  senderId: z.string(),
  kind: z.enum(["text", "safety"]),
  /** Empty on a safety card, whose words depend on who reads it. */
  body: z.string(),
  audience: z.array(z.string()),
  /** Unchecked text was released during an outage: the reader's app screens it. */
  delivery: z.enum(["delivered", "withheld", "unchecked"]),
  flagLevel: z.enum(["none", "concerning", "emergency", "toxic"]),
  /** On a safety card, the seat that it is meant to help. */
  about: z.string().optional(),
  createdAt: instantSchema,
});
export type ChatLine = z.infer<typeof messageSchema>;

/** Oldest first, with a card after the text that brought it. */
export function byArrival(a: ChatLine, b: ChatLine): number {
  return a.createdAt - b.createdAt || Number(a.kind === "safety") - Number(b.kind === "safety");
}

/** No message can have this id, and a device that shows the card ahead of the server arrives at the same one. */
export function cardIdOf(messageId: string): string {
  return `${messageId}.card`;
}

export function isTooLong(text: string): boolean {
  return lengthOf(text) > limits.messageLength;
}

/** A Resource's numbers and address, which stay unmasked so that a helper can pass them on. */
export function readableContactsOf({ phone, text, url }: Record<string, unknown>): string[] {
  return [phone, text, url].filter((contact) => typeof contact === "string");
}

/** `chats/{id}/senders/{uid}`: all that an ordinary send needs, and the rate budget of both paths. */
export type Sender = {
  seat: string;
  peerSeat: string;
  campusId: string;
  /** The chat's end, or 0 once it has ended. */
  openUntil: number;
  /** When the sender's last message would have gone at one a second. */
  budgetAt: number;
  /** The message that last spent budget, so that one spend cannot pay for a whole batch. */
  spentOn: string | null;
  /** The not-sent messages that raised a flag. They cost no budget, so they are counted here. */
  unsent?: Partial<Record<ChatLine["flagLevel"], string[]>>;
};

/** The new `budgetAt` after one more message, or null past the burst. */
export function spendBudget(budgetAt: number, now: number): number | null {
  const next = Math.max(budgetAt + limits.messageIntervalMs, now);
  return next - now <= (limits.messageBurst - 1) * limits.messageIntervalMs ? next : null;
}

/** `chats/{id}/marks/{seat}`, which its owner's app writes. A `seenAt` of null says that they have left. */
export const markSchema = z.object({
  seenAt: instantSchema.nullish(),
  typingAt: instantSchema.nullish(),
  checkDownAt: instantSchema.nullish(),
});
export type Mark = z.infer<typeof markSchema>;

/** `spokeAt` is the time of the peer's last message, which shows that they are there and have finished typing. */
export function peerStatus(
  mark: Mark | null,
  { startedAt, spokeAt }: { startedAt: number; spokeAt: number },
  now: number,
): "here" | "typing" | "gone" {
  if (mark?.seenAt === null || now - Math.max(startedAt, spokeAt, mark?.seenAt ?? 0) >= limits.peerGoneMs)
    return "gone";
  const typingAt = mark?.typingAt ?? 0;
  return typingAt > spokeAt && now - typingAt < limits.typingMarkMs ? "typing" : "here";
}
