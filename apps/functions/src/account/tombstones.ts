import { DAY_MS, limits } from "@porchlight/domain/limits";
import { reviewOf } from "@porchlight/domain/review";
import type { Tombstone } from "@porchlight/domain/user";
import { chunk } from "es-toolkit";
import type { DocumentReference } from "firebase-admin/firestore";
import { commit } from "../commit";
import type { Services } from "../services";
import type { Change } from "../store/change";
import { type Collections, collectionsOf } from "../store/collections";

const BATCH = 400;

async function removeSignIn({ auth }: Services, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch((error: unknown) => {
    if (Object(error).code !== "auth/user-not-found") throw error;
  });
}

async function removeHistoryAndRequests({ db }: Services, uid: string): Promise<void> {
  const store = collectionsOf(db);
  const found = await Promise.all([
    store.history(uid).select().get(),
    store.requests.where("seekerId", "==", uid).select().get(),
  ]);
  const refs: DocumentReference[] = found.flatMap(({ docs }) => docs.map(({ ref }) => ref));
  for (const part of chunk(refs, BATCH)) {
    const batch = db.batch();
    for (const ref of part) batch.delete(ref);
    await batch.commit();
  }
}

async function awaitsDecision(store: Collections, uid: string): Promise<boolean> {
  const { docs } = await store.cases.where("subjectIds", "array-contains", uid).get();
  return docs.some((doc) => reviewOf(doc.data(), uid).open);
}

/** Frees the username, and forgets the rest unless that would let someone escape a moderator's decision. */
async function forget(change: Change, uid: string, tombstone: Tombstone): Promise<void> {
  const { store } = change;
  if (tombstone.username !== null) {
    const name = store.usernames.doc(tombstone.username);
    const [claim] = await change.read(name);
    if (claim?.userId === uid) change.remove(name);
    tombstone.username = null;
  }

  const { mailboxId } = tombstone;
  const [mailbox] = await change.read(store.mailboxes.doc(mailboxId));
  // A mailbox belongs to its newest account, which holds it for the open cases of the earlier ones too.
  const owns = mailbox?.userId === uid;
  const accounts = owns
    ? (await store.users.where("mailboxId", "==", mailboxId).select().get()).docs
    : [{ id: uid }];
  const undecided = await Promise.all(accounts.map(({ id }) => awaitsDecision(store, id)));
  if ((owns && mailbox.suspended) || undecided.includes(true)) {
    tombstone.dueAt = change.now + DAY_MS;
    return;
  }
  change.remove(store.users.doc(uid));
  if (owns) change.remove(store.mailboxes.doc(mailboxId));
}

/** Does whatever is due for a deleted account. Each part is safe to repeat. */
export function ageTombstone(services: Services, uid: string): Promise<void> {
  return commit(services, async (change) => {
    const [tombstone] = await change.read(change.store.users.doc(uid));
    if (tombstone?.status !== "deleted") return;
    if (!tombstone.cleared) {
      await Promise.all([removeSignIn(services, uid), removeHistoryAndRequests(services, uid)]);
      tombstone.cleared = true;
      tombstone.dueAt = tombstone.deletedAt + limits.usernameHoldMs;
    }
    if (change.now >= tombstone.dueAt) await forget(change, uid, tombstone);
  });
}
