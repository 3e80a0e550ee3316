import fc from "fast-check";
import { expect, test } from "vitest";
import { finishedWeeks, withoutSmallCounts } from "./insights";

const sum = (counts) => counts.reduce((all, count) => all + count, 0);
const week = (counts, matched) => ({
  startsAt: 0,
  requests: sum(counts),
  matched,
  waitSeconds: 40 * matched,
  helpingSeconds: 6000,
  topics: counts.map((count, at) => ({ topicId: `topic-${at}`, count })),
});

test("a week appears only once its last chat must have ended", () => {
  const latest = (now) => new Date(finishedWeeks(Date.parse(now)).at(-1)).toISOString();
  expect(latest("2027-01-04T00:49:59Z")).toBe("2026-12-21T00:00:00.000Z");
  expect(latest("2027-01-04T00:50:00Z")).toBe("2026-12-28T00:00:00.000Z");
  expect(latest("2027-01-10T23:59:59Z")).toBe("2026-12-28T00:00:00.000Z");
});

test("a small topic hides behind the next smallest", () => {
  expect(withoutSmallCounts(week([20, 7, 1], 20)).topics).toEqual([{ topicId: "topic-0", count: 20 }]);
});

test("weeks with 0 to 4 unmatched requests look alike", () => {
  for (const matched of [36, 37, 38, 39, 40]) {
    expect(withoutSmallCounts(week([40], matched)).matched).toEqual({ percent: 90, exact: false });
  }
  expect(withoutSmallCounts(week([40], 35)).matched).toEqual({ percent: 88, exact: true });
});

test("no count under five is shown, or follows by subtraction", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(12), { maxLength: 5 }), fc.nat(), (counts, pick) => {
      const requests = sum(counts);
      const matched = pick % (requests + 1);
      const shown = withoutSmallCounts(week(counts, matched));
      const topics = shown.topics.map(({ count }) => count);
      const knowable = [
        ...(shown.requests === null ? [] : [requests]),
        ...(topics.length > 0 ? [...topics, requests - sum(topics)] : []),
        ...(shown.matched?.exact ? [requests - matched] : []),
        ...((shown.matched ?? shown.averageWaitSeconds ?? shown.helpingMinutes) === null ? [] : [matched]),
      ];
      expect(Math.min(...knowable)).toBeGreaterThanOrEqual(5);
      expect(shown.requests === null).toBe(requests < 5);
    }),
    { seed: 8, numRuns: 1000 },
  );
});
