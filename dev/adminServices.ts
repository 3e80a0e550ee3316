import type { Services } from "@porchlight/functions/services";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { type Addresses, firebaseOptions } from "./addresses";
import { standInsAt } from "./standIns/remote";

/** Points Google's server libraries at the emulators, and keeps them from looking for a cloud around them. */
export function emulatorEnvironment({ host, ports }: Addresses): Record<string, string> {
  return {
    GCLOUD_PROJECT: firebaseOptions.projectId,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    METADATA_SERVER_DETECTION: "none",
    GCE_METADATA_HOST: `${host}:${ports.standIns}`,
  };
}

/** What the functions run on, with stand-ins for the parts that have no emulator. */
export function connectServices(addresses: Addresses): Services {
  Object.assign(process.env, emulatorEnvironment(addresses));
  const { projectId } = firebaseOptions;
  // With no service account named, the Admin SDK asks the cloud's metadata address for one.
  const app = initializeApp({ projectId, serviceAccountId: `dev@${projectId}.iam.gserviceaccount.com` });
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    push: { send: standInsAt(addresses).sendPush, reachesClosedApps: true },
    // The stand-in scheduler looks every second, so it needs no waking.
    scheduler: { wakeAt: async () => {} },
    mailboxSecret: () => "local-mailbox-secret",
  };
}
