import { expect, test } from "vitest";
import { historyRows } from "./historyRows";

test("rows name their day, and are grouped by month and year", () => {
  const times = ["2027-01-02T00:05", "2027-01-01T23:55", "2026-12-31T10:00", "2025-12-30T10:00"];
  const chats = times.map((time) => ({ id: time, topicId: "sleep", endedAt: Date.parse(time), seconds: 60 }));
  expect(historyRows(chats, Date.parse("2027-01-02T00:10"))).toMatchObject([
    { day: "Today", opensMonth: "January 2027", closesMonth: false },
    { day: "Yesterday", opensMonth: null, closesMonth: true },
    { day: "Thursday, Dec 31", opensMonth: "December 2026", closesMonth: true },
    { day: "Tuesday, Dec 30", opensMonth: "December 2025", closesMonth: true },
  ]);
});
