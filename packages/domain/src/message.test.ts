import fc from "fast-check";
import { expect, test } from "vitest";
import { cardIdOf, peerStatus, spendBudget } from "./message";
import { attemptIdSchema } from "./text";

function admitted(gaps: number[]) {
  let [budgetAt, now] = [0, 1e6];
  return gaps.flatMap((gap) => {
    const next = spendBudget(budgetAt, (now += gap));
    budgetAt = next ?? budgetAt;
    return next === null ? [] : [now];
  });
}

test("the budget is a burst of twenty, then one a second", () => {
  expect(admitted(Array(50).fill(0))).toHaveLength(20);
  expect(admitted([...Array(50).fill(0), ...Array(30).fill(1000)])).toHaveLength(50);
  fc.assert(
    fc.property(fc.array(fc.nat(600), { minLength: 60, maxLength: 100 }), (gaps) =>
      admitted(gaps).every((from, first, times) =>
        times.slice(first).every((to, count) => count < 20 + (to - from) / 1000),
      ),
    ),
    { seed: 4 },
  );
});

test("no message can take a card's id", () => {
  expect(attemptIdSchema.safeParse(cardIdOf("message-1")).success).toBe(false);
});

test.each([
  ["not there yet", null, 0, 119_999, "here"],
  ["never came", null, 0, 120_000, "gone"],
  ["marked lately", { seenAt: 60_000 }, 0, 179_999, "here"],
  ["wrote lately", { seenAt: 1 }, 60_000, 179_999, "here"],
  ["left in an outage", { seenAt: null }, 900, 1000, "gone"],
  ["typing", { typingAt: 1000 }, 500, 2000, "typing"],
  ["sent what they typed", { typingAt: 1000 }, 1500, 2000, "here"],
  ["vanished while typing", { typingAt: 1000 }, 0, 26_000, "here"],
])("the peer: %s", (_name, mark, spokeAt, now, status) => {
  expect(peerStatus(mark, { startedAt: 0, spokeAt }, now)).toBe(status);
});
