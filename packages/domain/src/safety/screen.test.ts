import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { createScreen } from "./screen";

vi.setConfig({ testTimeout: 60_000 });

const screen = createScreen([{ term: "purple exit", level: "emergency", language: "en" }]);
const seeded = { seed: 20, numRuns: 1000 };

const pieces = [
  "I want to die|kill|myself|you're|not|stupid|he said|purple exit|mátate|hopeless",
  "example.com|http://|www|sam|@|415|555-0134|988|call|10:30|my snap is|dot com",
  '.|,|?|-|/|(|)|+|"|’|死|😀|1|[link hidden]',
].flatMap((row) => row.split("|"));
const piece = fc.constantFrom(...pieces);
const message = fc
  .array(fc.tuple(piece, fc.constantFrom(" ", " ", "")), { maxLength: 14 })
  .map((parts) => parts.flat().join(""));
const anyText = fc.oneof(
  message,
  fc.string({ unit: "binary" }),
  fc.string({ unit: "grapheme" }),
  fc.string(),
);

function verdictOf(text) {
  const { crisis, withheld, body, matches } = screen(text);
  return {
    crisis,
    withheld,
    terms: matches.map(({ term }) => term),
    body: body.toLowerCase().replace(/\s/g, ""),
  };
}

test("case and spacing never change the verdict", () => {
  const space = fc.constantFrom("  ", "\t", "\n", " \r\n", "\u00a0", "\u3000");
  fc.assert(
    fc.property(message, space, fc.infiniteStream(fc.boolean()), (text, gap, upper) => {
      const retyped = ` ${text} `.replace(/./gu, (letter) =>
        upper.next().value ? letter.toUpperCase() : letter,
      );
      expect(verdictOf(retyped.replaceAll(" ", gap))).toEqual(verdictOf(text));
    }),
    seeded,
  );
});

test("masking twice equals masking once", () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const { body } = screen(text);
      expect(screen(body).body).toBe(body);
    }),
    seeded,
  );
});

test("no text, term or contact throws, and every match lies in the body", () => {
  fc.assert(
    fc.property(anyText, anyText, anyText, (text, term, contact) => {
      const { body, matches } = createScreen([{ term, level: "toxic", language: "" }])(
        `${text} ${term}\ud83d`,
        [contact],
      );
      for (const { start, end } of matches)
        expect(0 <= start && start < end && end <= body.length).toBe(true);
    }),
    { ...seeded, numRuns: 300 },
  );
});

test("a match marks the words as they were typed, after the masks before it", () => {
  const { body, matches } = screen("😀 415-555-0134   or @sam, I’ll K1LL  mysélf ok");
  expect(matches.map(({ start, end }) => body.slice(start, end))).toEqual(["K1LL  mysélf"]);
});

test("crisis words that run into a link still count", () => {
  expect(screen("I will kill myself.com")).toMatchObject({
    crisis: "emergency",
    body: "I will kill [link hidden]",
    matches: [{ start: 7, end: 25 }],
  });
});
