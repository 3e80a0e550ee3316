import { watchActivity, watchUser } from "@porchlight/client/account";
import type { Watcher } from "@porchlight/client/documents";
import { endSignIn } from "@porchlight/client/signIn";
import { type Activity, blankActivity } from "@porchlight/domain/activity";
import { campusSchema } from "@porchlight/domain/campus";
import { MINUTE_MS, SECOND_MS } from "@porchlight/domain/limits";
import { type UserRecord, userSchema } from "@porchlight/domain/user";
import { replaceEqualDeep } from "@tanstack/react-query";
import { z } from "zod";
import { personalKey, readStored, writeStored } from "@/lib/storage";
import type { Services } from "@/providers/services";
import { useSession } from "./session";

const storedSchema = z.object({ user: userSchema, campus: campusSchema.nullable() });

/** A listener that fails stays dead, so this starts it again, less and less often. */
export function keepWatching<Value>(
  watch: (watcher: Watcher<Value>) => () => void,
  watcher: Watcher<Value>,
): () => void {
  let stop: () => void;
  function start(pauseMs: number): void {
    stop = watch({
      next: watcher.next,
      error(error) {
        watcher.error(error);
        const timer = setTimeout(() => start(Math.min(2 * pauseMs, MINUTE_MS)), pauseMs);
        stop = () => clearTimeout(timer);
      },
    });
  }
  start(SECOND_MS);
  return () => stop();
}

/** Keeps the session in step with one account, starting from the device's copy. Returns what stops it. */
export function followAccount({ client, crashReporter }: Services, uid: string): () => void {
  const key = personalKey(uid, "account");
  const report = (error: unknown): void => crashReporter.report(error);

  void readStored(key, storedSchema).then((stored) => {
    const session = useSession.getState();
    if (stored && session.uid === uid && session.phase === "loading") {
      useSession.setState({ ...stored, phase: "member" });
    }
  });

  function takeUser(user: UserRecord | null): void {
    if (user?.status === "deleted") return void endSignIn(client);
    useSession.setState((session) => ({
      user: replaceEqualDeep(session.user, user),
      phase: user ? "member" : "newcomer",
    }));
  }

  function takeActivity(activity: Activity | null): void {
    useSession.setState((session) => ({
      activity: replaceEqualDeep(session.activity, activity ?? blankActivity()),
    }));
  }

  const stops = [
    keepWatching((watcher) => watchUser(client, uid, watcher), { next: takeUser, error: report }),
    keepWatching((watcher) => watchActivity(client, uid, watcher), { next: takeActivity, error: report }),
    useSession.subscribe(({ user, campus }, before) => {
      if (user !== before.user || campus !== before.campus)
        writeStored(key, user && { user, campus }).catch(report);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
