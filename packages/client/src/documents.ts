import { type DocumentReference, type DocumentSnapshot, onSnapshot } from "firebase/firestore";
import type { z } from "zod";

export type Watcher<Value> = { next: (value: Value) => void; error: (error: Error) => void };

export function fieldsOf(snapshot: DocumentSnapshot): Record<string, unknown> {
  return { ...snapshot.data({ serverTimestamps: "estimate" }), id: snapshot.id };
}

/** Follows one document. Null means that the server says it does not exist. */
export function watchDocument<Value>(
  ref: DocumentReference,
  schema: z.ZodType<Value>,
  watcher: Watcher<Value | null>,
): () => void {
  return onSnapshot(
    ref,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.exists()) {
        // Offline, a document that was never loaded looks missing.
        if (!snapshot.metadata.fromCache) watcher.next(null);
        return;
      }
      const parsed = schema.safeParse(fieldsOf(snapshot));
      if (parsed.success) watcher.next(parsed.data);
      else watcher.error(parsed.error);
    },
    watcher.error,
  );
}
