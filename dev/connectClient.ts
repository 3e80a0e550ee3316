import { type Client, createClient, createFirestore } from "@porchlight/client/client";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, inMemoryPersistence, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import * as lite from "firebase/firestore/lite";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import { type Addresses, firebaseOptions, urlOf } from "./addresses";

type ClientOptions = { name?: string; persistence?: Persistence; projectId?: string };

/** One device's client on the emulators. Each client of a process needs a name of its own. */
export function connectClient(
  addresses: Addresses,
  { name, persistence = inMemoryPersistence, projectId = firebaseOptions.projectId }: ClientOptions,
): Client {
  const app = initializeApp({ ...firebaseOptions, projectId }, name);
  const auth = initializeAuth(app, { persistence });
  const db = createFirestore(app);
  const contentDb = lite.getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, urlOf(addresses, "auth"), { disableWarnings: true });
  connectFirestoreEmulator(db, addresses.host, addresses.ports.firestore);
  lite.connectFirestoreEmulator(contentDb, addresses.host, addresses.ports.firestore);
  connectFunctionsEmulator(functions, addresses.host, addresses.ports.functions);
  return createClient({ auth, db, contentDb, functions });
}
