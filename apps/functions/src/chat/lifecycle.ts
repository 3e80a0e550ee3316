import { randomUUID } from "node:crypto";
import type { Side } from "@porchlight/domain/activity";
import {
  afterDeadlines,
  type Chat,
  chatDueAt,
  chatViewFor,
  otherSide,
  sides,
  summaryFor,
  uidOn,
} from "@porchlight/domain/chat";
import { limits } from "@porchlight/domain/limits";
import type { ChatRequest } from "@porchlight/domain/matching";
import { Refusal } from "@porchlight/domain/refusal";
import { mapValues } from "es-toolkit";
import { findStudent, type Student } from "../account/student";
import { setDeadline } from "../deadlines/setDeadline";
import { creditHelper } from "../profile/creditHelper";
import type { Change } from "../store/change";

export function startChat(
  change: Change,
  { id, campusId, topicId, note, hasCase }: ChatRequest,
  peers: Record<Side, Student>,
): void {
  const { store, services, now } = change;
  const endsAt = now + limits.chatMs;
  const chat = change.put(store.chats.doc(id), {
    id,
    campusId,
    topicId,
    note,
    seekerId: peers.seeker.uid,
    helperId: peers.helper.uid,
    seats: mapValues(peers, ({ user }) => ({
      id: randomUUID(),
      username: user.username,
      avatarId: user.avatarId,
      cards: [],
    })),
    state: "active",
    startedAt: now,
    endsAt,
    extensions: 0,
    extend: null,
    endedAt: null,
    seekerRating: null,
    helperRating: null,
    hasCase,
    archived: false,
    dueAt: now,
  });
  setDeadline(change, chat, endsAt);
  if (hasCase) change.patch(store.cases.doc(id), { liveUntil: endsAt });
  for (const side of sides) {
    const { uid, activity, roster } = peers[side];
    activity.chat = chatViewFor(chat, side);
    activity.request = null;
    activity.summary = null;
    roster.chatTimes.push(now);
    const [seat, peerSeat] = [chat.seats[side].id, chat.seats[otherSide(side)].id];
    change.put(store.senders(id).doc(uid), {
      seat,
      peerSeat,
      campusId,
      openUntil: endsAt,
      budgetAt: 0,
      spentOn: null,
    });
  }
  change.afterWrite.push(() => services.push.send(chat.seekerId, { kind: "matched", id, expiresAt: endsAt }));
}

type Place = { chat: Chat; side: Side };

/** A chat and a student's side in it. A stranger gets the same answer as for a chat that is long gone. */
export async function loadChatOf(change: Change, uid: string, chatId: string): Promise<Place> {
  const [chat] = await change.read(change.store.chats.doc(chatId));
  const side = chat && sides.find((each) => uidOn(chat, each) === uid);
  if (!chat || !side) throw new Refusal("chat_over");
  return { chat, side };
}

/** The same for a caller, whose token outlives a deleted account by up to an hour. */
export async function loadOwnChat(change: Change, uid: string, chatId: string): Promise<Place> {
  const [user] = await change.read(change.store.users.doc(uid), change.store.chats.doc(chatId));
  if (user?.status === "deleted") throw new Refusal("signed_out");
  return loadChatOf(change, uid, chatId);
}

/** Moves a live chat's draft to its next state, with both peers' views and, at the end, the helper's credit. */
export async function saveChat(change: Change, chat: Chat, next: Chat): Promise<void> {
  if (next === chat) return;
  const { store } = change;
  const { endedAt } = Object.assign(chat, next);
  const openUntil = endedAt === null ? chat.endsAt : 0;
  if (endedAt === null) setDeadline(change, chat, chatDueAt(chat));
  else chat.dueAt = chatDueAt(chat);
  if (chat.hasCase) change.patch(store.cases.doc(chat.id), { liveUntil: openUntil });

  await Promise.all(
    sides.map(async (side) => {
      change.patch(store.senders(chat.id).doc(uidOn(chat, side)), { openUntil });
      const student = await findStudent(change, uidOn(chat, side));
      if (!student) return;
      student.activity.chat = endedAt === null ? chatViewFor(chat, side) : null;
      if (endedAt === null) return;
      student.activity.summary = summaryFor(chat, side, endedAt);
      if (side === "helper") creditHelper(change, student.user, student.activity.summary);
    }),
  );
}

export async function settleChat(change: Change, id: string): Promise<Chat | undefined> {
  const [chat] = await change.read(change.store.chats.doc(id));
  if (chat) await saveChat(change, chat, afterDeadlines(chat, change.now));
  return chat;
}
