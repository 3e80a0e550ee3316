import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

/** Walks an ordered query, reading the next page only when the caller gets that far. */
export async function* eachDocument<Document>(
  query: Query<Document>,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot<Document>> {
  let page = query.limit(pageSize);
  for (;;) {
    const { docs } = await page.get();
    yield* docs;
    if (docs.length < pageSize) return;
    page = page.startAfter(docs.at(-1));
  }
}
