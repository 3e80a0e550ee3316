import { categoriesOf, type Category } from "@porchlight/domain/content/categories";
import type { ShelvedArticle } from "@porchlight/domain/content/library";
import { searchArticles } from "@porchlight/domain/content/search";
import { articlesFor } from "@porchlight/domain/content/suggestions";

/** The lead article and the rows of "For you". */
const PICKS = 4;

export type ShelfItem = { key: string } & (
  | { kind: "lead"; article: ShelvedArticle; onMyTopics: boolean }
  | { kind: "heading"; title: string; count?: number }
  | { kind: "cover"; category: string }
  | { kind: "row"; article: ShelvedArticle; opens: boolean; closes: boolean }
);

export type Shelf = "all" | "saved" | Category;

type View = {
  articles: ShelvedArticle[];
  shelf: Shelf;
  query: string;
  savedIds: string[];
  topicIds: string[];
};

/** Rows that draw one card between them. Under a cover, the card is already open. */
function rowsOf(group: string, articles: ShelvedArticle[], underCover = false): ShelfItem[] {
  return articles.map((article, index) => ({
    kind: "row",
    // Keyed by index, so a search updates the mounted rows instead of reordering them.
    key: `${group}/${index}`,
    article,
    opens: index === 0 && !underCover,
    closes: index === articles.length - 1,
  }));
}

function titled(title: string, articles: ShelvedArticle[], count?: number): ShelfItem[] {
  return articles.length > 0
    ? [{ kind: "heading", key: title, title, count }, ...rowsOf(title, articles)]
    : [];
}

function categoryItems({ key, label, articles }: Category): ShelfItem[] {
  return [
    { kind: "heading", key: `heading:${key}`, title: label, count: articles.length },
    { kind: "cover", key: `cover:${key}`, category: label },
    ...rowsOf(`category:${key}`, articles, true),
  ];
}

function frontPage({ articles, topicIds }: View): ShelfItem[] {
  const [pick, ...morePicks] = articlesFor(articles, topicIds, PICKS);
  const lead = pick ?? articles[0];
  if (!lead) return [];
  return [
    { kind: "lead", key: "lead", article: lead, onMyTopics: lead === pick },
    ...titled("For you", morePicks),
    ...categoriesOf(articles).flatMap(categoryItems),
  ];
}

function articlesOn({ articles, shelf, savedIds }: View): ShelvedArticle[] {
  if (shelf === "all") return articles;
  if (shelf !== "saved") return shelf.articles;
  const byId = new Map(articles.map((article) => [article.id, article]));
  return savedIds.flatMap((id) => byId.get(id) ?? []).reverse();
}

/** What the Content list shows, from top to bottom. */
export function shelfItems(view: View): ShelfItem[] {
  const { shelf, query } = view;
  const shown = searchArticles(articlesOn(view), query);
  if (query.trim()) return titled("Results", shown, shown.length);
  if (shelf === "saved") return titled("Saved", shown, shown.length);
  return shelf === "all" ? frontPage(view) : categoryItems(shelf);
}

export function countOfArticles(count: number): string {
  return count === 1 ? "1 article" : `${count} articles`;
}
