import type { Article } from "../content";
import { bytesOf } from "../text";

const WORDS_A_MINUTE = 200;

/** An article as a device keeps it. The body is null when there was no room to store it. */
export type ShelvedArticle = Omit<Article, "bodyMarkdown"> & { bodyMarkdown: string | null; minutes: number };

export type Library = {
  /** Newest first. */
  articles: ShelvedArticle[];
  /** Malformed articles, which the server counts but nobody is shown. */
  skippedIds: string[];
  /** By the server's clock: what was published up to here has been read. */
  readUpTo: number;
  /** When every article was last read, which is how edits reach the list. */
  readInFullAt: number;
};

export function readingMinutes(markdown: string): number {
  // Chinese and Japanese have no spaces; two characters take about as long as a word.
  const words = markdown.match(/[\u3040-\u9fff]{1,2}|[^\s|#>*_\u3040-\u9fff-][^\s\u3040-\u9fff]*/g) ?? [];
  return Math.max(1, Math.round(words.length / WORDS_A_MINUTE));
}

export function shelve(article: Article): ShelvedArticle {
  return { ...article, minutes: readingMinutes(article.bodyMarkdown) };
}

/** Puts fresh articles in place of their older copies, and takes out those that are gone. */
export function restock(
  articles: ShelvedArticle[],
  fresh: ShelvedArticle[],
  goneIds: string[],
): ShelvedArticle[] {
  const replaced = new Set([...goneIds, ...fresh.map(({ id }) => id)]);
  return [...articles.filter(({ id }) => !replaced.has(id)), ...fresh].sort(
    (a, b) => b.publishedAt - a.publishedAt || (a.id < b.id ? -1 : 1),
  );
}

/**
 * As much as fits in `bytes` of JSON. Room goes first to every article's listing and then to bodies,
 * each time to the saved ones before the newest.
 */
export function fitArticles(articles: ShelvedArticle[], savedIds: string[], bytes: number): ShelvedArticle[] {
  const saved = new Set(savedIds);
  const wanted = [...articles].sort((a, b) => Number(saved.has(b.id)) - Number(saved.has(a.id)));
  const kept = new Map<string, ShelvedArticle>();
  let room = bytes;

  function takeRoom(value: unknown): boolean {
    const size = bytesOf(JSON.stringify(value)) + ",".length;
    if (size > room) return false;
    room -= size;
    return true;
  }

  for (const article of wanted) {
    const listing = { ...article, bodyMarkdown: null };
    if (takeRoom(listing)) kept.set(article.id, listing);
  }
  for (const article of wanted) {
    if (kept.has(article.id) && takeRoom(article.bodyMarkdown)) kept.set(article.id, article);
  }
  return articles.flatMap(({ id }) => kept.get(id) ?? []);
}
