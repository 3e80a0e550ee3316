import { languages } from "@porchlight/domain/user";
import { expect, test } from "vitest";
import { firstDraft, gapOf, profileDraftSchema } from "./profileDraft";

test("a first draft takes the device's languages that we list, else English", () => {
  expect(firstDraft(["ko", null, "es", "es", "tlh"]).languages).toEqual(["es", "ko"]);
  expect(firstDraft(["tlh"]).languages).toEqual(["en"]);
});

test("a draft with gaps survives being stored", () => {
  const draft = { ...firstDraft([]), languages: [] };
  expect(profileDraftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
});

test("a gap is named until the server would take the profile", () => {
  const draft = { ...firstDraft([]), topics: ["sleep"] };
  expect(gapOf({ ...draft, topics: [] })).toBe("Pick at least one topic.");
  expect(gapOf({ ...draft, languages: [] })).toBe("Pick at least one language.");
  expect(gapOf({ ...draft, languages })).toBe("Pick up to 10 languages.");
  expect(gapOf(draft)).toBeUndefined();
});
