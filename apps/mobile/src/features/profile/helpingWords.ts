import { type HelpingWeek, minutesOf } from "@porchlight/domain/helpingTime";
import dayjs from "dayjs";

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;
}

/** A chat that took place never reads as no time at all. */
function isBrief(seconds: number, chats: number): boolean {
  return chats > 0 && minutesOf(seconds) === 0;
}

/** The figure alone, for where the unit is already given. */
export function minutesFigure(seconds: number, chats = 1): string {
  return isBrief(seconds, chats) ? "<1" : minutesOf(seconds).toLocaleString("en-US");
}

export function minutesInWords(seconds: number, chats = 1): string {
  return isBrief(seconds, chats) ? "under a minute" : counted(minutesOf(seconds), "minute");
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
