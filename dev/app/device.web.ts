import type { PushPermission } from "@porchlight/domain/push";
import { browserSessionPersistence } from "firebase/auth";
import { addressesFrom } from "../addresses";

export const addresses = addressesFrom(Number(location.port), location.hostname);

/** Kept for each tab, so that two tabs can be two students. */
export const persistence = browserSessionPersistence;

const ASKED = "dev-push-asked";

/** The browser's answer if it has one. Otherwise asking is enough, since local pushes need no prompt. */
export async function readPermission(): Promise<PushPermission> {
  const answer = globalThis.Notification?.permission ?? "default";
  if (answer !== "default") return answer;
  return sessionStorage.getItem(ASKED) ? "granted" : "undetermined";
}

export async function askPermission(): Promise<PushPermission> {
  if ((await readPermission()) === "undetermined") sessionStorage.setItem(ASKED, "yes");
  return readPermission();
}
