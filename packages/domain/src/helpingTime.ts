import dayjs from "dayjs";
import { limits } from "./limits";
import type { HistoryEntry, User } from "./user";

export type HelpingTotals = Pick<User, "helpingSeconds" | "chatsHelped">;

export type HelpingWeek = { startsAt: number; endsAt: number; seconds: number; chats: number };

/** Whole minutes. Add seconds up first, or each chat would lose its remainder. */
export function minutesOf(seconds: number): number {
  return Math.floor(seconds / 60);
}

/** The latest weeks, oldest first, from Monday to Sunday on this device's calendar. A chat counts where it ended. */
export function helpingWeeks(entries: HistoryEntry[], now: number): HelpingWeek[] {
  const sinceMonday = (dayjs(now).day() + 6) % 7;
  // Counted in days from noon, since the clocks' changes make some weeks an hour longer or shorter.
  const monday = (weeksAgo: number): number =>
    dayjs(now)
      .hour(12)
      .subtract(sinceMonday + 7 * weeksAgo, "day")
      .startOf("day")
      .valueOf();
  return Array.from({ length: limits.helpingWeeks }, (_, index) => {
    const weeksAgo = limits.helpingWeeks - 1 - index;
    const [startsAt, endsAt] = [monday(weeksAgo), monday(weeksAgo - 1)];
    const within = entries.filter(({ endedAt }) => startsAt <= endedAt && endedAt < endsAt);
    const seconds = within.reduce((sum, entry) => sum + entry.seconds, 0);
    return { startsAt, endsAt, seconds, chats: within.length };
  });
}

export type Milestone = { label: string; words: string; of: keyof HelpingTotals; at: number };

const HOUR = 3600;

/** In the order that chats of the usual length reach them. */
export const milestones: Milestone[] = [
  { label: "1st chat", words: "Someone reached out, and you were there.", of: "chatsHelped", at: 1 },
  { label: "1 hour", words: "You’ve spent a whole hour listening.", of: "helpingSeconds", at: HOUR },
  { label: "10 chats", words: "Ten times, someone had you to talk to.", of: "chatsHelped", at: 10 },
  {
    label: "5 hours",
    words: "You’ve given a whole evening’s worth of company.",
    of: "helpingSeconds",
    at: 5 * HOUR,
  },
  {
    label: "30 chats",
    words: "Thirty chats have made your campus a little kinder.",
    of: "chatsHelped",
    at: 30,
  },
];

export function milestonesReached(totals: HelpingTotals): Milestone[] {
  return milestones.filter(({ of, at }) => totals[of] >= at);
}

/** What the latest chat reached, given totals that include its `seconds`. */
export function milestonesJustReached(totals: HelpingTotals, seconds: number): Milestone[] {
  const earlier = milestonesReached({
    helpingSeconds: totals.helpingSeconds - seconds,
    chatsHelped: totals.chatsHelped - 1,
  });
  return milestonesReached(totals).filter((milestone) => !earlier.includes(milestone));
}
