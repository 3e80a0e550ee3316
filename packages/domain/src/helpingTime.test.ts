import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { helpingWeeks, milestones, milestonesJustReached, milestonesReached, minutesOf } from "./helpingTime";
import { DAY_MS, HOUR_MS } from "./limits";

const chat = (endedAt, seconds = 600) => ({ topicId: "sleep", endedAt, seconds });

afterEach(() => vi.unstubAllEnvs());

test("minutes are whole, and never more than were given", () => {
  expect([0, 59, 60, 899, 900, 959].map(minutesOf)).toEqual([0, 0, 1, 14, 15, 15]);
});

test.each([
  ["America/Los_Angeles", [1, 0]],
  ["Europe/London", [0, 1]],
])("in %s, a chat goes to the week of the student's own calendar", (zone, lastTwo) => {
  vi.stubEnv("TZ", zone);
  const weeks = helpingWeeks([chat(Date.parse("2026-10-12T03:00Z"))], Date.parse("2026-10-14T12:00Z"));
  expect(weeks.slice(-2).map(({ chats }) => chats)).toEqual(lastTwo);
});

test("the week in which the clocks go back has an extra hour", () => {
  vi.stubEnv("TZ", "America/New_York");
  const { startsAt, endsAt } = helpingWeeks([], Date.parse("2026-11-01T23:30-05:00")).at(-1);
  expect((endsAt - startsAt) / HOUR_MS).toBe(7 * 24 + 1);
});

test("eight weeks run from Monday to Monday up to now, and count each of their chats once", () => {
  // Santiago skips midnight itself, and Lord Howe shifts by half an hour.
  const zones = ["UTC", "America/Santiago", "Australia/Lord_Howe", "Asia/Kathmandu", "Pacific/Kiritimati"];
  const nows = fc.integer({ min: Date.parse("2026-01-01"), max: Date.parse("2029-01-01") });
  const past = fc.array(fc.tuple(fc.nat(80 * DAY_MS), fc.nat(2400)));
  fc.assert(
    fc.property(fc.constantFrom(...zones), nows, past, (zone, now, chats) => {
      vi.stubEnv("TZ", zone);
      const entries = chats.map(([ago, seconds]) => chat(now - ago, seconds));
      const weeks = helpingWeeks(entries, now);

      expect(weeks).toHaveLength(8);
      for (const [index, { startsAt, endsAt }] of weeks.entries()) {
        expect(new Date(startsAt).toString()).toMatch(/^Mon .* 00:00:00/);
        expect(Math.round((endsAt - startsAt) / DAY_MS)).toBe(7);
        expect(startsAt <= now && now < endsAt).toBe(index === 7);
      }
      const recent = entries.filter(({ endedAt }) => endedAt >= weeks[0].startsAt);
      const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);
      expect([sum(weeks, "chats"), sum(weeks, "seconds")]).toEqual([recent.length, sum(recent, "seconds")]);
    }),
    { seed: 10, numRuns: 300 },
  );
});

test("each milestone is mentioned after exactly one chat", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2400), { maxLength: 40, size: "max" }), (lengths) => {
      const totals = { helpingSeconds: 0, chatsHelped: 0 };
      const mentioned = lengths.flatMap((seconds) => {
        totals.helpingSeconds += seconds;
        totals.chatsHelped += 1;
        return milestonesJustReached(totals, seconds);
      });
      const inOrder = mentioned.sort((a, b) => milestones.indexOf(a) - milestones.indexOf(b));
      expect(inOrder).toEqual(milestonesReached(totals));
    }),
    { seed: 10 },
  );
});

test("an hour takes all of its seconds", () => {
  const labels = (helpingSeconds) =>
    milestonesReached({ helpingSeconds, chatsHelped: 3 }).map(({ label }) => label);
  expect([labels(3599), labels(3600)]).toEqual([["1st chat"], ["1st chat", "1 hour"]]);
});
