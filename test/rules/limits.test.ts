import { readFileSync } from "node:fs";
import { limits } from "@porchlight/domain/limits";
import { expect, test } from "vitest";

const marked = [...readFileSync("firestore.rules", "utf8").matchAll(/(\d+)[^\d\n]*\/\/ limits\.(\w+)/g)];

test("the limits in the rules are the domain's", () => {
  const inRules = marked.map(([, value, name]) => [name, Number(value)]);
  expect(inRules).toEqual(inRules.map(([name]) => [name, limits[name]]));
  expect(inRules.map(([name]) => name)).toEqual(
    expect.arrayContaining([
      "messageLength",
      "messageBurst",
      "messageIntervalMs",
      "transcriptMs",
      "outageMarkMs",
      "topics",
      "languages",
    ]),
  );
});
