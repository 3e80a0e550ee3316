import { type Activity, activitySchema } from "@porchlight/domain/activity";
import { type Preferences, type User, userSchema } from "@porchlight/domain/user";
import { doc, updateDoc } from "firebase/firestore";
import type { Client } from "./client";
import { watchDocument, type Watcher } from "./documents";

/** Null until Profile setup is done. */
export function watchUser(client: Client, uid: string, watcher: Watcher<User | null>): () => void {
  return watchDocument(doc(client.db, "users", uid), userSchema, watcher);
}

export function watchActivity(client: Client, uid: string, watcher: Watcher<Activity | null>): () => void {
  return watchDocument(doc(client.db, "activity", uid), activitySchema, watcher);
}

export function savePreferences(client: Client, uid: string, changes: Partial<Preferences>): Promise<void> {
  return updateDoc(doc(client.db, "users", uid), changes);
}
