import type { WeekInsight } from "@porchlight/domain/insights";
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

/** Weeks start on Monday in UTC, wherever the moderator is. */
export function weekStart({ startsAt }: WeekInsight, format = "MMM D"): string {
  return dayjs.utc(startsAt).format(format);
}

export function weekSpan(week: WeekInsight): string {
  return `${weekStart(week)} – ${dayjs.utc(week.startsAt).add(6, "day").format("MMM D")}`;
}

function formatWait(seconds: number): string {
  return seconds < 60 ? `${seconds} sec` : `${(seconds / 60).toFixed(1)} min`;
}

/** A week's four figures. Null is hidden. */
export function figuresOf(week: WeekInsight): { label: string; value: string | null }[] {
  const { requests, matched, averageWaitSeconds: wait, helpingMinutes } = week;
  return [
    { label: "Requests", value: requests?.toLocaleString("en-US") ?? null },
    { label: "Matched", value: matched && `${matched.percent}%${matched.exact ? "" : "+"}` },
    { label: "Average wait", value: wait === null ? null : formatWait(wait) },
    { label: "Helping minutes", value: helpingMinutes?.toLocaleString("en-US") ?? null },
  ];
}
