import type { Side, SummaryView } from "@porchlight/domain/activity";
import { afterDeadlines, type Chat } from "@porchlight/domain/chat";
import { commit } from "../commit";
import type { Handler } from "../handler";
import { keepApart } from "../matching/blocks";
import type { Change } from "../store/change";
import { loadOwnChat, saveChat } from "./lifecycle";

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

/** A device shows the summary at zero, so a choice on it may come before a late timer has made one. */
async function chooseOnSummary(
  change: Change,
  uid: string,
  chatId: string,
  choice: Partial<SummaryView>,
): Promise<{ chat: Chat; side: Side }> {
  const { chat, side } = await loadOwnChat(change, uid, chatId);
  await saveChat(change, chat, afterDeadlines(chat, change.now));
  await noteOnSummary(change, uid, chatId, choice);
  return { chat, side };
}

export const rateChat: Handler<"rateChat"> = (services, { uid }, { chatId, rating }) =>
  commit(services, async (change) => {
    const { chat, side } = await chooseOnSummary(change, uid, chatId, { rating });
    chat[`${side}Rating`] = rating;
  });

export const blockPeer: Handler<"blockPeer"> = (services, { uid }, { chatId }) =>
  commit(services, async (change) => {
    const { chat } = await chooseOnSummary(change, uid, chatId, { blocked: true });
    await keepApart(change, chat);
  });

export const dismissSummary: Handler<"dismissSummary"> = (services, { uid }, { chatId }) =>
  commit(services, async (change) => {
    await chooseOnSummary(change, uid, chatId, {});
    const [activity] = await change.read(change.store.activity.doc(uid));
    if (activity?.summary?.id === chatId) activity.summary = null;
  });
