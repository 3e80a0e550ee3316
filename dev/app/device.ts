import type { PushPermission } from "@porchlight/domain/push";
import Constants from "expo-constants";
import { addressesFrom } from "../addresses";

export { persistence } from "@porchlight/mobile/entry/persistence";

const metro = new URL(`http://${Constants.expoConfig?.hostUri}`);

export const addresses = addressesFrom(Number(metro.port), metro.hostname);

/** Local pushes never pass through the phone's notifications, so they need no permission. */
export async function readPermission(): Promise<PushPermission> {
  return "granted";
}

export function askPermission(): Promise<PushPermission> {
  return readPermission();
}
