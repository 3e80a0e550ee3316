import type { Side } from "@porchlight/domain/activity";
import { type Chat, uidOn } from "@porchlight/domain/chat";
import type { ExcerptLine, Flag } from "@porchlight/domain/moderation";
import type { CaseSubject } from "@porchlight/domain/review";
import type { Verdict } from "@porchlight/domain/safety/screen";
import type { User } from "@porchlight/domain/user";
import type { Change } from "../store/change";
import { chatAsSubject, openCase } from "./cases";
import { excerptOf } from "./excerpt";

const LINES_BEFORE_FLAG = 6;
const LINES_BEFORE_WORRY = 20;

type Concern = Pick<Flag, "messageId" | "source" | "userId" | "level" | "matchedTerm" | "excerpt">;
type Words = Pick<ExcerptLine, "id" | "side" | "delivery"> & { verdict: Verdict };

async function raise(change: Change, subject: CaseSubject, concern: Concern): Promise<void> {
  const { store, now } = change;
  const ref = store.flags.doc([subject.id, concern.messageId, concern.level].join("_"));
  const [raised] = await change.read(ref, store.cases.doc(subject.id));
  if (raised) return;
  change.put(ref, {
    ...concern,
    campusId: subject.campusId,
    caseId: subject.id,
    createdAt: now,
    reviewed: false,
  });
  await openCase(change, subject, { userId: concern.userId, level: concern.level });
}

/** Text that is both toxic and a crisis raises a flag for each. */
async function raiseForWords(
  change: Change,
  subject: CaseSubject,
  { verdict, ...line }: Words,
  from: Pick<Flag, "source" | "userId" | "excerpt">,
): Promise<void> {
  const marks = verdict.matches.map(({ start, end }) => ({ start, end }));
  const excerpt = [
    ...from.excerpt.filter(({ id }) => id !== line.id),
    { ...line, body: verdict.body, marks, createdAt: change.now },
  ];
  for (const level of [verdict.crisis, verdict.withheld ? "toxic" : "none"] as const) {
    if (level === "none") continue;
    const matchedTerm = verdict.matches.find((match) => match.level === level)?.term ?? null;
    await raise(change, subject, { ...from, messageId: line.id, level, matchedTerm, excerpt });
  }
}

export async function flagMessage(change: Change, chat: Chat, words: Words): Promise<void> {
  const excerpt = await excerptOf(change.store, chat, LINES_BEFORE_FLAG);
  await raiseForWords(change, chatAsSubject(chat, change.now), words, {
    source: "message",
    userId: uidOn(chat, words.side),
    excerpt,
  });
}

export async function flagNote(
  change: Change,
  note: { caseId: string; noteId: string; topicId: string; user: User; verdict: Verdict },
): Promise<void> {
  const { authId: userId, campusId, username, avatarId } = note.user;
  const subject: CaseSubject = {
    id: note.caseId,
    campusId,
    topicId: note.topicId,
    people: [{ userId, side: "seeker", username, avatarId }],
    liveUntil: 0,
  };
  const unsent = note.verdict.withheld ? "withheld" : "not_sent";
  const delivery = note.caseId === note.noteId ? "delivered" : unsent;
  await raiseForWords(
    change,
    subject,
    { id: note.noteId, side: "seeker", delivery, verdict: note.verdict },
    { source: "note", userId, excerpt: [] },
  );
}

/** A peer's own worry says more than any keyword, so it counts as an emergency. */
export async function flagWorry(change: Change, chat: Chat, about: Side): Promise<void> {
  const excerpt = await excerptOf(change.store, chat, LINES_BEFORE_WORRY);
  await raise(change, chatAsSubject(chat, change.now), {
    // Worrying again counts once more has been said.
    messageId: `worry.${about}.${excerpt.at(-1)?.id ?? "start"}`,
    source: "worry",
    userId: uidOn(chat, about),
    level: "emergency",
    matchedTerm: null,
    excerpt,
  });
}
