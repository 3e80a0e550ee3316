import { getApps, onLog } from "firebase/app";
import { disableNetwork, enableNetwork, getFirestore } from "firebase/firestore";

async function restartStreams(): Promise<void> {
  await Promise.allSettled(
    getApps().map(async (app) => {
      await disableNetwork(getFirestore(app));
      await enableNetwork(getFirestore(app));
    }),
  );
}

/**
 * The Firestore emulator occasionally sends a Node client a corrupt gRPC frame. The SDK takes the resulting
 * RESOURCE_EXHAUSTED for overload and backs off for a minute. Its log names no app, so all of them reconnect.
 */
export function enableStreamRecovery(): void {
  onLog(
    ({ message }) => {
      if (message.includes("Received message larger than max")) void restartStreams();
    },
    { level: "error" },
  );
}
