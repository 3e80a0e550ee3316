import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import type { Functions } from "firebase/functions";

type Handles = { auth: Auth; db: Firestore; functions: Functions };

/** The server's time, whatever the device's clock says. */
type Clock = { now: () => number; set: (serverNow: number) => void; isSet: () => boolean };

export type Client = Handles & { clock: Clock };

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
