import { fitArticles, type Library } from "@porchlight/domain/content/library";
import { limits } from "@porchlight/domain/limits";
import { bytesOf } from "@porchlight/domain/text";
import type { DehydrateOptions } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

const storedNames: unknown[] = ["topics", "prompts", "articles", "resources"];

/** Only what editors publish is ever written to the device. */
export const onlyContent: DehydrateOptions = {
  // By data and not by status, or a failed refresh would drop what had loaded before it.
  shouldDehydrateQuery: ({ queryKey: [area, name], state }) =>
    area === "content" && storedNames.includes(name) && state.data !== undefined,
  shouldDehydrateMutation: () => false,
};

/** The cache as JSON of at most `limits.contentCacheBytes`. Articles get the room that the rest leaves. */
export function serializeContent(cache: PersistedClient, savedIds: string[]): string {
  type Stored = PersistedClient["clientState"]["queries"][number];
  const kept: Stored[] = [];
  const jsonWith = (...more: Stored[]): string =>
    JSON.stringify({ ...cache, clientState: { mutations: [], queries: [...kept, ...more] } });
  const roomAfter = (query: Stored): number => limits.contentCacheBytes - bytesOf(jsonWith(query));
  // The next launch starts from the data, not from this one's failure to refresh it.
  const holding = (query: Stored, data: unknown): Stored => ({
    ...query,
    state: {
      ...query.state,
      data,
      status: "success",
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  });

  const { queries } = cache.clientState;
  const shelf = queries.find(({ queryKey }) => queryKey[1] === "articles");
  for (const query of queries.filter((each) => each !== shelf)) {
    const stored = holding(query, query.state.data);
    if (roomAfter(stored) >= 0) kept.push(stored);
  }
  if (shelf) {
    const library = shelf.state.data as Library;
    const room = roomAfter(holding(shelf, { ...library, articles: [] }));
    if (room >= 0)
      kept.push(holding(shelf, { ...library, articles: fitArticles(library.articles, savedIds, room) }));
  }
  return jsonWith();
}
