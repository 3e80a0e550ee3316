import { limits } from "@porchlight/domain/limits";
import type { User } from "@porchlight/domain/user";
import { isEqual } from "es-toolkit";
import { findStudent, loadChatter, loadStudent, type Student } from "../account/student";
import { commit } from "../commit";
import type { Handler } from "../handler";
import type { Services } from "../services";
import type { Change } from "../store/change";
import { dropOffer } from "./requests";
import { needsLease } from "./roster";

export async function switchLightOff(
  change: Change,
  { user, activity }: Student,
  reason: User["lightOffReason"] = null,
): Promise<void> {
  user.helperAvailable = false;
  user.lightOffReason = reason;
  await dropOffer(change, activity);
}

export const setAvailability: Handler<"setAvailability"> = (services, { uid }, { available, reason }) =>
  commit(services, async (change) => {
    const student = await (available ? loadChatter : loadStudent)(change, uid);
    const { user, roster } = student;
    if (available) {
      user.helperAvailable = true;
      user.lightOffReason = null;
      user.primerRead = true;
      roster.missedOffers = 0;
      roster.leaseUntil = change.now + limits.leaseMs;
    } else await switchLightOff(change, student, reason);
    return { needsLease: needsLease(services, user) };
  });

export const renewLease: Handler<"renewLease"> = (services, { uid }) =>
  commit(services, async (change) => {
    const { user, roster } = await loadStudent(change, uid);
    if (user.helperAvailable) roster.leaseUntil = change.now + limits.leaseMs;
    return { needsLease: needsLease(services, user) };
  });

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
