import { expect, test } from "vitest";
import { formatHours } from "./formatHours";

test.each([
  ["24/7", "Open day and night"],
  ["Open 24 Hours", "Open day and night"],
  ["24/7 in term time", "24/7 in term time"],
  ["Mon-Fri 09:00 - 17:30, Sat 10:00-12:00", "Mon–Fri 9 AM–5:30 PM, Sat 10 AM–12 PM"],
  ["18:00-24:00", "6 PM–12 AM"],
  ["Monday - Friday 9:00-5:00", "Monday–Friday 9:00–5:00"],
  ["9am-5:30pm, drop-in 13:00", "9am–5:30pm, drop-in 13:00"],
  ["By appointment", "By appointment"],
])("%j reads %j", (typed, shown) => expect(formatHours(typed)).toBe(shown));
