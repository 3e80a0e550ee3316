import { afterEnding } from "@porchlight/domain/chat";
import { saveChat } from "../chat/lifecycle";
import { dropOffer, dropRequest } from "../matching/requests";
import type { Change } from "../store/change";
import type { Student } from "./student";

/** Switches a student's light off and closes their request, offer and chat. A peer sees an ordinary ending. */
export async function withdraw(change: Change, { user, activity }: Student): Promise<void> {
  const { store } = change;
  user.helperAvailable = false;
  await dropRequest(change, activity);
  await dropOffer(change, activity);
  if (activity.chat) {
    const [chat] = await change.read(store.chats.doc(activity.chat.id));
    if (chat) await saveChat(change, chat, afterEnding(chat, change.now));
  }
}
