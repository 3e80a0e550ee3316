import { expect, it } from "vitest";
import { importOutcome } from "./importOutcome";

const version = (text) => text && { text };

it.each([
  [undefined, undefined, "added"],
  ["new", undefined, "unchanged"],
  ["new", "old", "unchanged"],
  ["old", "old", "updated"],
  ["the editor’s", "old", "edited"],
  ["the editor’s", "new", "edited"],
  ["the editor’s", undefined, "edited"],
  [undefined, "old", "deleted"],
])("stored %s, last imported %s: %s", (stored, lastImported, outcome) => {
  expect(
    importOutcome({ incoming: version("new"), stored: version(stored), lastImported: version(lastImported) }),
  ).toBe(outcome);
});
