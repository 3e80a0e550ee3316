import { limits } from "@porchlight/domain/limits";
import { Refusal } from "@porchlight/domain/refusal";
import type { Handler } from "../handler";
import { asModerator, audit, loadCase } from "./moderator";
import { decideStanding, findMailbox, standingOf } from "./standing";

// These are calls rather than rules because a record is kept under its mailbox's hash, which no moderator may see.

export const caseStandings: Handler<"caseStandings"> = (services, caller, { caseId }) =>
  asModerator(services, caller, async (change, moderator) => {
    const { people } = await loadCase(change, moderator, caseId);
    return Promise.all(
      people.map(async ({ userId }) => standingOf(change, userId, await findMailbox(change, userId))),
    );
  });

export const listStudents: Handler<"listStudents"> = (services, caller, { suspended, after }) =>
  asModerator(services, caller, async (change, { campusId }) => {
    const listed = change.store.mailboxes
      .where("listing.campusId", "==", campusId)
      .where("suspended", "==", suspended)
      .orderBy("listing.decidedAt", "desc")
      .orderBy("userId")
      .limit(limits.moderationPage + 1);
    const { docs } = await (after ? listed.startAfter(after.decidedAt, after.userId) : listed).get();
    const students = await Promise.all(
      docs.slice(0, limits.moderationPage).map((doc) => standingOf(change, doc.data().userId, doc.data())),
    );
    const last = docs.length > students.length ? students.at(-1) : undefined;
    return { students, next: last?.decidedAt ? { decidedAt: last.decidedAt, userId: last.userId } : null };
  });

export const reinstateStudent: Handler<"reinstateStudent"> = (services, caller, { userId }) =>
  asModerator(services, caller, async (change, moderator) => {
    const [user] = await change.read(change.store.users.doc(userId));
    if (user?.campusId !== moderator.campusId) throw new Refusal("not_allowed");
    if (!(await findMailbox(change, userId))?.suspended) return;
    await decideStanding(change, { campusId: user.campusId, userId }, "reinstate");
    audit(change, moderator, { action: "reinstate", about: user.username ?? "a deleted account" });
  });
