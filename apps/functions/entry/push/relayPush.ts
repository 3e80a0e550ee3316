import type { ServerPush } from "@porchlight/domain/push";
import { findDevice, forgetDeadToken } from "../../src/matching/devices";
import type { Services } from "../../src/services";
import { postToRelay, type Relay } from "./relay";

/**
 * The server's half of the PushGateway. Both arguments are functions: the services hold this gateway, and
 * settings can only be read while a call runs. With no relay, offers reach open apps only.
 */
export function createRelayPush(services: () => Services, currentRelay: () => Relay | null): ServerPush {
  return {
    get reachesClosedApps() {
      return currentRelay() !== null;
    },
    async send(userId, payload) {
      const relay = currentRelay();
      const device = relay && (await findDevice(services(), userId));
      if (!device || payload.expiresAt <= Date.now()) return;
      if ((await postToRelay(relay, device, payload)) === "dead token")
        await forgetDeadToken(services(), userId, device.token);
    },
  };
}
