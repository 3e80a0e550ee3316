import type { ChatView, Crisis, ExtendAsk, Rating, Seated, Side, SummaryView } from "./activity";
import { limits, SECOND_MS } from "./limits";
import { Refusal } from "./refusal";
import type { AvatarId } from "./user";

export type ShownCard = { level: Exclude<Crisis, "none">; about: Side; at: number };

type Seat = {
  /** Random and made for this chat: the only id of a student that their peer sees. */
  id: string;
  username: string;
  avatarId: AvatarId;
  cards: ShownCard[];
};

/** `chats/{id}`, under its request's id. No device reads it. */
export type Chat = {
  id: string;
  campusId: string;
  topicId: string;
  note: string | null;
  seekerId: string;
  helperId: string;
  seats: Record<Side, Seat>;
  state: "active" | "extend_pending" | "ended" | "closed_by_moderator";
  startedAt: number;
  endsAt: number;
  extensions: number;
  extend: ExtendAsk | null;
  endedAt: number | null;
  seekerRating: Rating | null;
  helperRating: Rating | null;
  /** Moderators have a case under the same id. */
  hasCase: boolean;
  archived: boolean;
  dueAt: number;
};

export type ExtendAnswer = "ask" | "agree" | "decline";

export const sides = ["seeker", "helper"] as const;

export function otherSide(side: Side): Side {
  return side === "seeker" ? "helper" : "seeker";
}

export function uidOn(chat: Chat, side: Side): string {
  return chat[`${side}Id`];
}

export function isLive(chat: Chat, now: number): boolean {
  return chat.endedAt === null && now < chat.endsAt;
}

export function chatDueAt(chat: Chat): number {
  if (chat.endedAt !== null) return chat.endedAt + (chat.archived ? limits.archiveMs : limits.transcriptMs);
  return Math.min(chat.endsAt, chat.extend?.outcome === "pending" ? chat.extend.expiresAt : Infinity);
}

/** The first ending stands, and a late one grants no time. */
export function afterEnding(chat: Chat, now: number, state: "ended" | "closed_by_moderator" = "ended"): Chat {
  return chat.endedAt === null ? { ...chat, state, endedAt: Math.min(now, chat.endsAt) } : chat;
}

function closeAsk(chat: Chat, ask: ExtendAsk, outcome: ExtendAsk["outcome"]): Chat {
  return { ...chat, state: "active", extend: { ...ask, outcome } };
}

export function afterDeadlines(chat: Chat, now: number): Chat {
  if (!isLive(chat, now)) return afterEnding(chat, now);
  const ask = chat.extend;
  return ask?.outcome === "pending" && now >= ask.expiresAt ? closeAsk(chat, ask, "timed_out") : chat;
}

/** Two asks that cross are an agreement. Declining one's own ask takes it back. */
export function afterExtendAnswer(stored: Chat, side: Side, answer: ExtendAnswer, now: number): Chat {
  const chat = afterDeadlines(stored, now);
  if (!isLive(chat, now)) throw new Refusal("chat_over");
  const ask = chat.extend;
  if (ask?.outcome === "pending") {
    if (answer === "decline") return closeAsk(chat, ask, "declined");
    if (ask.by === side) return chat;
    return {
      ...closeAsk(chat, ask, "agreed"),
      endsAt: chat.endsAt + limits.extensionMs,
      extensions: chat.extensions + 1,
    };
  }
  if (answer === "decline") return chat;
  if (answer === "agree") throw new Refusal("extend_gone");
  if (chat.extensions >= limits.extensions) throw new Refusal("extend_limit");
  const expiresAt = Math.min(now + limits.extendAnswerMs, chat.endsAt);
  return { ...chat, state: "extend_pending", extend: { by: side, expiresAt, outcome: "pending" } };
}

/** Whether a card that has just been shown makes another needless. */
export function covers(shown: ShownCard, card: ShownCard): boolean {
  return (
    shown.about === card.about &&
    card.at - shown.at < limits.cardGapMs &&
    (shown.level === "emergency" || card.level === "concerning")
  );
}

/** Who gets a safety card: both in an emergency, else its subject, and nobody who has just seen its like. */
export function cardAudience(chat: Chat, card: ShownCard): Side[] {
  const meant = card.level === "emergency" ? sides : [card.about];
  return meant.filter((side) => !chat.seats[side].cards.some((shown) => covers(shown, card)));
}

function secondsOf(startedAt: number, endedAt: number): number {
  return Math.max(0, Math.round((endedAt - startedAt) / SECOND_MS));
}

function seated(chat: Chat, side: Side): Seated {
  const { id: seat, username, avatarId } = chat.seats[otherSide(side)];
  const { id, topicId, startedAt } = chat;
  return { id, topicId, startedAt, side, seat: chat.seats[side].id, peer: { seat, username, avatarId } };
}

export function chatViewFor(chat: Chat, side: Side): ChatView {
  const { note, endsAt, extensions, extend } = chat;
  return { ...seated(chat, side), note, endsAt, extensions, extend };
}

/** The summary of a chat that its peers or the clock ended, as far as a device can tell by itself. */
export function summaryAhead(chat: ChatView, leftAt: number): SummaryView {
  const { id, topicId, side, seat, peer, startedAt, endsAt } = chat;
  const endedAt = Math.min(leftAt, endsAt);
  return {
    id,
    topicId,
    side,
    seat,
    peer,
    startedAt,
    endedAt,
    ending: endedAt < endsAt ? "left" : "time",
    seconds: secondsOf(startedAt, endedAt),
    cardShown: false,
    rating: null,
    blocked: false,
    reported: false,
  };
}

export function summaryFor(chat: Chat, side: Side, endedAt: number): SummaryView {
  const summary = summaryAhead(chatViewFor(chat, side), endedAt);
  return {
    ...summary,
    ending: chat.state === "closed_by_moderator" ? "moderator" : summary.ending,
    cardShown: chat.seats[side].cards.length > 0,
  };
}
