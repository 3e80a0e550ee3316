import { call } from "@porchlight/client/call";
import type { Client } from "@porchlight/client/client";
import { endSignIn } from "@porchlight/client/signIn";
import { SECOND_MS } from "@porchlight/domain/limits";
import { onlineManager } from "@tanstack/react-query";
import { readEnrollment } from "@/features/alerts/enrollment";
import { useSession } from "./session";

const PATIENCE_MS = 5 * SECOND_MS;

/**
 * Stops matches and alerts if the server can be reached, then signs out regardless.
 * SessionKeeper sees that and clears whatever is personal.
 */
export async function signOut(client: Client): Promise<void> {
  const { user } = useSession.getState();
  if (user && onlineManager.isOnline()) {
    const token = (await readEnrollment(user.authId))?.token ?? null;
    await Promise.race([
      call(client, "leaveDevice", { token }).catch(() => {}),
      new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
    ]);
  }
  await endSignIn(client);
}
