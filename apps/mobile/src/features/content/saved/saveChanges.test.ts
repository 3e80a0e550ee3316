import { expect, test } from "vitest";
import { afterChanges } from "./saveChanges";

test("the last change to an article stands, also once the server has some of them", () => {
  const changes = [
    { id: "b", saved: true },
    { id: "c", saved: true },
    { id: "b", saved: false },
  ];
  expect(afterChanges(["a"], changes)).toEqual(["a", "c"]);
  expect(afterChanges(["a", "b", "c"], changes)).toEqual(["a", "c"]);
});
