import { call } from "@porchlight/client/call";
import type { Client } from "@porchlight/client/client";
import { endSignIn } from "@porchlight/client/signIn";
import { SECOND_MS } from "@porchlight/domain/limits";
import { useSession } from "./session";

const PATIENCE_MS = 5 * SECOND_MS;

/**
 * Stops matches and alerts if the server can be reached, then signs out regardless.
 * SessionKeeper sees that and clears whatever is personal.
 */
export async function signOut(client: Client): Promise<void> {
  const { user, activity } = useSession.getState();
  const farewells = Promise.allSettled([
    user?.helperAvailable && call(client, "setAvailability", { available: false }),
    user?.pushToken && call(client, "saveDevice", { device: null }),
    activity?.request && call(client, "cancelRequest", { requestId: activity.request.id }),
  ]);
  await Promise.race([farewells, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
  await endSignIn(client);
}
