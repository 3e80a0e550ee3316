import type { ScreenLists } from "@porchlight/domain/calls/chat";
import { SECOND_MS } from "@porchlight/domain/limits";
import { readableContactsOf } from "@porchlight/domain/message";
import { Refusal } from "@porchlight/domain/refusal";
import { type Keyword, keywordSchema } from "@porchlight/domain/safety/keyword";
import { createScreen, type Screen, type Verdict } from "@porchlight/domain/safety/screen";
import type { Firestore } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import { LRUCache } from "lru-cache";
import type { Handler } from "../handler";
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

const currentKeywords = brieflyCached(async (db): Promise<{ keywords: Keyword[]; screen: Screen }> => {
  const { docs } = await collectionsOf(db).keywords.get();
  const keywords = docs.flatMap((doc) => {
    const keyword = keywordSchema.safeParse(doc.data());
    if (!keyword.success)
      warn("Skipped a malformed keyword", {
        id: doc.id,
        fields: keyword.error.issues.map(({ path }) => path.join(".")),
      });
    return keyword.data ?? [];
  });
  return { keywords, screen: createScreen(keywords) };
});

const readableContacts = brieflyCached(async (db, campusId): Promise<string[]> => {
  const { resources } = collectionsOf(db);
  const lists = await Promise.all([campusId, null].map((id) => resources.where("campusId", "==", id).get()));
  return lists.flatMap(({ docs }) => docs.flatMap((doc) => readableContactsOf(doc.data())));
});

async function listsFor(db: Firestore, campusId: string): Promise<ScreenLists & { screen: Screen }> {
  const [terms, readable] = await Promise.all([
    currentKeywords(db, "keywords"),
    readableContacts(db, campusId),
  ]);
  return { ...terms, readable };
}

export async function screenText(db: Firestore, campusId: string, text: string): Promise<Verdict> {
  const { screen, readable } = await listsFor(db, campusId);
  return screen(text, readable);
}

/** Called as a chat starts, so it also warms this function and its caches for the first message. */
export const screenLists: Handler<"screenLists"> = async ({ db }, { uid }, { chatId }) => {
  const store = collectionsOf(db);
  const [seat, user] = await Promise.all([store.senders(chatId).doc(uid).get(), store.users.doc(uid).get()]);
  const sender = seat.data();
  if (!sender || user.data()?.status === "deleted") throw new Refusal("chat_over");
  const { keywords, readable } = await listsFor(db, sender.campusId);
  return { keywords, readable };
};

/** A check that cannot load its keywords is as good as down. */
export const probeCheck: Handler<"probeCheck"> = async ({ db }) => {
  await currentKeywords(db, "keywords");
};
