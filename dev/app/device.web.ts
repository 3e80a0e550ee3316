import type { PushPermission } from "@porchlight/domain/push";
import { createDevicePush } from "@porchlight/mobile/entry/push/devicePush";
import { browserSessionPersistence } from "firebase/auth";
import { addressesFrom } from "../addresses";

export const addresses = addressesFrom(Number(location.port), location.hostname);

/** Kept for each tab, so that two tabs can be two students. */
export const persistence = browserSessionPersistence;

/** What the open app raises by itself needs no push service, so this is the real thing. */
export const ownAlerts = createDevicePush();

const ASKED = "dev-push-asked";

/** The browser's answer if it has one. Otherwise asking is enough, since local pushes need no prompt. */
export async function readPermission(): Promise<PushPermission> {
  const answer = globalThis.Notification?.permission ?? "default";
  if (answer !== "default") return answer;
  return localStorage.getItem(ASKED) ? "granted" : "undetermined";
}

export async function askPermission(): Promise<PushPermission> {
  if ((await readPermission()) === "undetermined") localStorage.setItem(ASKED, "yes");
  return readPermission();
}
