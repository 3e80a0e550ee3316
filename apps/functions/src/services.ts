import type { ServerPush } from "@porchlight/domain/push";
import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

export type Scheduler = {
  /** Asks for `settleDue` to run at this time. */
  wakeAt: (time: number) => Promise<void>;
};

/** All that the server needs from outside. An entry point hands these in. */
export type Services = {
  db: Firestore;
  auth: Auth;
  push: ServerPush;
  scheduler: Scheduler;
  /** The key of the address hashes. A function, since secrets can only be read while a call runs. */
  mailboxSecret: () => string;
};
