import { type Chat, chatDueAt } from "@porchlight/domain/chat";
import { commit } from "../commit";
import type { Services } from "../services";
import { collectionsOf } from "../store/collections";
import { deliverHeld } from "./deliver";
import { settleChat } from "./lifecycle";
import { readMessages } from "./transcript";

/** This many of the longest messages still fit in one document. */
const PART = 150;

async function archive(services: Services, { id }: Chat): Promise<void> {
  const { db } = services;
  const store = collectionsOf(db);
  // Text whose trigger never came must not reach the archive unchecked.
  for (const held of (await store.held(id).select().get()).docs) await deliverHeld(services, id, held.id);

  for (let more = true; more;) {
    const messages = await readMessages(store.messages(id).limit(PART));
    if (!messages[0]) break;
    // Each part moves in one write, so an interrupted or repeated run loses and doubles nothing.
    const batch = db.batch().set(store.archive(id).doc(messages[0].id), { messages });
    for (const message of messages) batch.delete(store.messages(id).doc(message.id));
    await batch.commit();
    more = messages.length === PART;
  }
  await Promise.all((await store.marks(id).listDocuments()).map((mark) => mark.delete()));
  await commit(services, async (change) => {
    const [chat] = await change.read(store.chats.doc(id));
    if (!chat) return;
    chat.archived = true;
    chat.dueAt = chatDueAt(chat);
  });
}

function erase(services: Services, { id, seekerId, helperId }: Chat): Promise<void> {
  return commit(services, async (change) => {
    const { store } = change;
    const uids = [seekerId, helperId];
    const parts = await store.archive(id).listDocuments();
    const refs = [store.chats.doc(id), ...parts, ...uids.map((uid) => store.senders(id).doc(uid))];
    await change.read(...refs);
    for (const ref of refs) change.remove(ref);
    for (const activity of await change.read(...uids.map((uid) => store.activity.doc(uid)))) {
      if (activity?.summary?.id === id) activity.summary = null;
    }
  });
}

/** Does whatever the clock has made due for a chat: its time-outs, then its archiving, then its erasure. */
export async function ageChat(services: Services, id: string): Promise<void> {
  const chat = await commit(services, (change) => settleChat(change, id));
  if (!chat || chat.endedAt === null || Date.now() < chat.dueAt) return;
  if (chat.archived) return erase(services, chat);
  await archive(services, chat);
  if (Date.now() >= chatDueAt({ ...chat, archived: true })) await erase(services, chat);
}
