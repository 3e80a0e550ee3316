import { articleSchema } from "@porchlight/domain/content";
import { type Library, restock, shelve, type ShelvedArticle } from "@porchlight/domain/content/library";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@porchlight/domain/limits";
import { documentIdSchema } from "@porchlight/domain/text";
import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";
import { FirebaseError } from "firebase/app";
import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  type Query,
  query,
  Timestamp,
  where,
} from "firebase/firestore/lite";
import { call } from "./call";
import type { Client } from "./client";
import { type ContentSource, wellFormed } from "./typedDocuments";

const FULL_READ_MS = 7 * DAY_MS;
const libraryKey = ["content", "articles"];

/** The rules deny a whole list that reaches past the server's time, so this stays just short of it. */
async function latestReadable(client: Client): Promise<number> {
  const margin = await call(client, "syncClock", {}).then(
    () => SECOND_MS,
    () => MINUTE_MS,
  );
  return client.clock.now() - margin;
}

async function readArticles(
  source: ContentSource,
  which: Query,
): Promise<Pick<Library, "articles" | "skippedIds">> {
  const { docs } = await getDocs(which);
  const articles = restock([], wellFormed(source, articleSchema, docs).map(shelve), []);
  const shown = new Set(articles.map(({ id }) => id));
  return { articles, skippedIds: docs.map(({ id }) => id).filter((id) => !shown.has(id)) };
}

/** Reads only what was published since last time, unless the server's count shows that more has changed. */
async function syncLibrary(
  source: ContentSource,
  cache: QueryClient,
  { forceFullRead = false } = {},
): Promise<Library> {
  const known = cache.getQueryData<Library>(libraryKey);
  // `readUpTo` is monotonic: an uncorrected slow clock would otherwise hide published articles.
  const readUpTo = Math.max(await latestReadable(source.client), known?.readUpTo ?? 0);
  const published = query(
    collection(source.client.contentDb, "articles"),
    where("publishedAt", "<=", Timestamp.fromMillis(readUpTo)),
  );
  if (known && !forceFullRead && readUpTo - known.readInFullAt < FULL_READ_MS) {
    const [news, total] = await Promise.all([
      readArticles(source, query(published, where("publishedAt", ">", Timestamp.fromMillis(known.readUpTo)))),
      getCount(published),
    ]);
    const articles = restock(known.articles, news.articles, news.skippedIds);
    const skippedIds = [...known.skippedIds, ...news.skippedIds];
    if (articles.length + skippedIds.length === total.data().count) {
      return { ...known, articles, skippedIds, readUpTo };
    }
  }
  return { ...(await readArticles(source, published)), readUpTo, readInFullAt: readUpTo };
}

export function libraryQuery(source: ContentSource): UseQueryOptions<Library> {
  return {
    queryKey: libraryKey,
    staleTime: 15 * MINUTE_MS,
    gcTime: Infinity,
    queryFn: ({ client: cache }) => syncLibrary(source, cache),
  };
}

/** Reads every article again. If that fails, the library stays as it was. */
export async function rereadLibrary(source: ContentSource, cache: QueryClient): Promise<void> {
  const library = await syncLibrary(source, cache, { forceFullRead: true });
  await cache.cancelQueries({ queryKey: libraryKey });
  cache.setQueryData(libraryKey, library);
}

async function readArticle(source: ContentSource, id: string): Promise<ShelvedArticle | null> {
  if (!documentIdSchema.safeParse(id).success) return null;
  try {
    const snapshot = await getDoc(doc(source.client.contentDb, "articles", id));
    return wellFormed(source, articleSchema, [snapshot]).map(shelve)[0] ?? null;
  } catch (error) {
    // The rules answer alike for an article that is missing and one that is not published yet.
    if (error instanceof FirebaseError && error.code === "permission-denied") return null;
    throw error;
  }
}

/** One article as it is now, or null. It corrects the library, so nobody goes on reading withdrawn text. */
export function articleQuery(source: ContentSource, id: string): UseQueryOptions<ShelvedArticle | null> {
  return {
    queryKey: ["article", id],
    gcTime: 0,
    queryFn: async ({ client: cache }) => {
      const article = await readArticle(source, id);
      cache.setQueryData<Library>(
        libraryKey,
        (library) =>
          library && { ...library, articles: restock(library.articles, article ? [article] : [], [id]) },
        { updatedAt: cache.getQueryState(libraryKey)?.dataUpdatedAt },
      );
      return article;
    },
  };
}
