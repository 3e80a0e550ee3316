import { type Chat, otherSide, sides } from "@porchlight/domain/chat";
import type { DocumentReference } from "firebase-admin/firestore";
import type { Change } from "../store/change";
import { dropOffer } from "./requests";

function blockOf(change: Change, mailboxIds: string[]): DocumentReference<{ mailboxIds: string[] }> {
  return change.store.blocks.doc(mailboxIds.toSorted().join("_"));
}

export async function areKeptApart(change: Change, ...mailboxIds: [string, string]): Promise<boolean> {
  const [block] = await change.read(blockOf(change, mailboxIds));
  return block !== undefined;
}

/** Keeps a chat's two people apart for good, in both directions and across new accounts. */
export async function keepApart(change: Change, chat: Chat): Promise<void> {
  const { users, activity, roster } = change.store;
  const [seeker, helper, seekerDoing, helperDoing, ...entries] = await change.read(
    users.doc(chat.seekerId),
    users.doc(chat.helperId),
    activity.doc(chat.seekerId),
    activity.doc(chat.helperId),
    roster.doc(chat.seekerId),
    roster.doc(chat.helperId),
  );
  if (!seeker?.mailboxId || !helper?.mailboxId) return;
  const mailboxIds = [seeker.mailboxId, helper.mailboxId].toSorted();
  await change.read(blockOf(change, mailboxIds));
  change.put(blockOf(change, mailboxIds), { mailboxIds });

  // Drawing their tie-breaks again makes this collide with an offer that is being made to either.
  for (const entry of entries) {
    if (entry) entry.rank = Math.floor(entry.rank) + Math.random();
  }

  // One of them may have asked again already, and been offered to the other.
  const doing = { seeker: seekerDoing, helper: helperDoing };
  for (const side of sides) {
    const offered = doing[side];
    if (offered && offered.offer?.id === doing[otherSide(side)]?.request?.id)
      await dropOffer(change, offered);
  }
}
