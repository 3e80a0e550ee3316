import type { ShelvedArticle } from "./library";
import { plainText, wordsOf } from "./spelling";

/** A pasted paragraph is searched by its start. */
const MOST_WORDS = 12;
const MAX_WORD_LENGTH = 100;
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

function createMatchers(query: string): ((text: string) => boolean)[] {
  return query
    .split(/[\s,;，。、]+/)
    .map((typed) => wordsOf(typed.slice(0, MAX_WORD_LENGTH)))
    .filter((parts) => parts.length > 0)
    .slice(0, MOST_WORDS)
    .map((parts) => {
      const [start = ""] = parts;
      const pattern = new RegExp((/^\w/.test(start) ? String.raw`\b` : "") + parts.join(PUNCTUATION));
      // `includes` rejects most texts faster than `pattern` does.
      return (text) => text.includes(start) && pattern.test(text);
    });
}

/** The articles in which every typed word starts a word, best match first. */
export function searchArticles(articles: ShelvedArticle[], query: string): ShelvedArticle[] {
  let found = articles.map((article) => ({ article, score: 0 }));
  for (const matches of createMatchers(query)) {
    found = found.flatMap(({ article, score }) => {
      const weight = weights[textsOf(article).findIndex(matches)];
      return weight ? { article, score: score + weight } : [];
    });
  }
  return found.sort((a, b) => b.score - a.score).map(({ article }) => article);
}
