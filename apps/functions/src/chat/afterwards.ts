import type { SummaryView } from "@porchlight/domain/activity";
import { commit } from "../commit";
import type { Handler } from "../handler";
import { keepApart } from "../matching/blocks";
import type { Change } from "../store/change";
import { loadOwnChat } from "./lifecycle";

/** Notes a student's own choice on their summary, if they still have it. The peer's is never touched. */
export async function noteOnSummary(
  change: Change,
  uid: string,
  chatId: string,
  choice: Partial<SummaryView>,
): Promise<void> {
  const [activity] = await change.read(change.store.activity.doc(uid));
  if (activity?.summary?.id === chatId) Object.assign(activity.summary, choice);
}

export const rateChat: Handler<"rateChat"> = (services, { uid }, { chatId, rating }) =>
  commit(services, async (change) => {
    const [{ chat, side }] = await Promise.all([
      loadOwnChat(change, uid, chatId),
      noteOnSummary(change, uid, chatId, { rating }),
    ]);
    chat[`${side}Rating`] = rating;
  });

export const blockPeer: Handler<"blockPeer"> = (services, { uid }, { chatId }) =>
  commit(services, async (change) => {
    const { chat } = await loadOwnChat(change, uid, chatId);
    await keepApart(change, chat);
    await noteOnSummary(change, uid, chatId, { blocked: true });
  });

export const dismissSummary: Handler<"dismissSummary"> = (services, { uid }, { chatId }) =>
  commit(services, async (change) => {
    const [activity] = await change.read(change.store.activity.doc(uid));
    if (activity?.summary?.id === chatId) activity.summary = null;
  });
