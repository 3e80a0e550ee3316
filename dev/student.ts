import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { savePreferences, watchActivity, watchUser } from "@porchlight/client/account";
import { call } from "@porchlight/client/call";
import type { Client } from "@porchlight/client/client";
import type { Activity } from "@porchlight/domain/activity";
import type { CallInput, CallName, CallResult } from "@porchlight/domain/calls";
import { SECOND_MS } from "@porchlight/domain/limits";
import type { Preferences, User, UserRecord } from "@porchlight/domain/user";
import { deleteApp } from "firebase/app";
import type { Addresses } from "./addresses";
import { connectClient } from "./connectClient";
import { signInByMail } from "./mailbox";
import { enableStreamRecovery } from "./streamRecovery";

enableStreamRecovery();

export type StudentProfile = Partial<Preferences & { username: string }>;

type Seen = { user: User; activity: Activity };
type Falsy = false | 0 | "" | null | undefined;

/** A student with no screen: a signed-in client, and what its listeners last saw. */
export type Student = Readonly<Seen> & {
  uid: string;
  email: string;
  client: Client;
  call: <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<CallResult<Name>>;
  /** Resolves with the first truthy value that `pick` gives, now or as the listeners hear more. */
  until: <Value>(pick: (seen: Seen) => Value | Falsy, timeoutMs?: number) => Promise<Value>;
  close: () => Promise<void>;
};

async function setUpProfile(client: Client, uid: string, profile: StudentProfile): Promise<void> {
  const { username, prefSameGender = false, prefSameLanguage = false, ...about } = profile;
  await call(client, "createProfile", {
    username: username ?? String((await call(client, "freeUsernames", {}))[0]),
    avatarId: "fox",
    gender: "undisclosed",
    languages: ["en"],
    topics: ["homesick"],
    ...about,
  });
  if (prefSameGender || prefSameLanguage)
    await savePreferences(client, uid, { prefSameGender, prefSameLanguage });
}

/** Signs in by the mailed code. An account with no profile yet is given `profile`. */
export async function signInStudent(
  addresses: Addresses,
  email: string,
  profile: StudentProfile = {},
  projectId?: string,
): Promise<Student> {
  const client = connectClient(addresses, { name: randomUUID(), projectId });
  const uid = await signInByMail(client, addresses, email);

  const seen: { user?: UserRecord | null; activity?: Activity | null } = {};
  // A listener's error fails whoever is waiting; with nobody waiting it must not end the process.
  const news = new EventEmitter().setMaxListeners(0).on("error", () => {});
  const hear = (change: typeof seen): boolean => news.emit("change", Object.assign(seen, change));
  const error = (cause: Error): boolean => news.emit("error", cause);
  const listeners = [
    watchUser(client, uid, { next: (user) => hear({ user }), error }),
    watchActivity(client, uid, { next: (activity) => hear({ activity }), error }),
  ];

  const until: Student["until"] = async (pick, timeoutMs = 30 * SECOND_MS) => {
    const signal = AbortSignal.timeout(timeoutMs);
    for (;;) {
      const value = pick(seen as Seen);
      if (value) return value;
      await once(news, "change", { signal }).catch((cause: unknown) => {
        throw new Error(`${email} never saw ${pick}\nLast seen: ${JSON.stringify(seen)}`, { cause });
      });
    }
  };

  // The emulator can lose a write that races a listener's first snapshot.
  await until(() => seen.user !== undefined && seen.activity !== undefined);
  if (!seen.user) await setUpProfile(client, uid, profile);
  await until(() => seen.user && seen.activity);

  let closed: Promise<void> | undefined;
  return {
    uid,
    email,
    client,
    get user() {
      return seen.user as User;
    },
    get activity() {
      return seen.activity as Activity;
    },
    call: (name, input) => call(client, name, input),
    until,
    close() {
      for (const stop of listeners.splice(0)) stop();
      return (closed ??= deleteApp(client.auth.app));
    },
  };
}
