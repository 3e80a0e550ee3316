import { type Chat, isLive, sides, uidOn } from "@porchlight/domain/chat";
import { HOUR_MS } from "@porchlight/domain/limits";
import type { Case } from "@porchlight/domain/moderation";
import { union } from "es-toolkit";
import type { Change } from "../store/change";

export type CaseSubject = Pick<Case, "id" | "campusId" | "topicId" | "people" | "liveUntil">;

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
  const { docs } = await store.users
    .where("campusId", "==", campusId)
    .where("role", "==", "moderator")
    .select()
    .get();
  await Promise.all(
    docs.map((doc) => services.push.send(doc.id, { kind: "emergency", id, expiresAt: now + HOUR_MS })),
  );
}

/** The open case of a chat or request, made or reopened as needed. Its first emergency alerts the moderators. */
export async function openCase(
  change: Change,
  subject: CaseSubject,
  about: { userId: string; emergency: boolean },
): Promise<Case> {
  const ref = change.store.cases.doc(subject.id);
  const [earlier] = await change.read(ref);
  const open = earlier?.state === "open" ? earlier : undefined;
  if (about.emergency && !open?.emergency) change.afterWrite.push(() => alertModerators(change, subject));
  return change.put(ref, {
    levels: [],
    flagCount: 0,
    reportCount: 0,
    ...subject,
    // Once there is a case, the chat's own steps keep `liveUntil` right.
    ...earlier,
    people: subject.people,
    subjectIds: union(earlier?.subjectIds ?? [], [about.userId]),
    state: "open",
    emergency: about.emergency || (open?.emergency ?? false),
    openedAt: open?.openedAt ?? change.now,
  });
}
