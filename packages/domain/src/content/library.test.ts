import fc from "fast-check";
import { expect, test } from "vitest";
import { idsOf, shelved } from "../../../../test/support/articles";
import { fitArticles, readingMinutes, restock } from "./library";

test.each([
  ["one word", "Hi", 1],
  ["600 words", "word ".repeat(600), 3],
  ["400 words among Markdown's marks", "| **word** | - > word ## --- ".repeat(200), 2],
  ["1,200 Chinese characters", "睡眠".repeat(600), 3],
])("the reading time of %s", (_name, text, minutes) => expect(readingMinutes(text)).toBe(minutes));

test("restocking replaces, removes and keeps the newest first", () => {
  const known = [shelved("b", { publishedAt: 2 }), shelved("gone"), shelved("a")];
  const fresh = shelved("a", { publishedAt: 3 });
  expect(restock(known, [fresh], ["gone"])).toEqual([fresh, known[0]]);
});

test("when bodies do not all fit, all stay listed and the saved and newest keep theirs", () => {
  const articles = ["new", "middle", "old"].map((id) => shelved(id, { bodyMarkdown: "x".repeat(10_000) }));
  const kept = fitArticles(articles, ["old"], 25_000);
  expect(idsOf(kept)).toEqual(["new", "middle", "old"]);
  expect(idsOf(kept.filter(({ bodyMarkdown }) => bodyMarkdown))).toEqual(["new", "old"]);
  expect(fitArticles(articles, [], 35_000)).toEqual(articles);
});

test("what is kept never passes the room given, and no body is cut short", () => {
  const text = fc.string({ unit: "binary", maxLength: 200, size: "max" });
  fc.assert(
    fc.property(fc.array(fc.record({ title: text, bodyMarkdown: text })), fc.nat(6000), (typed, bytes) => {
      const articles = typed.map((fields, index) => shelved(String(index), fields));
      const kept = fitArticles(articles, ["3"], bytes);
      expect(Buffer.byteLength(JSON.stringify(kept))).toBeLessThanOrEqual(bytes + "[]".length);
      for (const { id, bodyMarkdown } of kept) expect([null, typed[id].bodyMarkdown]).toContain(bodyMarkdown);
    }),
    { seed: 6 },
  );
});
