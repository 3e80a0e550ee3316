import type { ChatView } from "@porchlight/domain/activity";
import type { CallInput } from "@porchlight/domain/calls";
import type { Chat } from "@porchlight/domain/chat";
import { SECOND_MS } from "@porchlight/domain/limits";
import type { Flag } from "@porchlight/domain/moderation";
import { range } from "es-toolkit";
import { services } from "./services";
import { messagesOf, newCampus, newStudent, startChat, type Student } from "./students";

/** Two students of a new campus, in a chat. `chat` is the seeker's view. */
export async function chatPair(ask?: Partial<CallInput<"requestChat">>) {
  const campus = await newCampus();
  const [seeker, helper] = await Promise.all([newStudent(campus), newStudent(campus, { avatarId: "bear" })]);
  const chat = await startChat(seeker, helper, ask);
  return { campus, seeker, helper, chat, chatId: chat.id };
}

export async function storedChat(chatId: string) {
  return (await services.db.doc(`chats/${chatId}`).get()).data() as Chat;
}

export async function flagsOn(chatId: string) {
  const { docs } = await services.db.collection("flags").where("caseId", "==", chatId).get();
  return docs.map((doc) => doc.data() as Flag).sort((a, b) => a.createdAt - b.createdAt);
}

export async function flagLevelsOn(chatId: string) {
  return (await flagsOn(chatId)).map(({ level }) => level).sort();
}

/** What a student's own client can read: each text, and "card:LEVEL" for each card. */
export async function readableBy(student: Student) {
  return (await messagesOf(student)).map(({ kind, body, flagLevel }) =>
    kind === "text" ? body : `card:${flagLevel}`,
  );
}

/** Stores `messageCount` past messages from both peers, whose bodies start with "Message INDEX:". */
export async function insertMessages(chat: ChatView, messageCount: number) {
  const batch = services.db.batch();
  for (const index of range(messageCount)) {
    batch.create(services.db.doc(`chats/${chat.id}/messages/message-${index}`), {
      kind: "text",
      audience: [chat.seat, chat.peer.seat],
      delivery: "delivered",
      flagLevel: "none",
      senderId: index % 3 === 0 ? chat.peer.seat : chat.seat,
      body: `Message ${index}: it has been a long week, and I keep thinking about home.`,
      createdAt: new Date(Date.now() - (messageCount - index) * SECOND_MS),
    });
  }
  await batch.commit();
}
