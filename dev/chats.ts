import { randomUUID } from "node:crypto";
import { fieldsOf } from "@porchlight/client/documents";
import type { ChatView, RequestView, Seated } from "@porchlight/domain/activity";
import type { CallInput, CallResult } from "@porchlight/domain/calls";
import { byArrival, type ChatLine, messageSchema } from "@porchlight/domain/message";
import { Refusal } from "@porchlight/domain/refusal";
import { collection, getDocsFromServer, query, where } from "firebase/firestore";
import type { Student } from "./student";

type Ask = Partial<CallInput<"requestChat">>;

/** Asks for a chat, about being homesick unless `ask` says otherwise. */
export async function askForChat(seeker: Student, ask: Ask = {}): Promise<RequestView> {
  const earlier = seeker.activity.request?.id;
  const { refusal } = await seeker.call("requestChat", {
    attemptId: randomUUID(),
    topicId: "homesick",
    ...ask,
  });
  if (refusal) throw new Refusal(refusal);
  return seeker.until(({ activity }) => activity.request?.id !== earlier && activity.request);
}

/** Matches the two by the real calls, so no other helper's light may be on. Returns the seeker's view. */
export async function startChat(seeker: Student, helper: Student, ask: Ask = {}): Promise<ChatView> {
  await helper.call("setAvailability", { available: true });
  const { id } = await askForChat(seeker, ask);
  await helper.until(({ activity }) => activity.offer?.id === id);
  await helper.call("answerOffer", { requestId: id, accept: true });
  await helper.until(({ activity }) => activity.chat?.id === id);
  return seeker.until(({ activity }) => activity.chat?.id === id && activity.chat);
}

function latestChat({ activity, email }: Student): Seated {
  const chat = activity.chat ?? activity.summary;
  if (!chat) throw new Error(`${email} is not in a chat.`);
  return chat;
}

export function say(student: Student, text: string): Promise<CallResult<"sendMessage">> {
  return student.call("sendMessage", { chatId: latestChat(student).id, id: randomUUID(), text });
}

/** All that the student's device can read of their chat right now. A listener would answer from its cache. */
export async function messagesOf(student: Student): Promise<ChatLine[]> {
  const { id, seat } = latestChat(student);
  const messages = collection(student.client.db, "chats", id, "messages");
  const { docs } = await getDocsFromServer(query(messages, where("audience", "array-contains", seat)));
  return docs.map((doc) => messageSchema.parse(fieldsOf(doc))).sort(byArrival);
}
