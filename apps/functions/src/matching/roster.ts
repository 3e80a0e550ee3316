import type { Activity } from "@porchlight/domain/activity";
import { limits } from "@porchlight/domain/limits";
import { helperKeys, helpingConditions, type RosterEntry } from "@porchlight/domain/matching";
import type { User } from "@porchlight/domain/user";
import { isEqual } from "es-toolkit";
import type { Services } from "../services";
import type { Change } from "../store/change";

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
    listed ? reachableUntil : Infinity,
    ...roster.chatTimes.map((at) => at + limits.recentChatMs),
  );
  roster.dueAt = dueAt === Infinity ? null : dueAt;
}
