import type { Seated } from "@porchlight/domain/activity";
import { limits, SECOND_MS } from "@porchlight/domain/limits";
import type { Sender } from "@porchlight/domain/message";
import { doc, runTransaction, serverTimestamp, type Transaction } from "firebase/firestore";
import type { Client } from "../client";

/** The rules want a budget that is not behind the server's time when the write gets there. */
const TRAVEL_MS = 5 * SECOND_MS;

type Text = { id: string; body: string };

/** A plain write would wait out a dead connection, and then land when it is no longer true. */
function writeNow({ db }: Client, write: (transaction: Transaction) => unknown): Promise<void> {
  return runTransaction(db, async (transaction) => void (await write(transaction)), { maxAttempts: 1 });
}

/** Leaves a message for the check to find. Only its sender can read it. */
export function holdMessage(client: Client, uid: string, chat: Seated, { id, body }: Text): Promise<void> {
  const senderRef = doc(client.db, "chats", chat.id, "senders", uid);
  const heldRef = doc(client.db, "chats", chat.id, "held", id);
  return writeNow(client, async (transaction) => {
    const { budgetAt, spentOn } = (await transaction.get(senderRef)).data() as Sender;
    // An earlier try got through, and only its answer was lost.
    if (spentOn === id) return;
    const spent = budgetAt + limits.messageIntervalMs;
    transaction.update(senderRef, {
      budgetAt: Math.ceil(Math.max(spent, client.clock.now() + TRAVEL_MS)),
      spentOn: id,
    });
    transaction.set(heldRef, { ownerId: uid, body, createdAt: serverTimestamp() });
  });
}

/** Passes a held message on unchecked, which the rules allow only while the peer says that the check is down. */
export function releaseMessage(client: Client, chat: Seated, { id, body }: Text): Promise<void> {
  return writeNow(client, (transaction) =>
    transaction.set(doc(client.db, "chats", chat.id, "messages", id), {
      senderId: chat.seat,
      kind: "text",
      body,
      audience: [chat.seat, chat.peer.seat],
      delivery: "unchecked",
      flagLevel: "none",
      createdAt: serverTimestamp(),
    }),
  );
}

export function markCheckDown(client: Client, chat: Seated): Promise<void> {
  return writeNow(client, (transaction) =>
    transaction.set(
      doc(client.db, "chats", chat.id, "marks", chat.seat),
      { checkDownAt: serverTimestamp() },
      { merge: true },
    ),
  );
}
