import { type ChatRequest, requestKeys } from "@porchlight/domain/matching";
import type { Firestore } from "firebase-admin/firestore";
import { collectionsOf } from "../store/collections";
import { eachDocument } from "../store/pages";

const PAGE_SIZE = 4;

/**
 * Yields the listed helpers who suit `request` and have at least `chatCount` recent chats: fewest chats
 * first, then at random. The first query usually finds the first of them.
 */
export async function* findRankedHelperIds(
  db: Firestore,
  request: ChatRequest,
  chatCount = 0,
): AsyncGenerator<string> {
  const ranked = collectionsOf(db)
    .roster.where("keys", "array-contains-any", requestKeys(request))
    .orderBy("rank")
    .select("rank");

  // A random pivot keeps concurrent requests from all claiming the same helper.
  const pivot = chatCount + Math.random();
  for await (const entry of eachDocument(ranked.startAt(pivot).endBefore(chatCount + 1), PAGE_SIZE)) {
    yield entry.id;
  }
  // The wrap-around has no upper bound, so it also finds the next `chatCount` that any helper has.
  for await (const entry of eachDocument(ranked.startAt(chatCount), PAGE_SIZE)) {
    const rank: number = entry.get("rank");
    if (rank < pivot) yield entry.id;
    if (rank >= chatCount + 1) return yield* findRankedHelperIds(db, request, Math.floor(rank));
  }
}
