import type { Seated } from "@porchlight/domain/activity";
import { byArrival, type ChatLine, messageSchema } from "@porchlight/domain/message";
import { collection, onSnapshot, query, where } from "firebase/firestore";
import type { Client } from "./client";
import { fieldsOf, type Watcher } from "./documents";

/** Follows what one seat may read, oldest first. Unchanged messages keep their identity. */
export function watchMessages(
  client: Client,
  chat: Pick<Seated, "id" | "seat">,
  watcher: Watcher<ChatLine[]>,
): () => void {
  const messages = new Map<string, ChatLine>();
  return onSnapshot(
    query(
      collection(client.db, "chats", chat.id, "messages"),
      where("audience", "array-contains", chat.seat),
    ),
    (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === "removed") messages.delete(doc.id);
        else messages.set(doc.id, messageSchema.parse(fieldsOf(doc)));
      }
      watcher.next([...messages.values()].sort(byArrival));
    },
    watcher.error,
  );
}
