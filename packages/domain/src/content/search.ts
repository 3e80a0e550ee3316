import type { ShelvedArticle } from "./library";
import { plainText, wordsOf } from "./spelling";

/** A pasted paragraph is searched by its start. */
const MOST_WORDS = 12;
/** What a word is worth in the title, in the rest of the listing and in the body. */
const weights = [9, 3, 1];

/** Between the parts of a typed word, so that "e-mail" also finds "email". */
const PUNCTUATION = "[!-/:-@[-`{-~\u2010-\u2027]*";

const searchable = new WeakMap<ShelvedArticle, string[]>();

function textsOf(article: ShelvedArticle): string[] {
  let texts = searchable.get(article);
  if (!texts) {
    const { title, category, summary, topics, bodyMarkdown } = article;
    const withoutAddresses = (bodyMarkdown ?? "").replace(/\]\([^()\s]*\)/g, "]");
    texts = [title, [category, summary, ...topics].join(" "), withoutAddresses].map(plainText);
    searchable.set(article, texts);
  }
  return texts;
}

/** Does the slow part ahead of the first key. */
export function prepareSearch(articles: ShelvedArticle[]): void {
  articles.forEach(textsOf);
}

function patternsOf(query: string): RegExp[] {
  return query
    .split(/[\s,;，。、]+/)
    .map((typed) => wordsOf(typed.slice(0, 100)).join(PUNCTUATION))
    .filter(Boolean)
    .slice(0, MOST_WORDS)
    .map((word) => new RegExp(/^\w/.test(word) ? String.raw`\b${word}` : word));
}

/** The articles in which every typed word starts a word, best match first. */
export function searchArticles(articles: ShelvedArticle[], query: string): ShelvedArticle[] {
  let found = articles.map((article) => ({ article, score: 0 }));
  for (const pattern of patternsOf(query)) {
    found = found.flatMap(({ article, score }) => {
      const weight = weights[textsOf(article).findIndex((text) => pattern.test(text))];
      return weight ? { article, score: score + weight } : [];
    });
  }
  return found.sort((a, b) => b.score - a.score).map(({ article }) => article);
}
