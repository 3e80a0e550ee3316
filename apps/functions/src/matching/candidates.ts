import { type ChatRequest, requestKeys } from "@porchlight/domain/matching";
import { shuffle } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";
import { collectionsOf } from "../store/collections";
import { eachDocument } from "../store/pages";

const PAGE = 4;

/** The listed helpers who suit a request: fewest recent chats first, then at random. */
export async function* rankedHelperIds(db: Firestore, request: ChatRequest): AsyncGenerator<string> {
  const listed = collectionsOf(db)
    .roster.where("keys", "array-contains-any", requestKeys(request))
    .orderBy("rank")
    .select("rank");

  for (let chats = 0; ; chats++) {
    const { docs } = await listed.startAt(chats).limit(PAGE).get();
    const chatsOf = (doc: (typeof docs)[number]): number => Math.floor(doc.get("rank"));
    if (!docs[0] || docs.length < PAGE) {
      yield* shuffle(docs)
        .sort((a, b) => chatsOf(a) - chatsOf(b))
        .map((doc) => doc.id);
      return;
    }
    // Entering the tied helpers at a random point keeps simultaneous seekers from all trying the same one.
    chats = chatsOf(docs[0]);
    const pivot = chats + Math.random();
    for await (const doc of eachDocument(listed.startAt(pivot).endBefore(chats + 1), PAGE)) yield doc.id;
    for await (const doc of eachDocument(listed.startAt(chats).endBefore(pivot), PAGE)) yield doc.id;
  }
}
