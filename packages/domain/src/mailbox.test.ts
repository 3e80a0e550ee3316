import fc from "fast-check";
import { expect, test } from "vitest";
import { parseMailbox } from "./mailbox";

test("case, outer spaces and a +tag all name the same mailbox", () => {
  const space = fc.constantFrom("", " ", "\t", "\r\n", "\u00a0", "\u200b");
  const typings = fc
    .stringMatching(/^[a-z][a-z0-9]{0,10}$/)
    .chain((name) =>
      fc.tuple(
        fc.constant(name),
        fc.tuple(
          space,
          fc.mixedCase(fc.constant(name)),
          fc.stringMatching(/^(\+[a-z0-9+]{0,5})?$/),
          fc.mixedCase(fc.constant("@campus.edu")),
          space,
        ),
      ),
    );
  fc.assert(
    fc.property(typings, ([name, parts]) => {
      expect(parseMailbox(parts.join(""))).toEqual({ address: `${name}@campus.edu`, domain: "campus.edu" });
    }),
    { seed: 7 },
  );
});

test("a phone keyboard's curly apostrophe is a plain one", () => {
  expect(parseMailbox("O’Neil@campus.edu")?.address).toBe("o'neil@campus.edu");
});

test("a sub-domain stays a domain of its own", () => {
  expect(parseMailbox("name@d.campus.edu")?.domain).toBe("d.campus.edu");
});

test.each([
  "",
  "name",
  "name@",
  "+tag@campus.edu",
  "a b@campus.edu",
  "a@other.com@campus.edu",
  "a@campus.edu, b@campus.edu",
])("%j is no address", (typed) => {
  expect(parseMailbox(typed)).toBeNull();
});
