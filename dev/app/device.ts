import type { DevicePush, PushPermission } from "@porchlight/domain/push";
import { buzz } from "@porchlight/mobile/entry/push/buzz";
import { addressesFrom } from "../addresses";

export { persistence } from "@porchlight/mobile/entry/persistence";

// @expo/metro-runtime sets `location` to the bundle's server. `expoConfig.hostUri` would need expo-dev-client.
export const addresses = addressesFrom(Number(location.port), location.hostname);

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
