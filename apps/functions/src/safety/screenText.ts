import { Refusal } from "@porchlight/domain/refusal";
import type { Verdict } from "@porchlight/domain/safety/screen";
import type { Firestore } from "firebase-admin/firestore";
import type { Handler } from "../handler";
import { collectionsOf } from "../store/collections";
import { getKeywordList, getReadableContacts } from "./screenCache";

export async function screenText(db: Firestore, campusId: string, text: string): Promise<Verdict> {
  const { screen } = await getKeywordList(db);
  const verdict = screen(text);
  // Readable contacts only exempt text from masking, so text with nothing masked does not need them.
  return verdict.body === text ? verdict : screen(text, await getReadableContacts(db, campusId));
}

/** Called as a chat starts, so it also warms this function and its caches for the first message. */
export const screenLists: Handler<"screenLists"> = async ({ db }, { uid }, { chatId }) => {
  const store = collectionsOf(db);
  const [seat, user] = await Promise.all([store.senders(chatId).doc(uid).get(), store.users.doc(uid).get()]);
  const sender = seat.data();
  if (!sender || user.data()?.status === "deleted") throw new Refusal("chat_over");
  const [{ keywords }, readable] = await Promise.all([
    getKeywordList(db),
    getReadableContacts(db, sender.campusId),
  ]);
  return { keywords, readable };
};

/** A check that cannot load its keywords is as good as down. */
export const probeCheck: Handler<"probeCheck"> = async ({ db }) => {
  await getKeywordList(db);
};
