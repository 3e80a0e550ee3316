import type { Activity } from "@porchlight/domain/activity";
import { limits, MINUTE_MS } from "@porchlight/domain/limits";
import { helperKeys, helpingConditions, type RosterEntry } from "@porchlight/domain/matching";
import type { User } from "@porchlight/domain/user";
import { isEqual } from "es-toolkit";
import type { Services } from "../services";
import type { Change } from "../store/change";

const MAX_DELISTING_DELAY_MS = 10 * MINUTE_MS;

export function blankRosterEntry(): RosterEntry {
  return {
    keys: [],
    basis: "",
    rank: 0,
    chatTimes: [],
    requestTimes: [],
    missedOffers: 0,
    leaseUntil: 0,
    dueAt: null,
  };
}

export function needsLease({ push }: Services, user: User): boolean {
  return !push.reachesClosedApps || user.pushToken === null;
}

/**
 * When the sweep delists a helper whose lease has lapsed; a claim checks the lease itself. Most renewals keep
 * `dueAt`, because its index is sequential and takes only 500 writes a second across all campuses.
 */
function getDelistingTime({ dueAt }: RosterEntry, reachableUntil: number): number {
  const latest = reachableUntil + MAX_DELISTING_DELAY_MS;
  return dueAt !== null && dueAt >= reachableUntil ? Math.min(dueAt, latest) : latest;
}

/** Derives a student's entry in the match index from their other documents. */
export function refreshRoster(change: Change, user: User, activity: Activity, roster: RosterEntry): void {
  const reachableUntil = needsLease(change.services, user) ? roster.leaseUntil : Infinity;
  const conditions = [...helpingConditions(user, activity), change.now < reachableUntil];
  const listed = conditions.every(Boolean);
  const keys = listed ? helperKeys(user) : [];
  const newlyListed = listed && !isEqual(keys, roster.keys);
  if (newlyListed) change.rematch.helpers.add(user);

  roster.keys = keys;
  roster.basis = [conditions, user.gender, user.languages, user.topics].join("|");
  roster.chatTimes = roster.chatTimes.filter((at) => change.now < at + limits.recentChatMs);
  if (newlyListed || Math.floor(roster.rank) !== roster.chatTimes.length) {
    roster.rank = roster.chatTimes.length + Math.random();
  }
  const dueAt = Math.min(
    listed ? getDelistingTime(roster, reachableUntil) : Infinity,
    ...roster.chatTimes.map((at) => at + limits.recentChatMs),
  );
  roster.dueAt = dueAt === Infinity ? null : dueAt;
}
