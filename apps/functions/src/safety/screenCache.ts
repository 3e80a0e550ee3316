import { randomUUID } from "node:crypto";
import { HOUR_MS, SECOND_MS } from "@porchlight/domain/limits";
import { readableContactsOf } from "@porchlight/domain/message";
import { type Keyword, keywordSchema } from "@porchlight/domain/safety/keyword";
import { createScreen, type Screen } from "@porchlight/domain/safety/screen";
import type { Firestore } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import { LRUCache } from "lru-cache";
import type { Services } from "../services";
import { collectionsOf } from "../store/collections";

/** With a trigger's delay of up to 10 seconds, an editor's change takes effect within a minute. */
export const SCREEN_CACHE_TTL_MS = 50 * SECOND_MS;
/** Bounds staleness after a change that fires no trigger, such as a database import. */
const MAX_KEYWORD_AGE_MS = HOUR_MS;

type KeywordList = { keywords: Keyword[]; screen: Screen; revision: string | undefined; loadedAt: number };

function cacheLoader<Value extends object>(
  load: (db: Firestore, key: string, stale: Value | undefined) => Promise<Value>,
): (db: Firestore, key?: string) => Promise<Value> {
  const cache = new LRUCache<string, Value, Firestore>({
    max: 2000,
    ttl: SCREEN_CACHE_TTL_MS,
    allowStaleOnFetchRejection: true,
    fetchMethod: (key, stale, { context }) => load(context, key, stale),
  });
  return (db, key = "") => cache.forceFetch(key, { context: db });
}

async function readKeywords(db: Firestore): Promise<Keyword[]> {
  const { docs } = await collectionsOf(db).keywords.get();
  return docs.flatMap((doc) => {
    const keyword = keywordSchema.safeParse(doc.data());
    if (!keyword.success)
      warn("Skipped a malformed keyword", {
        id: doc.id,
        fields: keyword.error.issues.map(({ path }) => path.join(".")),
      });
    return keyword.data ?? [];
  });
}

/** A refresh reads one revision document, and the whole list only if that has changed. */
export const getKeywordList = cacheLoader<KeywordList>(async (db, _key, stale) => {
  // Read before the list, so that a concurrent edit leaves the cached revision outdated.
  const revision = (await collectionsOf(db).revisions.doc("keywords").get()).data()?.id;
  if (stale && stale.revision === revision && performance.now() - stale.loadedAt < MAX_KEYWORD_AGE_MS)
    return stale;
  const keywords = await readKeywords(db);
  return { keywords, screen: createScreen(keywords), revision, loadedAt: performance.now() };
});

/** Makes every instance reload the keywords at its next refresh. */
export async function updateKeywordRevision({ db }: Services): Promise<void> {
  await collectionsOf(db).revisions.doc("keywords").set({ id: randomUUID() });
}

async function readContacts(db: Firestore, campusId: string | null): Promise<string[]> {
  const { docs } = await collectionsOf(db).resources.where("campusId", "==", campusId).get();
  return docs.flatMap((doc) => readableContactsOf(doc.data()));
}

const getCampusContacts = cacheLoader(readContacts);
const getSharedContacts = cacheLoader((db) => readContacts(db, null));

export async function getReadableContacts(db: Firestore, campusId: string): Promise<string[]> {
  return (await Promise.all([getCampusContacts(db, campusId), getSharedContacts(db)])).flat();
}
