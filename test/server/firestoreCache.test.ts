import { watchMessages } from "@porchlight/client/messages";
import { collection, getDocsFromCache } from "firebase/firestore";
import { expect, test, vi } from "vitest";
import { chatPair } from "../support/chatPair";
import { say } from "../support/students";

test("a chat's messages leave the client's cache when their listener stops", async () => {
  const { seeker, helper, chat } = await chatPair();
  const messages = collection(seeker.client.db, "chats", chat.id, "messages");
  const getCachedCount = async () => (await getDocsFromCache(messages)).size;
  await say(helper, "Hello");
  const stopListener = watchMessages(seeker.client, chat, { next: vi.fn(), error: vi.fn() });
  await expect.poll(getCachedCount, { timeout: 10_000 }).toBe(1);

  stopListener();

  await expect.poll(getCachedCount).toBe(0);
});
