import { type Chat, isLive, sides, uidOn } from "@porchlight/domain/chat";
import { HOUR_MS } from "@porchlight/domain/limits";
import {
  afterEvidence,
  blankCase,
  type CaseSubject,
  type Evidence,
  mayModerate,
} from "@porchlight/domain/review";
import type { Change } from "../store/change";

export function chatAsSubject(chat: Chat, now: number): CaseSubject {
  chat.hasCase = true;
  const people = sides.map((side) => {
    const { username, avatarId } = chat.seats[side];
    return { userId: uidOn(chat, side), side, username, avatarId };
  });
  return {
    id: chat.id,
    campusId: chat.campusId,
    topicId: chat.topicId,
    people,
    liveUntil: isLive(chat, now) ? chat.endsAt : 0,
  };
}

async function alertModerators(
  { store, services, now }: Change,
  { id, campusId }: CaseSubject,
): Promise<void> {
  const { docs } = await store.users.where("campusId", "==", campusId).where("role", "==", "moderator").get();
  await Promise.all(
    docs
      .filter((doc) => mayModerate(doc.data()))
      .map((doc) => services.push.send(doc.id, { kind: "emergency", id, expiresAt: now + HOUR_MS })),
  );
}

/** Adds a flag or report to its case, made or reopened as needed. Becoming an emergency alerts the moderators. */
export async function openCase(change: Change, subject: CaseSubject, evidence: Evidence): Promise<void> {
  const ref = change.store.cases.doc(subject.id);
  // Once there is a case, the chat's own steps keep `liveUntil` right.
  const [earlier = blankCase(subject)] = await change.read(ref);
  const item = change.put(ref, afterEvidence({ ...earlier, people: subject.people }, evidence, change.now));
  if (item.emergency && !earlier.emergency) change.afterWrite.push(() => alertModerators(change, subject));
}
