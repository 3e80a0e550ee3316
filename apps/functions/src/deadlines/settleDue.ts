import type { Query } from "firebase-admin/firestore";
import { findStudent } from "../account/student";
import { ageTombstone } from "../account/tombstones";
import { ageChat } from "../chat/retention";
import { commit } from "../commit";
import { withErrands } from "../errands";
import { logFailure } from "../log";
import { settleRequest } from "../matching/requests";
import type { Services } from "../services";
import { collectionsOf } from "../store/collections";
import { eachDocument } from "../store/pages";

const AT_ONCE = 20;

async function sweep(collection: Query, settle: (id: string) => Promise<unknown>): Promise<void> {
  const due = collection.where("dueAt", "<=", Date.now()).orderBy("dueAt").select("dueAt");
  const running: Promise<unknown>[] = [];
  for await (const { id } of eachDocument(due, AT_ONCE)) {
    // One that fails stays due for the next run, and holds up no other.
    running.push(settle(id).catch((error: unknown) => logFailure("deadline", error)));
    if (running.length === AT_ONCE) await Promise.all(running.splice(0));
  }
  await Promise.all(running);
}

/** Settles every stored deadline that has passed. It is safe to run late, twice, or twice at once. */
export function settleDue(outer: Services): Promise<void> {
  return withErrands(outer, async (services) => {
    const store = collectionsOf(services.db);
    await Promise.all([
      sweep(store.chats, (id) => ageChat(services, id)),
      sweep(store.requests, (id) => commit(services, (change) => settleRequest(change, id))),
      sweep(store.roster, (uid) => commit(services, (change) => findStudent(change, uid))),
      sweep(store.users, (uid) => ageTombstone(services, uid)),
    ]);
  });
}
