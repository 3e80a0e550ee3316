import type { Activity } from "@porchlight/domain/activity";
import type { RosterEntry } from "@porchlight/domain/matching";
import { Refusal } from "@porchlight/domain/refusal";
import type { User } from "@porchlight/domain/user";
import { refreshRoster } from "../matching/roster";
import type { Change } from "../store/change";

export type Student = { uid: string; user: User; activity: Activity; roster: RosterEntry };

/**
 * An account's three documents as drafts; undefined before Profile setup and after deletion.
 * Whatever the step does to them, their place in the match index follows in the same write.
 */
export async function findStudent(change: Change, uid: string): Promise<Student | undefined> {
  const { store } = change;
  const [user, activity, roster] = await change.read(
    store.users.doc(uid),
    store.activity.doc(uid),
    store.roster.doc(uid),
  );
  if (!user || user.status === "deleted" || !activity || !roster) return undefined;
  change.beforeWrite.push(() => refreshRoster(change, user, activity, roster));
  return { uid, user, activity, roster };
}

export async function loadStudent(change: Change, uid: string): Promise<Student> {
  const student = await findStudent(change, uid);
  if (!student) throw new Refusal("no_profile");
  return student;
}

/** A student who may start something: staff and suspended students may not. */
export async function loadChatter(change: Change, uid: string): Promise<Student> {
  const student = await loadStudent(change, uid);
  if (student.activity.barred || student.user.status === "suspended") throw new Refusal("suspended");
  if (student.user.role !== "student") throw new Refusal("not_allowed");
  return student;
}
