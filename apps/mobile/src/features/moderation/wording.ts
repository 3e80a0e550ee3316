import { DAY_MS, HOUR_MS, MINUTE_MS } from "@porchlight/domain/limits";
import type { Standing } from "@porchlight/domain/moderation";
import dayjs from "dayjs";

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function ageOf(at: number, now: number): string {
  const age = now - at;
  if (age < MINUTE_MS) return "now";
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min`;
  return age < DAY_MS ? `${Math.floor(age / HOUR_MS)} h` : counted(Math.floor(age / DAY_MS), "day");
}

function dayOf(at: number, now: number): string {
  return dayjs(at).format(dayjs(at).isSame(now, "year") ? "MMM D" : "MMM D, YYYY");
}

export function momentOf(at: number, now: number): string {
  return `${dayjs(at).isSame(now, "day") ? "Today" : dayOf(at, now)}, ${dayjs(at).format("h:mm\u00a0A")}`;
}

/** "Suspended Jan 3 · Warned once, Dec 12" */
export function recordOf({ suspended, decidedAt, warnedAt, deleted }: Standing, now: number): string {
  const lastWarning = warnedAt.at(-1);
  const times = ["once,", "twice, last"][warnedAt.length - 1] ?? `${warnedAt.length} times, last`;
  return dotted(
    suspended && `Suspended ${dayOf(decidedAt ?? now, now)}`,
    lastWarning ? `Warned ${times} ${dayOf(lastWarning, now)}` : !suspended && "No warnings",
    deleted && "Account deleted",
  );
}
