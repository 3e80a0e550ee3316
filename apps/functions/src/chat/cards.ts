import { randomUUID } from "node:crypto";
import { cardAudience, type Chat, isLive, type ShownCard, uidOn } from "@porchlight/domain/chat";
import { FieldValue } from "firebase-admin/firestore";
import type { Change } from "../store/change";

/** Shows a safety card in a live chat. After the end, it brings crisis contacts to its subject's summary. */
export async function showCard(
  change: Change,
  chat: Chat,
  { level, about }: Omit<ShownCard, "at">,
  id: string = randomUUID(),
): Promise<void> {
  const card = { level, about, at: change.now };
  const audience = cardAudience(chat, card);
  if (!isLive(chat, change.now)) {
    // If the timer is late, the summary has yet to be made from these.
    if (chat.seats[about].cards.length === 0) chat.seats[about].cards.push(card);
    const [activity] = await change.read(change.store.activity.doc(uidOn(chat, about)));
    if (activity?.summary?.id === chat.id) activity.summary.cardShown = true;
    return;
  }
  if (audience.length === 0) return;
  for (const side of audience) chat.seats[side].cards.push(card);
  const ref = change.store.messages(chat.id).doc(id);
  await change.read(ref);
  change.put(ref, {
    senderId: "system",
    kind: "safety",
    body: "",
    audience: audience.map((side) => chat.seats[side].id),
    delivery: "delivered",
    flagLevel: level,
    about: chat.seats[about].id,
    createdAt: FieldValue.serverTimestamp(),
  });
}
