import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { fromRoot } from "./settings";

// Expo rejects a `public` directory outside the project root, so the dev app has a copy.
test("the dev app's HTML template equals the production app's", () => {
  const expected = readFileSync(fromRoot("apps/mobile/public/index.html"), "utf8");
  expect(readFileSync(fromRoot("dev/app/public/index.html"), "utf8")).toBe(expected);
});
