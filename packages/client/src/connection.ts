import type { AccountRole } from "@porchlight/domain/user";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import type { Client } from "./client";

/** Reconnects the listeners now. Left alone, Firestore may wait up to a minute after an outage. */
export async function reconnectListeners(client: Client): Promise<void> {
  await disableNetwork(client.db);
  await enableNetwork(client.db);
}

/** Fetches a new token if this one, which lasts an hour, does not carry the account's role yet. */
export async function catchUpWithRole(client: Client, role: AccountRole): Promise<void> {
  const user = client.auth.currentUser;
  if (user && (await user.getIdTokenResult()).claims.role !== role) await user.getIdToken(true);
}
