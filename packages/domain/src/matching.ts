import type { Activity } from "./activity";
import type { Gender, Language, User } from "./user";

/** What a seeker asks of a helper. Null means that anything will do. */
export type Wants = { gender: Gender | null; languages: Language[] | null };

/** `chatRequests/{id}`. No device reads it. */
export type ChatRequest = {
  id: string;
  seekerId: string;
  seekerMailboxId: string;
  campusId: string;
  topicId: string;
  note: string | null;
  wants: Wants;
  state: "pending" | "offered" | "matched" | "cancelled" | "expired";
  offeredTo: string | null;
  offerExpiresAt: number | null;
  declinedBy: string[];
  /** Its note was flagged, so moderators have a case under the same id. */
  hasCase: boolean;
  createdAt: number;
  expiresAt: number;
  dueAt: number;
};

/** `roster/{uid}`: a student's entry in the match index, with the counts that matching keeps of them. */
export type RosterEntry = {
  /** The requests that they could take now; empty while they cannot take any. */
  keys: string[];
  /**
   * What `keys` was derived from. Two steps that each change a part of it thereby collide on this entry,
   * even when neither alone changes the keys, as when a light goes on just as a chat ends.
   */
  basis: string;
  /** Chats in the last 24 hours plus a random fraction, so that one order gives both rules. */
  rank: number;
  chatTimes: number[];
  requestTimes: number[];
  missedOffers: number;
  /** Until when their open app has vouched for them. */
  leaseUntil: number;
  dueAt: number | null;
};

/** `tallies/{requestId}`: what Insights counts. It names nobody. */
export type Tally = {
  campusId: string;
  topicId: string;
  createdAt: number;
  matched: 0 | 1;
  /** 0 unless matched. */
  waitSeconds: number;
  helpingSeconds: number;
};

export const anyone: Wants = { gender: null, languages: null };

export function wantsOf(seeker: User): Wants {
  return {
    gender: seeker.prefSameGender && seeker.gender !== "undisclosed" ? seeker.gender : null,
    languages: seeker.prefSameLanguage ? seeker.languages : null,
  };
}

export function isOpen(request: ChatRequest): boolean {
  return request.state === "pending" || request.state === "offered";
}

/** A student is free to help when all of these hold. */
export function helpingConditions(user: User, activity: Activity): boolean[] {
  const busy = activity.request?.state === "waiting" || activity.offer !== null || activity.chat !== null;
  return [user.role === "student", user.status === "active", user.helperAvailable, !busy];
}

const ANY = "*";

function keysFor(campusId: string, topics: string[], languages: string[], genders: string[]): string[] {
  const keys = topics.flatMap((topic) =>
    languages.flatMap((language) => genders.map((gender) => [campusId, topic, language, gender].join("|"))),
  );
  return [...new Set(keys)];
}

export function helperKeys(helper: User): string[] {
  return keysFor(helper.campusId, helper.topics, [ANY, ...helper.languages], [ANY, helper.gender]);
}

/** A helper suits a request when they hold any one of its keys. */
export function requestKeys({ campusId, topicId, wants }: ChatRequest): string[] {
  return keysFor(campusId, [topicId], wants.languages ?? [ANY], [wants.gender ?? ANY]);
}

export function suits(request: ChatRequest, helperId: string, keys: string[]): boolean {
  return (
    helperId !== request.seekerId &&
    !request.declinedBy.includes(helperId) &&
    requestKeys(request).some((key) => keys.includes(key))
  );
}
