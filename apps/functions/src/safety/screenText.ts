import { SECOND_MS } from "@porchlight/domain/limits";
import { keywordSchema } from "@porchlight/domain/safety/keyword";
import { createScreen, type Screen, type Verdict } from "@porchlight/domain/safety/screen";
import { isString } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import { LRUCache } from "lru-cache";
import { collectionsOf } from "../store/collections";

/** Holds what `load` gives for under a minute, so that an editor's change takes effect within one. */
function brieflyCached<Value extends object>(
  load: (db: Firestore, key: string) => Promise<Value>,
): (db: Firestore, key: string) => Promise<Value> {
  const cache = new LRUCache<string, Value, Firestore>({
    max: 2000,
    ttl: 50 * SECOND_MS,
    allowStaleOnFetchRejection: true,
    fetchMethod: (key, _stale, { context }) => load(context, key),
  });
  return (db, key) => cache.forceFetch(key, { context: db });
}

const currentScreen = brieflyCached(async (db): Promise<Screen> => {
  const { docs } = await collectionsOf(db).keywords.get();
  return createScreen(
    docs.flatMap((doc) => {
      const keyword = keywordSchema.safeParse(doc.data());
      if (!keyword.success)
        warn("Skipped a malformed keyword", {
          id: doc.id,
          fields: keyword.error.issues.map(({ path }) => path.join(".")),
        });
      return keyword.data ?? [];
    }),
  );
});

/** The numbers and addresses of a campus's Resources, which a helper must be able to pass on. */
const readableContacts = brieflyCached(async (db, campusId): Promise<string[]> => {
  const contacts = collectionsOf(db).resources.select("phone", "text", "url");
  const lists = await Promise.all([campusId, null].map((id) => contacts.where("campusId", "==", id).get()));
  return lists.flatMap(({ docs }) => docs.flatMap((doc) => Object.values(doc.data()).filter(isString)));
});

export async function screenText(db: Firestore, campusId: string, text: string): Promise<Verdict> {
  const [screen, readable] = await Promise.all([
    currentScreen(db, "keywords"),
    readableContacts(db, campusId),
  ]);
  return screen(text, readable);
}
