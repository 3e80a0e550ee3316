import type { Watcher } from "@porchlight/client/documents";
import { type CaseFile, type QueueFilter, watchCaseFile, watchQueue } from "@porchlight/client/moderation";
import type { Campus } from "@porchlight/domain/campus";
import type { Case, CaseAction } from "@porchlight/domain/moderation";
import type { RefusalReason } from "@porchlight/domain/refusal";
import { afterEvidence, blankCase } from "@porchlight/domain/review";
import { collectionsOf } from "@porchlight/functions/store/collections";
import { chunk, range } from "es-toolkit";
import { services } from "./services";
import { newCampus, newModerator, newStudent, startChat, type Student } from "./students";

export const refused = (reason: RefusalReason) => ({ name: "Refusal", reason });

export const deskOf = ({ client, user }: Student) => ({ client, campusId: user.campusId });

/** A listener's first answer from the server. */
export function firstAnswer<Value>(watch: (watcher: Watcher<Value>) => () => void) {
  let stop: () => void;
  return new Promise<Value>((next, error) => {
    stop = watch({ next, error });
  }).finally(() => stop());
}

export function queueOf(moderator: Student, filter: QueueFilter = "open", count = 50) {
  return firstAnswer<Case[]>((watcher) => watchQueue(deskOf(moderator), filter, count, watcher));
}

export function fileOf(moderator: Student, caseId: string) {
  return firstAnswer<CaseFile | null>((watcher) => watchCaseFile(deskOf(moderator), caseId, watcher));
}

/** Reads the case as it is now, then acts on one of its students. */
export async function actOn(moderator: Student, caseId: string, { uid }: Student, action: CaseAction) {
  const version = (await fileOf(moderator, caseId))?.item.version ?? 0;
  return moderator.call("actOnCase", { caseId, version, userId: uid, action });
}

/** A campus of its own with a moderator and a live chat. */
export async function moderatedChat() {
  const campus = await newCampus({ contact: "wellbeing@campus.example" });
  const [seeker, helper, moderator] = await Promise.all([
    newStudent(campus, { avatarId: "moon" }),
    newStudent(campus, { avatarId: "cactus" }),
    newModerator(campus),
  ]);
  const { id: chatId } = await startChat(seeker, helper);
  return { campus, seeker, helper, moderator, chatId };
}

/** Open items written directly, each with one flagged note. Every twentieth is an emergency. */
export async function fillQueue({ id: campusId }: Campus, count: number) {
  const { cases, flags } = collectionsOf(services.db);
  for (const part of chunk(range(count), 250)) {
    const batch = services.db.batch();
    for (const at of part) {
      const id = `${campusId}-${at}`;
      const createdAt = Date.now() - at * 60_000;
      const flag = { userId: id, level: at % 20 === 0 ? "emergency" : "toxic" } as const;
      const person = { userId: id, side: "seeker", username: "QuietOtter", avatarId: "fox" } as const;
      const blank = blankCase({ id, campusId, topicId: "sleep", people: [person], liveUntil: 0 });
      batch.create(cases.doc(id), afterEvidence(blank, flag, createdAt));
      batch.create(flags.doc(id), {
        ...flag,
        campusId,
        caseId: id,
        messageId: id,
        source: "note",
        matchedTerm: "note",
        excerpt: [{ id, side: "seeker", body: `Note ${at}`, delivery: "delivered", marks: [], createdAt }],
        createdAt,
        reviewed: false,
      });
    }
    await batch.commit();
  }
}
