import { categoriesOf } from "@porchlight/domain/content/categories";
import { expect, test } from "vitest";
import { shelved } from "../../../../../test/support/articles";
import { shelfItems } from "./shelfItems";

const articles = [
  shelved("rent", { title: "Rent", category: "Money" }),
  shelved("naps", { title: "Naps", category: "Sleep", topics: ["sleep"] }),
  shelved("rest", { title: "Rest", category: "Sleep", topics: ["sleep"] }),
];
const byCategory = "Sleep cover naps rest Money cover rent";

test.each([
  ["leads with the student's topics", { topicIds: ["sleep"] }, `naps For you rest ${byCategory}`],
  ["leads with the newest when none is on their topics", {}, `rent ${byCategory}`],
  ["shows one category", { shelf: categoriesOf(articles)[0] }, "Sleep cover naps rest"],
  ["searches within it", { shelf: categoriesOf(articles)[0], query: "re" }, "Results rest"],
  [
    "shows the last saved first",
    { shelf: "saved", savedIds: ["rent", "withdrawn", "rest"] },
    "Saved rest rent",
  ],
  ["is empty when nothing matches", { query: "zebra" }, ""],
  ["is empty with no articles", { articles: [] }, ""],
])("the list %s", (_name, view, outline) => {
  const items = shelfItems({ articles, shelf: "all", query: "", savedIds: [], topicIds: [], ...view });
  expect(items.map((item) => item.article?.id ?? item.title ?? item.kind).join(" ")).toBe(outline);
  expect(new Set(items.map(({ key }) => key)).size).toBe(items.length);
});
