import { fileURLToPath } from "node:url";
import { expect, it } from "vitest";
import { readContentPack } from "./contentPack";

const pack = readContentPack(fileURLToPath(new URL("../../content", import.meta.url)));
const topicIds = pack.topics.map(({ id }) => id);

it.each([null, ...topicIds])("has several prompts of each kind for the topic %s", (topicId) => {
  for (const kind of ["facilitator", "suggested_reply"]) {
    const prompts = pack.prompts.filter((prompt) => prompt.topicId === topicId && prompt.kind === kind);
    expect(prompts.length).toBeGreaterThanOrEqual(3);
  }
});

it("has articles on every topic and on no other", () => {
  expect(new Set(pack.articles.flatMap(({ topics }) => topics))).toEqual(new Set(topicIds));
});

it.each(pack.articles)("keeps $id between 400 and 700 words", ({ bodyMarkdown }) => {
  const words = bodyMarkdown.split(/\s+/).filter((word) => /\w/.test(word));
  expect(words.length).toBeGreaterThanOrEqual(400);
  expect(words.length).toBeLessThanOrEqual(700);
});
