import type { FirebaseApp } from "firebase/app";
import type { Auth } from "firebase/auth";
import {
  type Firestore,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from "firebase/firestore";
import type { Firestore as FirestoreLite } from "firebase/firestore/lite";
import type { Functions } from "firebase/functions";

type Handles = {
  auth: Auth;
  db: Firestore;
  /**
   * The same database by single requests. On the listeners' stream, the rules' `request.time` can be the
   * moment that it opened, which would deny every article published since.
   */
  contentDb: FirestoreLite;
  functions: Functions;
};

/** The server's time, whatever the device's clock says. */
type Clock = { now: () => number; set: (serverNow: number) => void; isSet: () => boolean };

export type Client = Handles & { clock: Clock };

/** Evicts a document when its last listener closes. The default cache would keep 40 MB of past chats in memory. */
export function createFirestore(app: FirebaseApp): Firestore {
  return initializeFirestore(app, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
}

export function createClient(handles: Handles): Client {
  let offset: number | undefined;
  const clock: Clock = {
    now: () => Date.now() + (offset ?? 0),
    isSet: () => offset !== undefined,
    set: (serverNow) => {
      offset = serverNow - Date.now();
    },
  };
  return { ...handles, clock };
}
