import dayjs from "dayjs";

const clockTime = /\b([01]?\d|2[0-4]):([0-5]\d)\b/g;

export function isAlwaysOpen(hours: string): boolean {
  return /^(open )?(24 ?[/x-] ?7(\/365)?|24 ?(hours|hrs|h))\.?$/i.test(hours);
}

/** "Mon-Fri 09:00-17:30" is "Mon–Fri 9 AM–5:30 PM". Times that could be on either clock stay as typed. */
export function formatHours(hours: string): string {
  if (isAlwaysOpen(hours)) return "Open day and night";
  const dashed = hours.replace(
    /(\d|[ap]m|mon|tue|wed|thu|fri|sat|sun|day) ?- ?(?=\d|mon|tue|wed|thu|fri|sat|sun)/gi,
    "$1–",
  );
  if (!/\b(00|1[3-9]|2[0-4]):[0-5]\d/.test(hours) || /\d ?[ap]\.?m\b/i.test(hours)) return dashed;
  return dashed.replace(clockTime, (_time, hour: string, minute: string) =>
    // A fixed day, since today may be the one on which the clocks skip an hour.
    dayjs(new Date(2000, 0, 1, Number(hour), Number(minute))).format(minute === "00" ? "h A" : "h:mm A"),
  );
}
