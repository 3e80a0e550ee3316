import { expect, test } from "vitest";
import { compile } from "./graph";

test("a list that names a missing group is refused, since its phrases could never match", () => {
  expect(() => compile([{ greeting: "hello <nmae>", name: "sam" }], ["space"])).toThrow("<nmae>");
});
