import { expect, test } from "vitest";
import { idsOf, shelved } from "../../../../test/support/articles";
import { categoriesOf, withCategoryLabels } from "./categories";

const typedAs = (...names) => names.map((category, index) => shelved(String(index), { category }));

test("spellings of one name are one category, and the largest comes first", () => {
  const articles = typedAs(
    "hard-times",
    "SLEEP",
    "Hard times",
    "sleep",
    "Sléep",
    "Hard times",
    "Sleep",
    "🌙",
    "☀️",
    "睡眠",
  );
  const categories = categoriesOf(articles);
  expect(categories.slice(0, 2).map(({ label, articles }) => [label, idsOf(articles)])).toEqual([
    ["Sleep", ["1", "3", "4", "6"]],
    ["Hard times", ["0", "2", "5"]],
  ]);
  expect(categories).toHaveLength(5);
});

test("every article shows its category's one spelling", () => {
  expect(withCategoryLabels(typedAs("SLEEP", "sleep", "LGBTQ+")).map(({ category }) => category)).toEqual([
    "Sleep",
    "Sleep",
    "LGBTQ+",
  ]);
});
