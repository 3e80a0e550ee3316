import type { Screened } from "@porchlight/domain/calls/contract";
import { limits } from "@porchlight/domain/limits";
import { cardIdOf, isTooLong, type Sender, spendBudget } from "@porchlight/domain/message";
import type { RefusalReason } from "@porchlight/domain/refusal";
import { tidyText } from "@porchlight/domain/text";
import { FieldValue, type Timestamp } from "firebase-admin/firestore";
import { commit } from "../commit";
import type { Handler } from "../handler";
import { flagMessage } from "../moderation/flags";
import { screenText } from "../safety/screenText";
import type { Services } from "../services";
import type { Change } from "../store/change";
import type { StoredMessage } from "../store/collections";
import { showCard } from "./cards";
import { loadChatOf, loadOwnChat } from "./lifecycle";

/** `heldAt` marks a held message, which the rules have already measured and charged for. */
type Outgoing = { uid: string; chatId: string; id: string; text: string; heldAt?: Timestamp };

function admit(sender: Sender, { id, text, heldAt }: Outgoing, now: number): RefusalReason | null {
  if (now >= sender.openUntil) return "chat_over";
  if (isTooLong(text)) return "message_too_long";
  if (heldAt) return null;
  const budgetAt = spendBudget(sender.budgetAt, now);
  if (budgetAt === null) return "message_rate";
  Object.assign(sender, { budgetAt, spentOn: id });
  return null;
}

/** Each level has an allowance of its own, so that a flood of abuse cannot use up an emergency's. */
function mayFlagUnsent(sender: Sender, id: string, level: StoredMessage["flagLevel"]): boolean {
  const flagged = sender.unsent?.[level] ?? [];
  if (flagged.includes(id) || flagged.length >= limits.unsentFlagsPerLevel) return false;
  sender.unsent = { ...sender.unsent, [level]: [...flagged, id] };
  return true;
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
  // A release or a timed-out call may have stored this after the sender's next message was held.
  if (stored && outgoing.heldAt && outgoing.heldAt < stored.createdAt) stored.createdAt = outgoing.heldAt;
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
    // What was written in an outage is flagged even if its sender has deleted their account since.
    const { chat, side } = await (outgoing.heldAt ? loadChatOf : loadOwnChat)(change, uid, chatId);
    if (!refusal || mayFlagUnsent(sender, id, message.flagLevel))
      await flagMessage(change, chat, {
        id,
        side,
        verdict,
        delivery: refusal ? "not_sent" : message.delivery,
      });
    if (crisis !== "none") await showCard(change, chat, { level: crisis, about: side }, cardIdOf(id));
  }
  return refusal ? { refusal, crisis } : answerFor(message);
}

/** Takes a held message out, if it is still there. A caller may take only their own. */
async function takeHeld(
  change: Change,
  chatId: string,
  id: string,
  caller?: string,
): Promise<Outgoing | null> {
  const ref = change.store.held(chatId).doc(id);
  const [held] = await change.read(ref);
  if (!held || (caller && held.ownerId !== caller)) return null;
  change.remove(ref);
  return { uid: held.ownerId, chatId, id, text: tidyText(held.body), heldAt: held.createdAt };
}

export const sendMessage: Handler<"sendMessage"> = (services, { uid }, { held, ...input }) =>
  commit(services, async (change) => {
    const waiting = held ? await takeHeld(change, input.chatId, input.id, uid) : null;
    return deliver(change, waiting ?? { ...input, uid });
  });

export function deliverHeld(services: Services, chatId: string, id: string): Promise<void> {
  return commit(services, async (change) => {
    const waiting = await takeHeld(change, chatId, id);
    if (waiting) await deliver(change, waiting);
  });
}
