import fc from "fast-check";
import { expect, test } from "vitest";
import { idsOf, shelved } from "../../../../test/support/articles";
import { searchArticles } from "./search";

const articles = [
  shelved("body", {
    bodyMarkdown: "Meet at a **café** or send an [email](https://hidden.example). 如何改善睡眠",
  }),
  shelved("summary", { summary: "The cafe on Große Straße in Łódź", topics: ["academic-stress"] }),
  shelved("title", { title: "A Café job isn’t part-time" }),
];

test.each([
  ["CAFÉ", ["title", "summary", "body"]],
  [" caf", ["title", "summary", "body"]],
  ["cafe\u0301", ["title", "summary", "body"]],
  ["afe", []],
  ["job  cafe", ["title"]],
  ["isn't", ["title"]],
  ["“isnt”", ["title"]],
  ["part time", ["title"]],
  ["part-time", ["title"]],
  ["e-mail", ["body"]],
  ["grosse lodz", ["summary"]],
  ["stress", ["summary"]],
  ["睡眠", ["body"]],
  ["hidden", []],
  ["job.*", ["title"]],
  ["  ", ["body", "summary", "title"]],
])("%j finds %j", (query, ids) => expect(idsOf(searchArticles(articles, query))).toEqual(ids));

test("an article is found by its own title, in any case or Unicode form", () => {
  const title = fc.string({ unit: fc.constantFrom(..."abeéÉñßøİıςΣяЁ한眠1 -_'’([\\*?.,/&"), minLength: 1 });
  fc.assert(
    fc.property(title, (typed) => {
      for (const query of [typed, typed.toUpperCase(), typed.normalize("NFD")]) {
        expect(searchArticles([shelved("a", { title: typed })], query)).toHaveLength(1);
      }
    }),
    { seed: 6, numRuns: 2000 },
  );
});
