import { afterAction, afterEvidence, blankCase } from "@porchlight/domain/review";
import { expect, test } from "vitest";
import { summaryOf } from "./caseSummary";

test("a card leads with the student who most needs a moderator", () => {
  const people = [
    { userId: "wren", username: "SunnyWren" },
    { userId: "pebble", username: "SwiftPebble" },
  ];
  const reported = afterEvidence(
    blankCase({ people, liveUntil: 10 }),
    { userId: "pebble", reason: "harassment" },
    1,
  );
  const both = afterEvidence(reported, { userId: "wren", level: "emergency" }, 2);
  expect(summaryOf(both, 3)).toEqual({
    label: "Emergency · chat is live",
    tone: "alarm",
    names: "SunnyWren and SwiftPebble",
    counts: "1 report, 1 flag",
  });

  const one = afterAction(both, "wren", "dismiss", 11);
  expect(summaryOf(one, 12)).toMatchObject({ label: "Report · harassment", names: "SwiftPebble" });
  expect(summaryOf(afterAction(one, "pebble", "warn", 13), 14).label).toBe("Warned");
});
