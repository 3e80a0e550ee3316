import type { DevicePush, PushPermission } from "@porchlight/domain/push";
import { buzz } from "@porchlight/mobile/entry/push/buzz";
import Constants from "expo-constants";
import { addressesFrom } from "../addresses";

export { persistence } from "@porchlight/mobile/entry/persistence";

const metro = new URL(`http://${Constants.expoConfig?.hostUri}`);

export const addresses = addressesFrom(Number(metro.port), metro.hostname);

export const ownAlerts: Pick<DevicePush, "announce" | "onTap"> = {
  announce() {
    buzz();
    return () => {};
  },
  onTap: () => () => {},
};

/** Local pushes never pass through the phone's notifications, so they need no permission. */
export async function readPermission(): Promise<PushPermission> {
  return "granted";
}

export function askPermission(): Promise<PushPermission> {
  return readPermission();
}
