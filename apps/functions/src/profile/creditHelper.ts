import type { SummaryView } from "@porchlight/domain/activity";
import type { HistoryEntry, User } from "@porchlight/domain/user";
import type { Change } from "../store/change";

/** The entry must not exist yet, so a write that counted a chat twice would fail as a whole. */
export function addToHistory(change: Change, helper: User, chatId: string, entry: HistoryEntry): void {
  helper.helpingSeconds += entry.seconds;
  helper.chatsHelped += 1;
  change.put(change.store.history(helper.authId).doc(chatId), entry);
}

/** Belongs in the write that ends the chat, which can happen only once. */
export function creditHelper(
  change: Change,
  helper: User,
  { id, topicId, endedAt, seconds }: SummaryView,
): void {
  addToHistory(change, helper, id, { topicId, endedAt, seconds });
  change.patch(change.store.tallies.doc(id), { helpingSeconds: seconds });
}
