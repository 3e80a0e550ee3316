import type { Crisis, Seated } from "@porchlight/domain/activity";
import { covers, otherSide, type ShownCard } from "@porchlight/domain/chat";
import { cardIdOf, type ChatLine, isTooLong } from "@porchlight/domain/message";
import type { RefusalReason } from "@porchlight/domain/refusal";
import type { ChatState, Outgoing } from "./state";

export type TextEntry = {
  kind: "text";
  id: string;
  at: number;
  mine: boolean;
  body: string;
  /** "failed" can be tried again; "withheld" and "missed" cannot. */
  status: "sending" | "delivered" | "failed" | "withheld" | "missed";
  refusal: RefusalReason | null;
};
type CardEntry = ShownCard & { kind: "card"; id: string };
export type Entry = TextEntry | CardEntry;

export type TimelineSource = Pick<
  ChatState,
  "lines" | "outgoing" | "calls" | "screen" | "stalled" | "openId"
>;

function cardFor({ id, at, mine }: TextEntry, crisis: Crisis, chat: Seated): CardEntry[] {
  if (crisis === "none" || (crisis === "concerning" && !mine)) return [];
  return [
    { kind: "card", id: cardIdOf(id), at, level: crisis, about: mine ? chat.side : otherSide(chat.side) },
  ];
}

function entriesOfLine(line: ChatLine, chat: Seated, { screen }: TimelineSource): Entry[] {
  const { id, body, createdAt: at, delivery, flagLevel } = line;
  if (line.kind === "safety") {
    const about = line.about === chat.seat ? chat.side : otherSide(chat.side);
    return [{ kind: "card", id, at, level: flagLevel === "concerning" ? flagLevel : "emergency", about }];
  }
  const mine = line.senderId === chat.seat;
  const entry: TextEntry = { kind: "text", id, at, mine, body, status: "delivered", refusal: null };
  if (delivery === "withheld") return [{ ...entry, status: "withheld", refusal: "message_toxic" }];
  if (delivery === "delivered") return [entry];

  // The sender's app may not be ours, so unchecked text is shown only as our own screen passes it.
  const verdict = screen?.(body);
  if (!verdict) return mine ? [entry] : [];
  const cards = cardFor(entry, verdict.crisis, chat);
  return verdict.withheld && !mine ? cards : [{ ...entry, body: verdict.body }, ...cards];
}

function fateOf(message: Outgoing, source: TimelineSource): Pick<TextEntry, "status" | "refusal"> {
  const { stage, refusal, text, chatId } = message;
  if (stage === "accepted" || stage === "released") return { status: "delivered", refusal: null };
  if (refusal === "message_toxic" || (stage === "held" && source.screen?.(text).withheld))
    return { status: "withheld", refusal: "message_toxic" };
  if (refusal === "chat_over" || chatId !== source.openId) return { status: "missed", refusal: "chat_over" };
  const failed = stage === "refused" || (stage === "queued" && source.stalled);
  return { status: failed ? "failed" : "sending", refusal };
}

function entriesOfOutgoing(message: Outgoing, chat: Seated, source: TimelineSource): Entry[] {
  const { id, at, text } = message;
  const entry: TextEntry = { kind: "text", id, at, mine: true, body: text, ...fateOf(message, source) };
  const crisis = message.crisis === "none" ? (source.screen?.(text).crisis ?? "none") : message.crisis;
  // Text that is too long stays in the input.
  return [...(isTooLong(text) ? [] : [entry]), ...cardFor(entry, crisis, chat)];
}

/** What one seat sees of a chat, oldest first: the server's messages, this device's own, and each card once. */
export function timelineOf(chat: Seated, source: TimelineSource): Entry[] {
  const lines = source.lines ?? [];
  const own = source.outgoing.filter(
    ({ id, chatId }) => chatId === chat.id && !lines.some((line) => line.id === id),
  );
  const worries = source.calls.flatMap(({ id, chatId, effect: { worriedAt: at }, done }): CardEntry[] =>
    chatId === chat.id && at !== undefined && !done
      ? [{ kind: "card", id, at, level: "emergency", about: otherSide(chat.side) }]
      : [],
  );
  const entriesAt = (refused: boolean): Entry[] =>
    own
      .filter(({ stage }) => (stage === "refused") === refused)
      .flatMap((each) => entriesOfOutgoing(each, chat, source));

  const settled = [
    ...lines.flatMap((line) => entriesOfLine(line, chat, source)),
    ...entriesAt(true),
    ...worries,
  ];
  const shown: CardEntry[] = [];
  // What is still on its way will arrive after everything else, so it waits at the end.
  return [...settled.sort((a, b) => a.at - b.at), ...entriesAt(false)].filter((entry) => {
    if (entry.kind === "text") return true;
    if (shown.some((card) => card.id === entry.id || covers(card, entry))) return false;
    shown.push(entry);
    return true;
  });
}
