import { afterEnding, afterExtendAnswer, otherSide } from "@porchlight/domain/chat";
import { commit } from "../commit";
import type { Handler } from "../handler";
import { flagWorry } from "../moderation/flags";
import { showCard } from "./cards";
import { loadOwnChat, saveChat } from "./lifecycle";

export const extendChat: Handler<"extendChat"> = (services, { uid }, { chatId, answer, extensions }) =>
  commit(services, async (change) => {
    const { chat, side } = await loadOwnChat(change, uid, chatId);
    if (extensions === chat.extensions)
      await saveChat(change, chat, afterExtendAnswer(chat, side, answer, change.now));
  });

export const endChat: Handler<"endChat"> = (services, { uid }, { chatId }) =>
  commit(services, async (change) => {
    const { chat } = await loadOwnChat(change, uid, chatId);
    await saveChat(change, chat, afterEnding(chat, change.now));
  });

export const worryAboutPeer: Handler<"worryAboutPeer"> = (services, { uid }, { chatId }) =>
  commit(services, async (change) => {
    const { chat, side } = await loadOwnChat(change, uid, chatId);
    await flagWorry(change, chat, otherSide(side));
    await showCard(change, chat, { level: "emergency", about: otherSide(side) });
  });
