import { expect, test } from "vitest";
import { idsOf, shelved } from "../../../../test/support/articles";
import { articlesFor, relatedArticles, withKnownTopics } from "./suggestions";

const topics = [
  { id: "sleep", label: "Sleep" },
  { id: "academic-stress", label: "Academic stress" },
  { id: "Xk2P", label: "What’s next" },
];

test.each([
  [{ topics: ["Academic Stress", "what's next", "Xk2P", "removed"] }, ["academic-stress", "Xk2P"]],
  [{ category: "SLEEP" }, ["sleep"]],
  [{ category: "Stress" }, ["academic-stress"]],
  [{ category: "Cooking" }, []],
])("an article with %j is about %j", (typed, ids) => {
  expect(withKnownTopics([shelved("a", typed)], topics)[0].topics).toEqual(ids);
});

const articles = [
  shelved("aside", { topics: ["grief", "sleep"], category: "Hard times" }),
  shelved("sleep-1", { topics: ["sleep"], category: "Sleep" }),
  shelved("sleep-2", { topics: ["sleep", "money"], category: "Sleep" }),
  shelved("money", { topics: ["money"], category: "Money" }),
];

test("For you takes each topic in turn, main topics first, and repeats nothing", () => {
  expect(idsOf(articlesFor(articles, ["sleep", "money"], 9))).toEqual([
    "sleep-1",
    "money",
    "sleep-2",
    "aside",
  ]);
  expect(articlesFor(articles, ["sleep", "money"], 2)).toHaveLength(2);
  expect(articlesFor(articles, ["family"], 3)).toEqual([]);
});

test("related articles share a topic or the category", () => {
  expect(idsOf(relatedArticles(articles, articles[1], 3))).toEqual(["sleep-2", "aside"]);
});
