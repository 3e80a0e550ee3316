import type { Article } from "@porchlight/domain/content";
import { shelve } from "@porchlight/domain/content/library";

/** An article as a device keeps it. */
export function shelved(id: string, changes: Partial<Article> = {}) {
  return shelve({
    id,
    title: "Untitled",
    category: "General",
    summary: null,
    topics: [],
    bodyMarkdown: "Text.",
    publishedAt: 0,
    ...changes,
  });
}

export function idsOf(items: { id: string }[]) {
  return items.map(({ id }) => id);
}

/** An article as an editor types it, with only the fields that it must have. */
export function typedArticle(changes: Record<string, unknown> = {}) {
  return {
    title: "Untitled",
    category: "Sleep",
    bodyMarkdown: "Text.",
    publishedAt: new Date("2026-01-05T12:00:00Z"),
    ...changes,
  };
}
