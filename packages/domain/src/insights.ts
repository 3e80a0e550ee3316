import { DAY_MS, limits, MINUTE_MS, SECOND_MS } from "./limits";

export const WEEK_MS = 7 * DAY_MS;

/** The epoch's first Monday. */
const A_MONDAY = 4 * DAY_MS;

type TopicCount = { topicId: string; count: number };

export type WeekTotals = {
  startsAt: number;
  requests: number;
  matched: number;
  waitSeconds: number;
  helpingSeconds: number;
  topics: TopicCount[];
};

/** A week as moderators see it. Null is hidden. */
export type WeekInsight = {
  startsAt: number;
  requests: number | null;
  /** Not exact when the unmatched are too few to count: the share is then at least this. */
  matched: { percent: number; exact: boolean } | null;
  averageWaitSeconds: number | null;
  helpingMinutes: number | null;
  /** Largest first. The rest of the requests had other topics. */
  topics: TopicCount[];
};

/**
 * The starts of the latest weeks whose last chat has ended, oldest first. Weeks are fixed and finished,
 * because two looks at a moving total would give away the request that came between them.
 */
export function finishedWeeks(now: number): number[] {
  const settled = now - limits.requestMs - limits.chatMs - limits.extensions * limits.extensionMs;
  const current = settled - ((settled - A_MONDAY) % WEEK_MS);
  return Array.from(
    { length: limits.insightWeeks },
    (_, at) => current - (limits.insightWeeks - at) * WEEK_MS,
  );
}

/** A part of a total gives away the other part, so a total is only split when both can be large enough. */
export function canSplit(requests: number): boolean {
  return requests >= 2 * limits.smallestCount;
}

function shownTopics({ requests, topics }: WeekTotals): TopicCount[] {
  const shown = topics.filter(({ count }) => count >= limits.smallestCount).sort((a, b) => b.count - a.count);
  const others = shown.reduce((rest, { count }) => rest - count, requests);
  return others < limits.smallestCount ? shown.slice(0, -1) : shown;
}

/** Hides every small count, and every figure from which one could be worked out. */
export function withoutSmallCounts(week: WeekTotals): WeekInsight {
  const { startsAt, requests, matched } = week;
  const insight: WeekInsight = {
    startsAt,
    requests: requests < limits.smallestCount ? null : requests,
    matched: null,
    averageWaitSeconds: null,
    helpingMinutes: null,
    topics: shownTopics(week),
  };
  if (!canSplit(requests) || matched < limits.smallestCount) return insight;
  const exact = requests - matched >= limits.smallestCount;
  const percent = exact
    ? Math.round((100 * matched) / requests)
    : Math.floor((100 * (requests - limits.smallestCount + 1)) / requests);
  return {
    ...insight,
    matched: { percent, exact },
    averageWaitSeconds: Math.round(week.waitSeconds / matched),
    helpingMinutes: Math.round((week.helpingSeconds * SECOND_MS) / MINUTE_MS),
  };
}
