import type { SummaryView } from "@porchlight/domain/activity";
import type { User } from "@porchlight/domain/user";
import type { Change } from "../store/change";

/** Belongs in the write that ends the chat, which can happen only once. */
export function creditHelper(
  change: Change,
  helper: User,
  { id, topicId, endedAt, seconds }: SummaryView,
): void {
  helper.helpingSeconds += seconds;
  helper.chatsHelped += 1;
  change.put(change.store.history(helper.authId).doc(id), { topicId, endedAt, seconds });
  change.patch(change.store.tallies.doc(id), { helpingSeconds: seconds });
}
