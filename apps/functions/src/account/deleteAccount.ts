import { commit } from "../commit";
import type { Handler } from "../handler";
import { loadStudent } from "./student";
import { ageTombstone } from "./tombstones";
import { withdraw } from "./withdraw";

/** One write ends the account. The tombstone is due at once, so the sweep finishes whatever this call does not. */
export const deleteAccount: Handler<"deleteAccount"> = (services, { uid }) =>
  commit(services, async (change) => {
    const { store, now } = change;
    const [user, activity, roster] = [store.users.doc(uid), store.activity.doc(uid), store.roster.doc(uid)];
    const [record] = await change.read(user, activity, roster);
    if (record?.status === "deleted") return;

    const student = await loadStudent(change, uid);
    await withdraw(change, student);
    const { campusId, mailboxId, username } = student.user;
    change.put(user, {
      status: "deleted",
      campusId,
      mailboxId,
      username,
      deletedAt: now,
      cleared: false,
      dueAt: now,
    });
    change.remove(activity);
    change.remove(roster);
    change.afterWrite.push(() => ageTombstone(services, uid));
  });
