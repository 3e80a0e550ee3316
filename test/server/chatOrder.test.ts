import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { chatPair, readableBy } from "../support/chatPair";
import { store } from "../support/matching";
import { services } from "../support/services";
import { say } from "../support/students";

async function waitForHeldTriggers(chatId: string) {
  await expect.poll(async () => (await store.held(chatId).get()).size).toBe(0);
}

test("a held message keeps its position when its timed-out call ran after the next message", async () => {
  const { seeker, helper, chatId } = await chatPair();
  const id = randomUUID();
  const heldAt = new Date(Date.now() - 1000);
  await say(seeker, "second");
  await seeker.call("sendMessage", { chatId, id, text: "first" });
  // Created last, so that its trigger runs after both calls.
  await store.held(chatId).doc(id).create({ ownerId: seeker.uid, body: "first", createdAt: heldAt });

  await waitForHeldTriggers(chatId);
  expect(await readableBy(helper)).toEqual(["first", "second"]);
});

test("a released message stays ahead of one that was held before the release", async () => {
  const { seeker, helper, chat, chatId } = await chatPair();
  const [firstHeldAt, secondHeldAt, releasedAt] = [3000, 2000, 1000].map(
    (ageMs) => new Date(Date.now() - ageMs),
  );
  const ownerId = seeker.uid;
  await services.db
    .batch()
    .create(store.held(chatId).doc("message-1"), { ownerId, body: "first", createdAt: firstHeldAt })
    .create(store.held(chatId).doc("message-2"), { ownerId, body: "second", createdAt: secondHeldAt })
    .create(store.messages(chatId).doc("message-1"), {
      senderId: chat.seat,
      kind: "text",
      body: "first",
      audience: [chat.seat, chat.peer.seat],
      delivery: "unchecked",
      flagLevel: "none",
      createdAt: releasedAt,
    })
    .commit();

  await waitForHeldTriggers(chatId);
  expect(await readableBy(helper)).toEqual(["first", "second"]);
});
