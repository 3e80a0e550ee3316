import fc from "fast-check";
import { expect, test } from "vitest";
import { groupFlags, runsOf, transcriptOf } from "./evidence";

const line = (id, createdAt, more) => ({
  id,
  createdAt,
  side: "seeker",
  body: id,
  delivery: "delivered",
  marks: [],
  ...more,
});
const marks = [{ start: 0, end: 1 }];

test("excerpts join into one transcript that keeps marks and shows where it may skip", () => {
  const lines = transcriptOf({
    item: { id: "note" },
    flags: [
      { excerpt: [line("b", 2), line("c", 3, { marks })] },
      { excerpt: [line("a", 1), line("b", 9, { marks, delivery: "withheld" })] },
    ],
    reports: [{ excerpt: [line("note", 0), line("y", 7), line("z", 8)] }],
  });
  expect(lines.map(({ id }) => id)).toEqual(["note", "a", "b", "c", "y", "z"]);
  expect(lines.filter(({ isNote }) => isNote)).toMatchObject([{ id: "note" }]);
  expect(lines.filter((each) => each.marks.length)).toMatchObject([
    { id: "b", delivery: "withheld" },
    { id: "c" },
  ]);
  expect(lines.filter(({ afterGap }) => afterGap)).toMatchObject([{ id: "y" }]);
});

test("runs spell the whole line and mark exactly what matched, however the marks overlap", () => {
  const mark = fc.tuple(fc.nat(12), fc.nat(5)).map(([start, length]) => ({ start, end: start + length }));
  fc.assert(
    fc.property(fc.string({ maxLength: 12 }), fc.array(mark, { maxLength: 4 }), (body, spans) => {
      const letters = runsOf({ body, marks: spans }).flatMap(({ text, marked }) =>
        text.split("").map((letter) => [letter, marked]),
      );
      expect(letters).toEqual(
        body.split("").map((letter, at) => [letter, spans.some(({ start, end }) => start <= at && at < end)]),
      );
    }),
    { seed: 8 },
  );
});

test("flags of one kind about one student share a row", () => {
  const flag = (userId, matchedTerm, createdAt) => ({
    userId,
    matchedTerm,
    createdAt,
    level: "toxic",
    source: "message",
  });
  expect(
    groupFlags([flag("ann", "x", 1), flag("bo", "x", 2), flag("ann", "y", 3), flag("ann", "y", 4)]),
  ).toMatchObject([
    { count: 3, terms: ["y", "x"], latest: { createdAt: 4 } },
    { count: 1, latest: { userId: "bo" } },
  ]);
});
