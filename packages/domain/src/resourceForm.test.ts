import fc from "fast-check";
import { expect, test } from "vitest";
import { parsePhone, parseWebAddress, resourceFormSchema } from "./resourceForm";

test.each([
  ["988", "988"],
  [" 13 11 14 ", "13 11 14"],
  ["202.555.0143.", "202.555.0143"],
  ["\u202a(202)\u00a0555‑0143\u202c", "(202) 555-0143"],
  ["tel:+12025550143", "+12025550143"],
  ["Call 202–555–0143, Ext. 12", "202-555-0143 ext. 12"],
  ["202-555-0143x7", "202-555-0143 ext. 7"],
  ["+44 (0)20 7946 0018", "+44 20 7946 0018"],
  ["(+61) 2 5550 1234", "+61 2 5550 1234"],
  ["1-800-555-help", "1-800-555-4357"],
  ["(800) 555-TALK (8255)", "(800) 555-8255"],
  ["988 now", null],
  ["555-0143 or 555-0144", null],
  ["555-0143 555-0144", null],
  ["Text HOME to 741741", null],
  ["front desk", null],
  ["12", null],
])("the number %j is %j", (typed, number) => {
  expect(parsePhone(typed)).toBe(number);
});

test.each([
  ["health.example.edu", "https://health.example.edu/"],
  [" WWW.Example.edu/Care?at=1#hours. ", "https://www.example.edu/Care?at=1#hours"],
  ["<HTTP://example.edu/a>", "http://example.edu/a"],
  ["care@example.edu", null],
  ["mailto:care@example.edu", null],
  ["https://example.edu@elsewhere.example", null],
  ["javascript:alert(1)", null],
  ["ftp://example.edu", null],
  ["12 College Ave.", null],
  ["counseling", null],
])("the address %j is %j", (typed, address) => {
  expect(parseWebAddress(typed)).toBe(address);
});

test("a saved number is saved again unchanged", () => {
  const piece = fc.constantFrom(
    "1",
    "202",
    "0143",
    "(0)",
    "(555)",
    "+44",
    "-",
    " ",
    ".",
    "x",
    "HELP",
    "tel:",
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 7 }), (pieces) => {
      const saved = parsePhone(pieces.join(""));
      fc.pre(saved !== null);
      expect(parsePhone(saved)).toBe(saved);
    }),
    { seed: 8, numRuns: 500 },
  );
});

test("a resource needs a name and some way to reach it", () => {
  const blank = {
    name: " ",
    kind: "other",
    description: "",
    phone: "",
    text: "",
    url: "",
    hours: "",
    pinned: false,
  };
  expect(resourceFormSchema.safeParse(blank).error.issues.map(({ path }) => path[0])).toEqual([
    "name",
    "phone",
  ]);
  expect(
    resourceFormSchema.parse({ ...blank, name: "Nightline", text: "Text “NIGHT” to 55501." }),
  ).toMatchObject({
    text: "NIGHT to 55501",
    phone: null,
  });
});
