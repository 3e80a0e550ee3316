import { limits } from "@porchlight/domain/limits";
import type { PushDevice } from "@porchlight/domain/push";
import type { User } from "@porchlight/domain/user";
import { isEqual } from "es-toolkit";
import { findStudent, loadChatter, loadStudent } from "../account/student";
import { commit } from "../commit";
import type { Handler } from "../handler";
import type { Services } from "../services";
import { dropOffer } from "./requests";
import { needsLease } from "./roster";

export const setAvailability: Handler<"setAvailability"> = (services, { uid }, { available, reason }) =>
  commit(services, async (change) => {
    const { user, activity, roster } = await (available ? loadChatter : loadStudent)(change, uid);
    user.helperAvailable = available;
    user.lightOffReason = available ? null : (reason ?? null);
    if (available) {
      user.primerRead = true;
      roster.missedOffers = 0;
      roster.leaseUntil = change.now + limits.leaseMs;
    } else await dropOffer(change, activity);
    return { needsLease: needsLease(services, user) };
  });

export const renewLease: Handler<"renewLease"> = (services, { uid }) =>
  commit(services, async (change) => {
    const { user, roster } = await loadStudent(change, uid);
    if (user.helperAvailable) roster.leaseUntil = change.now + limits.leaseMs;
    return { needsLease: needsLease(services, user) };
  });

function setDevice(user: User, device: PushDevice | null): void {
  user.pushToken = device?.token ?? null;
  user.pushPlatform = device?.platform ?? null;
}

export const saveDevice: Handler<"saveDevice"> = (services, { uid }, { device }) =>
  commit(services, async (change) => {
    const holders = device
      ? (await change.store.users.where("pushToken", "==", device.token).select().get()).docs
      : [];
    for (const { id } of holders.filter((holder) => holder.id !== uid)) {
      const earlier = await findStudent(change, id);
      if (earlier) setDevice(earlier.user, null);
    }
    setDevice((await loadStudent(change, uid)).user, device);
  });

/** Forgets a token that the push service no longer knows, unless a newer one has replaced it. */
export function forgetDeadToken(services: Services, uid: string, token: string): Promise<void> {
  return commit(services, async (change) => {
    const student = await findStudent(change, uid);
    if (student?.user.pushToken === token) setDevice(student.user, null);
  });
}

/** Students write their own preferences, so the match index follows those by a trigger. */
export async function reindexHelper(
  services: Services,
  uid: string,
  before?: Partial<User>,
  after?: Partial<User>,
): Promise<void> {
  const indexed = (user?: Partial<User>): unknown[] => [user?.topics, user?.languages, user?.gender];
  if (!after?.helperAvailable || isEqual(indexed(before), indexed(after))) return;
  await commit(services, (change) => findStudent(change, uid));
}
