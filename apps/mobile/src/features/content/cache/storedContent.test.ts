import { limits } from "@porchlight/domain/limits";
import { dehydrate, hydrate, MutationObserver, onlineManager, QueryClient } from "@tanstack/react-query";
import { expect, onTestFinished, test } from "vitest";
import { shelved } from "../../../../../../test/support/articles";
import { onlyContent, serializeContent } from "./storedContent";

const articlesKey = ["content", "articles"];
const resourcesKey = ["content", "resources", "north"];

function store(cache, savedIds = []) {
  return serializeContent({ buster: "", timestamp: 1, clientState: dehydrate(cache, onlyContent) }, savedIds);
}

function relaunch(json) {
  const cache = new QueryClient();
  hydrate(cache, JSON.parse(json).clientState);
  return cache;
}

test("only content is stored", () => {
  const cache = new QueryClient();
  cache.setQueryData(resourcesKey, ["public"]);
  for (const key of [
    ["moderation", "resources"],
    ["chat"],
    ["session", "campus"],
    ["article", "a"],
    ["content", "drafts"],
  ]) {
    cache.setQueryData(key, "private");
  }
  onlineManager.setOnline(false);
  onTestFinished(() => onlineManager.setOnline(true));
  void new MutationObserver(cache, { mutationFn: async () => {} }).mutate("private");

  expect(store(cache)).toContain("public");
  expect(store(cache)).not.toContain("private");
});

test("what had loaded outlives a failed refresh", async () => {
  const cache = new QueryClient();
  cache.setQueryData(resourcesKey, ["clinic"]);
  await cache.prefetchQuery({ queryKey: resourcesKey, queryFn: () => Promise.reject(new Error("Down")) });
  expect(cache.getQueryState(resourcesKey).status).toBe("error");
  expect(relaunch(store(cache)).getQueryState(resourcesKey)).toMatchObject({
    status: "success",
    data: ["clinic"],
  });
});

test.each([
  ["300 articles of 700 words", 300, "words ".repeat(700), { listed: 300, bodies: 300 }],
  ["100 of the longest", 100, '眠"'.repeat(limits.articleBodyBytes / 4), { listed: 100, bodies: 14 }],
  ["20,000 articles", 20_000, "words ".repeat(20), { listed: 10_000, bodies: 0 }],
])("%s fit Android's limit for one item, beside the resources", (_name, count, bodyMarkdown, least) => {
  const model = shelved("", { bodyMarkdown, summary: "A line about it. ".repeat(2) });
  const cache = new QueryClient();
  cache.setQueryData(articlesKey, {
    articles: Array.from({ length: count }, (_, id) => ({ ...model, id: `${id}` })),
  });
  cache.setQueryData(resourcesKey, ["clinic"]);
  const oldest = `${count - 1}`;
  const json = store(cache, [oldest]);

  expect(Buffer.byteLength(json)).toBeLessThanOrEqual(limits.contentCacheBytes);
  expect(limits.contentCacheBytes).toBeLessThan(2_000_000);
  expect(relaunch(json).getQueryData(resourcesKey)).toEqual(["clinic"]);
  const { articles } = relaunch(json).getQueryData(articlesKey);
  expect(articles.at(-1).id).toBe(oldest);
  expect(articles.length).toBeGreaterThanOrEqual(least.listed);
  expect(articles.filter((article) => article.bodyMarkdown).length).toBeGreaterThanOrEqual(least.bodies);
});
