import type { Screened } from "@porchlight/domain/calls/contract";
import { limits } from "@porchlight/domain/limits";
import { type Sender, spendBudget } from "@porchlight/domain/message";
import type { RefusalReason } from "@porchlight/domain/refusal";
import { lengthOf, tidyText } from "@porchlight/domain/text";
import { FieldValue, type Timestamp } from "firebase-admin/firestore";
import { commit } from "../commit";
import type { Handler } from "../handler";
import { flagMessage } from "../moderation/flags";
import { screenText } from "../safety/screenText";
import type { Services } from "../services";
import type { Change } from "../store/change";
import type { StoredMessage } from "../store/collections";
import { showCard } from "./cards";
import { loadOwnChat } from "./lifecycle";

/** `heldAt` marks a held message, which the rules have already measured and charged for. */
type Outgoing = { uid: string; chatId: string; id: string; text: string; heldAt?: Timestamp };

function admit(sender: Sender, { id, text, heldAt }: Outgoing, now: number): RefusalReason | null {
  if (now >= sender.openUntil) return "chat_over";
  if (lengthOf(text) > limits.messageLength) return "message_too_long";
  if (heldAt) return null;
  const budgetAt = spendBudget(sender.budgetAt, now);
  if (budgetAt === null) return "message_rate";
  Object.assign(sender, { budgetAt, spentOn: id });
  return null;
}

function answerFor({ delivery, flagLevel }: StoredMessage): Screened {
  return {
    refusal: delivery === "withheld" ? "message_toxic" : null,
    crisis: flagLevel === "toxic" ? "none" : flagLevel,
  };
}

/**
 * Screens one message and writes it with its cards and flags. An ordinary one costs a single round trip:
 * every ending, a suspension included, closes the sender's document, which fails a stale guess at it.
 */
async function deliver(change: Change, outgoing: Outgoing): Promise<Screened> {
  const { uid, chatId, id } = outgoing;
  const { store, services, now } = change;
  const [sender, stored] = await change.guess(store.senders(chatId).doc(uid), store.messages(chatId).doc(id));
  if (!sender) return { refusal: "chat_over", crisis: "none" };
  if (stored && stored.senderId !== sender.seat) return { refusal: "invalid", crisis: "none" };
  if (stored && stored.delivery !== "unchecked") return answerFor(stored);

  // Text released in an outage has reached the peer, so that text is what gets checked, however late.
  const verdict = await screenText(services.db, sender.campusId, stored?.body ?? outgoing.text);
  const { crisis, withheld, body } = verdict;
  const refusal = stored ? null : admit(sender, outgoing, now);
  const message: StoredMessage = {
    senderId: sender.seat,
    kind: "text",
    body,
    audience: withheld ? [sender.seat] : [sender.seat, sender.peerSeat],
    delivery: withheld ? "withheld" : "delivered",
    flagLevel: crisis === "none" && withheld ? "toxic" : crisis,
    createdAt: stored?.createdAt ?? outgoing.heldAt ?? FieldValue.serverTimestamp(),
  };
  if (!refusal) change.put(store.messages(chatId).doc(id), message);

  if (message.flagLevel !== "none") {
    const { chat, side } = await loadOwnChat(change, uid, chatId);
    await flagMessage(change, chat, { id, side, verdict, delivery: refusal ? "not_sent" : message.delivery });
    if (crisis !== "none") await showCard(change, chat, { level: crisis, about: side });
  }
  return refusal ? { refusal, crisis } : answerFor(message);
}

export const sendMessage: Handler<"sendMessage"> = (services, { uid }, input) =>
  commit(services, (change) => deliver(change, { ...input, uid }));

export function deliverHeld(services: Services, chatId: string, id: string): Promise<void> {
  return commit(services, async (change) => {
    const ref = change.store.held(chatId).doc(id);
    const [held] = await change.read(ref);
    if (!held) return;
    change.remove(ref);
    await deliver(change, {
      uid: held.ownerId,
      chatId,
      id,
      text: tidyText(held.body),
      heldAt: held.createdAt,
    });
  });
}
