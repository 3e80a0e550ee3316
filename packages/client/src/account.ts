import { type Activity, activitySchema } from "@porchlight/domain/activity";
import { type Preferences, type UserRecord, userRecordSchema } from "@porchlight/domain/user";
import { arrayRemove, arrayUnion, doc, runTransaction, updateDoc } from "firebase/firestore";
import type { Client } from "./client";
import { watchDocument, type Watcher } from "./documents";

/** Null until Profile setup is done. */
export function watchUser(client: Client, uid: string, watcher: Watcher<UserRecord | null>): () => void {
  return watchDocument(doc(client.db, "users", uid), userRecordSchema, watcher);
}

export function watchActivity(client: Client, uid: string, watcher: Watcher<Activity | null>): () => void {
  return watchDocument(doc(client.db, "activity", uid), activitySchema, watcher);
}

/** A transaction fails when the server is out of reach. A plain write would wait unseen, and die with the app. */
export function savePreferences(client: Client, uid: string, changes: Partial<Preferences>): Promise<void> {
  const user = doc(client.db, "users", uid);
  return runTransaction(client.db, async (transaction) => void transaction.update(user, changes), {
    maxAttempts: 2,
  });
}

export function setArticleSaved(client: Client, uid: string, id: string, saved: boolean): Promise<void> {
  return updateDoc(doc(client.db, "users", uid), { savedArticles: saved ? arrayUnion(id) : arrayRemove(id) });
}
