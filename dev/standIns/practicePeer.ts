import { setTimeout } from "node:timers/promises";
import { savePreferences, watchActivity } from "@porchlight/client/account";
import { watchMessages } from "@porchlight/client/messages";
import type { ChatView, Side } from "@porchlight/domain/activity";
import { limits, SECOND_MS } from "@porchlight/domain/limits";
import { unlessDeleted } from "@porchlight/domain/user";
import type { Services } from "@porchlight/functions/services";
import { collectionsOf } from "@porchlight/functions/store/collections";
import type { Addresses } from "../addresses";
import { askForChat, say } from "../chats";
import { signInStudent, type Student } from "../student";
import { practiceLines } from "./practiceLines";

/** Greets, then answers each message. Returns what stops it. */
function converse(peer: Student, chat: ChatView): () => void {
  const { greeting, replies } = practiceLines[chat.side];
  let heard = 0;
  say(peer, greeting).catch(console.error);
  return watchMessages(peer.client, chat, {
    next(messages) {
      const count = messages.filter(({ senderId }) => senderId === chat.peer.seat).length;
      if (count <= heard) return;
      heard = count;
      setTimeout(SECOND_MS, String(replies[(count - 1) % replies.length]))
        .then((reply) => say(peer, reply))
        .catch(console.error);
    },
    error: console.error,
  });
}

/** Accepts an offer, agrees to more time, and switches its light off once it is talking. */
function playAlong(peer: Student): void {
  let talking: { chatId: string; stop(): void } | null = null;
  const act = (...call: Parameters<Student["call"]>): void => void peer.call(...call).catch(console.error);

  watchActivity(peer.client, peer.uid, {
    next(activity) {
      const { offer, chat } = activity ?? {};
      if (offer) act("answerOffer", { requestId: offer.id, accept: true });
      if (chat?.extend?.outcome === "pending") {
        act("extendChat", { chatId: chat.id, answer: "agree", extensions: chat.extensions });
      }
      if (chat?.id === talking?.chatId) return;
      talking?.stop();
      talking = chat ? { chatId: chat.id, stop: converse(peer, chat) } : null;
      if (chat) act("setAvailability", { available: false });
    },
    error: console.error,
  });
  setInterval(() => peer.user.helperAvailable && act("renewLease", {}), limits.leaseMs / 2);
}

/** Returns what brings a campus's practice peer to a student, to take the given side of a chat. */
export function createPracticePeers(
  services: Services,
  addresses: Addresses,
): (uid: string, side: Side) => Promise<void> {
  const store = collectionsOf(services.db);
  const peers = new Map<string, Promise<Student>>();

  async function signUp(campusId: string): Promise<Student> {
    const [domain] = (await store.campuses.doc(campusId).get()).get("emailDomains");
    const topics = (await store.topics.limit(limits.topics).get()).docs.map(({ id }) => id);
    const peer = await signInStudent(addresses, `practice-peer@${domain}`, { avatarId: "moon", topics });
    // No student could pick this name, so nobody takes it for one.
    await store.users.doc(peer.uid).update({ username: "PracticePeer" });
    playAlong(peer);
    return peer;
  }

  function peerAt(campusId: string): Promise<Student> {
    const peer = peers.get(campusId) ?? signUp(campusId);
    peers.set(campusId, peer);
    peer.catch(() => peers.delete(campusId));
    return peer;
  }

  return async (uid, side) => {
    const student = unlessDeleted((await store.users.doc(uid).get()).data());
    if (!student) throw new Error("Finish setting up your profile first.");
    const peer = await peerAt(student.campusId);
    const { chat, request } = peer.activity;
    if (chat) await peer.call("endChat", { chatId: chat.id });
    if (request) await peer.call("cancelRequest", { requestId: request.id });

    // It meets the student's preferences, whatever they are.
    await savePreferences(peer.client, peer.uid, { gender: student.gender, languages: student.languages });
    await peer.call("setAvailability", { available: side === "helper" });
    if (side === "seeker") {
      await askForChat(peer, {
        topicId: student.topics[0],
        note: "This is the practice peer, asking to talk.",
      });
    }
  };
}
