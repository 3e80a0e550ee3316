import { type HelpingWeek, minutesOf } from "@porchlight/domain/helpingTime";
import dayjs from "dayjs";

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;
}

/** The figure alone, for where the unit is given. A chat that took place never reads as 0. */
export function minutesFigure(seconds: number): string {
  return minutesOf(seconds) === 0 ? "<1" : minutesOf(seconds).toLocaleString("en-US");
}

export function minutesInWords(seconds: number): string {
  return minutesOf(seconds) === 0 ? "under a minute" : counted(minutesOf(seconds), "minute");
}

/** One bar of the chart, for a screen reader. */
export function weekInWords({ startsAt, seconds, chats }: HelpingWeek, current: boolean): string {
  const name = current ? "This week" : `Week of ${dayjs(startsAt).format("MMMM D")}`;
  return `${name}: ${chats === 0 ? "no chats" : `${minutesInWords(seconds)} in ${counted(chats, "chat")}`}`;
}

/** The day and never the hour, which could point at who the peer was. */
export function dayInWords(at: number, now: number): string {
  if (dayjs(now).isSame(at, "day")) return "Today";
  if (dayjs(now).subtract(1, "day").isSame(at, "day")) return "Yesterday";
  return dayjs(at).format("dddd, MMM D");
}
