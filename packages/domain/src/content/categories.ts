import type { ShelvedArticle } from "./library";
import { nameKey } from "./spelling";

export type Category = { key: string; label: string; articles: ShelvedArticle[] };

/** The commonest spelling with a capital first; of two as common, the one that does not shout. */
function labelOf(articles: ShelvedArticle[]): string {
  const votes = new Map<string, number>();
  for (const { category } of articles) {
    const label = category.charAt(0).toUpperCase() + category.slice(1);
    votes.set(label, (votes.get(label) ?? 0) + 1);
  }
  return [...votes].reduce((best, next) =>
    next[1] > best[1] || (next[1] === best[1] && next[0] > best[0]) ? next : best,
  )[0];
}

/** The largest category first. "sleep " and "Sleep" are one. */
export function categoriesOf(articles: ShelvedArticle[]): Category[] {
  const groups = new Map<string, ShelvedArticle[]>();
  for (const article of articles) {
    const key = nameKey(article.category);
    const group = groups.get(key);
    if (group) group.push(article);
    else groups.set(key, [article]);
  }
  return [...groups]
    .map(([key, group]) => ({ key, label: labelOf(group), articles: group }))
    .sort((a, b) => b.articles.length - a.articles.length || (a.key < b.key ? -1 : 1));
}

/** The same articles, with each category spelled one way. */
export function withCategoryLabels(articles: ShelvedArticle[]): ShelvedArticle[] {
  const labels = new Map(categoriesOf(articles).map(({ key, label }) => [key, label]));
  return articles.map((article) => {
    const category = labels.get(nameKey(article.category)) ?? article.category;
    return category === article.category ? article : { ...article, category };
  });
}
