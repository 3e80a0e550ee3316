import { expect, test } from "vitest";
import { rowsOf } from "./rows";

const text = (mine, status = "delivered", at = 0) => ({ kind: "text", mine, status, at });

test("a run ends at another sender, a card, an unsent message or a long pause", () => {
  const entries = [
    text(false),
    text(false),
    text(true),
    text(true, "withheld"),
    text(true),
    { kind: "card" },
    text(true),
    text(true, "delivered", 180_000),
    text(true, "sending", 180_001),
  ];
  const rows = rowsOf(entries);
  expect(rows.map(({ joinsBelow }) => Number(joinsBelow)).join("")).toBe("100000010");
  expect(rows.map(({ joinsAbove }) => Number(joinsAbove)).join("")).toBe("010000001");
  expect(rows.map(({ lastDelivered }) => Number(lastDelivered)).join("")).toBe("000000010");
});
