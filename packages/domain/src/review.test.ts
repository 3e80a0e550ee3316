import fc from "fast-check";
import { expect, test } from "vitest";
import { caseActionSchema } from "./moderation";
import { reportReasonSchema } from "./report";
import { afterAction, afterEvidence, allowedActions, blankCase } from "./review";

const blank = blankCase({ id: "chat", campusId: "north", topicId: "sleep", people: [], liveUntil: 100 });
const allowed = (item, now = 200) =>
  caseActionSchema.options.filter((action) => allowedActions(item, "ann", now)[action]);

test("a decision can be made firmer and then shared, but not repeated", () => {
  const reported = afterEvidence(blank, { userId: "ann", reason: "spam" }, 1);
  expect(allowed(reported)).toEqual(["dismiss", "warn", "suspend"]);
  const steps = [
    ["dismiss", ["warn", "suspend"]],
    ["warn", ["suspend", "share"]],
    ["share", ["suspend"]],
    ["suspend", ["share"]],
    ["share", []],
  ];
  let item = reported;
  for (const [action, left] of steps) {
    item = afterAction(item, "ann", action, 2);
    expect(allowed(item), action).toEqual(left);
  }
});

test("care can be sent once for each new sign of crisis", () => {
  const flag = (item, level) => afterEvidence(item, { userId: "ann", level }, 1);
  const cared = afterAction(flag(blank, "concerning"), "ann", "care", 2);
  expect(cared.state).toBe("open");
  expect(allowed(flag(cared, "toxic"))).not.toContain("care");
  expect(allowed(flag(cared, "emergency"))).toContain("care");
});

test("an item is open, and an emergency, exactly while some student's evidence is undecided", () => {
  const userId = fc.constantFrom("ann", "bo");
  const event = fc.oneof(
    fc.record({ userId, level: fc.constantFrom("concerning", "emergency", "toxic") }),
    fc.record({ userId, reason: fc.constantFrom(...reportReasonSchema.options) }),
    fc.record({ userId, action: fc.constantFrom(...caseActionSchema.options) }),
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 20 }), (events) => {
      let item = blank;
      let undecided = [];
      for (const [now, each] of events.entries()) {
        if (each.action && !allowedActions(item, each.userId, now)[each.action]) continue;
        const before = item;
        item = each.action
          ? afterAction(item, each.userId, each.action, now)
          : afterEvidence(item, each, now);
        if (!each.action) undecided.push(each);
        if (["dismiss", "warn", "suspend"].includes(each.action))
          undecided = undecided.filter((evidence) => evidence.userId !== each.userId);

        expect(item.version).toBe(before.version + 1);
        expect(item.state).toBe(undecided.length > 0 ? "open" : "closed");
        expect(item.emergency).toBe(
          undecided.some(({ level, reason }) => level === "emergency" || reason === "self_harm"),
        );
        expect(item.subjectIds).toEqual(expect.arrayContaining(undecided.map((evidence) => evidence.userId)));
        if (before.state === "open") expect(item.openedAt).toBe(before.openedAt);
      }
    }),
    { seed: 8, numRuns: 300 },
  );
});
