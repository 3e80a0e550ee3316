import type { Topic } from "../content";
import type { ShelvedArticle } from "./library";
import { nameKey, wordsOf } from "./spelling";

/** Finds the id of the topic that an editor named by its id or its label. */
export function topicFinder(topics: Topic[]): (name: string) => string | undefined {
  const ids = new Map([
    ...topics.map(({ id, label }) => [nameKey(label), id] as const),
    ...topics.map(({ id }) => [nameKey(id), id] as const),
  ]);
  return (name) => ids.get(nameKey(name));
}

/** Turns each article's topics into ids that exist. One with none takes those that its category names. */
export function withKnownTopics(articles: ShelvedArticle[], topics: Topic[]): ShelvedArticle[] {
  const idOf = topicFinder(topics);
  function namedBy(category: string): string[] {
    const exact = idOf(category);
    if (exact) return [exact];
    return topics.filter(({ label }) => wordsOf(label).includes(nameKey(category))).map(({ id }) => id);
  }
  return articles.map((article) => {
    const listed = [...new Set(article.topics.flatMap((name) => idOf(name) ?? []))];
    const known = listed.length > 0 ? listed : namedBy(article.category);
    return known.join("/") === article.topics.join("/") ? article : { ...article, topics: known };
  });
}

function bestFirst(
  articles: ShelvedArticle[],
  scoreOf: (article: ShelvedArticle) => number,
): ShelvedArticle[] {
  return articles
    .map((article) => ({ article, score: scoreOf(article) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ article }) => article);
}

/** 1 for an article's main topic, less for each later one, and 0 for one that it lacks. */
function weightOf(topicId: string, { topics }: ShelvedArticle): number {
  return topics.includes(topicId) ? 1 / (topics.indexOf(topicId) + 1) : 0;
}

/** Takes the student's topics in turn, so that one with many articles does not crowd out the rest. */
export function articlesFor(articles: ShelvedArticle[], topicIds: string[], count: number): ShelvedArticle[] {
  const shelves = topicIds.map((id) => bestFirst(articles, (article) => weightOf(id, article)));
  const rounds = Array.from({ length: count }, (_, round) => shelves.flatMap((shelf) => shelf[round] ?? []));
  return [...new Set(rounds.flat())].slice(0, count);
}

export function relatedArticles(
  articles: ShelvedArticle[],
  to: ShelvedArticle,
  count: number,
): ShelvedArticle[] {
  const closeness = (article: ShelvedArticle): number =>
    to.topics.reduce(
      (sum, id) => sum + weightOf(id, to) * weightOf(id, article),
      article.category === to.category ? 0.75 : 0,
    );
  return bestFirst(
    articles.filter(({ id }) => id !== to.id),
    closeness,
  ).slice(0, count);
}
