import { expect, test } from "vitest";
import { minutesFigure, minutesInWords, weekInWords } from "./helpingWords";

test.each([
  [0, "<1", "under a minute"],
  [119, "1", "1 minute"],
  [90_000, "1,500", "1,500 minutes"],
])("%i seconds", (seconds, figure, words) => {
  expect([minutesFigure(seconds), minutesInWords(seconds)]).toEqual([figure, words]);
});

test("a week is read out in full", () => {
  const week = { startsAt: Date.parse("2027-01-04T00:00"), seconds: 1830, chats: 2 };
  expect(weekInWords(week, false)).toBe("Week of January 4: 30 minutes in 2 chats");
  expect(weekInWords({ ...week, seconds: 0, chats: 0 }, true)).toBe("This week: no chats");
});
