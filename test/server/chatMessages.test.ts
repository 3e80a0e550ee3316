import { randomUUID } from "node:crypto";
import { holdMessage, markCheckDown, releaseMessage } from "@porchlight/client/chat/outagePath";
import { limits } from "@porchlight/domain/limits";
import { deliverHeld } from "@porchlight/functions/chat/deliver";
import { describe, expect, test } from "vitest";
import { ageBy } from "../../dev/timeTravel";
import { chatPair, flagLevelsOn, flagsOn, readableBy } from "../support/chatPair";
import { services } from "../support/services";
import { messagesOf, newStudent, say } from "../support/students";

const [CONCERNING, EMERGENCY, TOXIC] = [
  "I feel hopeless",
  "I want to kill myself",
  "you are a worthless idiot",
];

describe("the check", () => {
  test("delivers, cards and withholds by level, and flags every message", async () => {
    const { seeker, helper, chatId } = await chatPair();
    for (const text of [CONCERNING, CONCERNING, EMERGENCY, EMERGENCY, CONCERNING]) await say(seeker, text);
    expect(await say(seeker, TOXIC)).toEqual({ refusal: "message_toxic", crisis: "none" });

    expect(await readableBy(seeker)).toEqual([
      CONCERNING,
      "card:concerning",
      CONCERNING,
      EMERGENCY,
      "card:emergency",
      EMERGENCY,
      CONCERNING,
      TOXIC,
    ]);
    expect(await readableBy(helper)).toEqual([
      CONCERNING,
      CONCERNING,
      EMERGENCY,
      "card:emergency",
      EMERGENCY,
      CONCERNING,
    ]);
    expect(await flagsOn(chatId)).toHaveLength(6);

    await ageBy(services, seeker.uid, limits.cardGapMs);
    await say(seeker, EMERGENCY);
    expect((await readableBy(helper)).at(-1)).toBe("card:emergency");
  });

  test("withholds text that is toxic and a crisis, and still sends the card", async () => {
    const { seeker, helper, chatId } = await chatPair();
    expect(await say(seeker, `${TOXIC}. ${EMERGENCY}`)).toEqual({
      refusal: "message_toxic",
      crisis: "emergency",
    });
    expect(await readableBy(helper)).toEqual(["card:emergency"]);
    expect(await flagLevelsOn(chatId)).toEqual(["emergency", "toxic"]);
  });

  test("masks contacts, except the campus's own", async () => {
    const { campus, seeker, helper, chatId } = await chatPair();
    await services.db
      .collection("resources")
      .add({ campusId: campus.id, name: "Counseling", kind: "counseling", phone: "(415) 555-0142" });
    await say(helper, " Call 415-555-0142,\r\nnot 415-555-0199 or me@mail.com ");
    expect(await readableBy(seeker)).toEqual([
      expect.stringMatching(/^Call 415-555-0142,\nnot \[.+\] or \[.+\]$/),
    ]);
    expect((await seeker.call("screenLists", { chatId })).readable).toContain("(415) 555-0142");
  });

  test("repeating an id changes nothing, and nobody else can use it", async () => {
    const { campus, seeker, helper, chatId } = await chatPair();
    const message = { chatId, id: randomUUID(), text: EMERGENCY };
    const answers = await Promise.all([1, 2, 3, 4].map(() => seeker.call("sendMessage", message)));
    answers.push(await seeker.call("sendMessage", { ...message, text: "edited" }));
    expect(answers).toEqual(Array(5).fill({ refusal: null, crisis: "emergency" }));

    const stranger = await newStudent(campus);
    expect(await helper.call("sendMessage", message)).toMatchObject({ refusal: "invalid" });
    expect(await stranger.call("sendMessage", { ...message, id: randomUUID() })).toMatchObject({
      refusal: "chat_over",
    });
    await expect(stranger.call("screenLists", { chatId })).rejects.toMatchObject({ reason: "chat_over" });
    expect(await readableBy(helper)).toEqual([EMERGENCY, "card:emergency"]);
    expect(await flagsOn(chatId)).toHaveLength(1);
  });
});

describe("text that is not sent", () => {
  test("past the length limit, it still brings the card and a flag", async () => {
    const { seeker, helper, chatId } = await chatPair();
    const longest = "😀".repeat(limits.messageLength);
    await say(seeker, longest);
    await expect(say(seeker, " \n ")).rejects.toThrow("Write something first.");
    expect(await say(seeker, `${longest} ${EMERGENCY}`)).toEqual({
      refusal: "message_too_long",
      crisis: "emergency",
    });
    expect(await readableBy(helper)).toEqual([longest, "card:emergency"]);
    expect((await flagsOn(chatId))[0]?.excerpt.at(-1)?.delivery).toBe("not_sent");
  });

  test("past the rate limit, it can be sent later", async () => {
    const { seeker, helper, chatId } = await chatPair();
    const sender = services.db.doc(`chats/${chatId}/senders/${seeker.uid}`);
    await say(seeker, "first");
    await sender.update({ budgetAt: Date.now() + 60_000 });
    expect(await say(seeker, CONCERNING)).toEqual({ refusal: "message_rate", crisis: "concerning" });
    expect(await say(helper, "mine is my own")).toMatchObject({ refusal: null });
    await sender.update({ budgetAt: 0 });
    await say(seeker, "again");
    expect(await readableBy(helper)).toEqual(["first", "mine is my own", "again"]);
    expect(await flagLevelsOn(chatId)).toEqual(["concerning"]);
  });

  test("after the end, a flood raises only a few flags, and hides no emergency", async () => {
    const { seeker, helper, chatId } = await chatPair();
    await say(seeker, "hi");
    await helper.call("endChat", { chatId });
    await Promise.all(Array.from({ length: 8 }, () => say(seeker, TOXIC)));
    expect(await say(seeker, EMERGENCY)).toEqual({ refusal: "chat_over", crisis: "emergency" });

    expect(await flagLevelsOn(chatId)).toEqual([
      "emergency",
      ...Array(limits.unsentFlagsPerLevel).fill("toxic"),
    ]);
    await seeker.until(({ activity }) => activity.summary?.cardShown);
    expect(helper.activity.summary?.cardShown).toBe(false);
    expect(await readableBy(helper)).toEqual(["hi"]);
  });
});

describe("held messages", () => {
  test("while the check is up, holding one only leads through it", async () => {
    const { seeker, helper, chat, chatId } = await chatPair();
    const cruel = { id: randomUUID(), body: TOXIC };
    await markCheckDown(seeker.client, chat);
    await holdMessage(seeker.client, seeker.uid, chat, cruel);
    await expect(releaseMessage(seeker.client, chat, cruel)).rejects.toMatchObject({
      code: "permission-denied",
    });
    await holdMessage(seeker.client, seeker.uid, chat, { id: randomUUID(), body: "see evil.com" });

    await expect.poll(() => flagLevelsOn(chatId)).toEqual(["toxic"]);
    await expect.poll(() => readableBy(helper)).toEqual([expect.stringMatching(/^see \[.+\]$/)]);
    expect((await services.db.collection(`chats/${chatId}/held`).get()).size).toBe(0);
  });

  test("the trigger flags what was released, once, and after the end too", async () => {
    const { seeker, helper, chat, chatId } = await chatPair();
    await helper.call("endChat", { chatId });
    const batch = services.db.batch();
    const texts = { "released-1": EMERGENCY, "released-2": TOXIC };
    for (const [id, body] of Object.entries(texts)) {
      const createdAt = new Date();
      batch.set(services.db.doc(`chats/${chatId}/held/${id}`), { ownerId: seeker.uid, body, createdAt });
      batch.set(services.db.doc(`chats/${chatId}/messages/${id}`), {
        senderId: chat.seat,
        kind: "text",
        body,
        audience: [chat.seat, chat.peer.seat],
        delivery: "unchecked",
        flagLevel: "none",
        createdAt,
      });
    }
    await batch.commit();

    await expect.poll(() => flagLevelsOn(chatId)).toEqual(["emergency", "toxic"]);
    await deliverHeld(services, chatId, "released-1");
    expect(await flagsOn(chatId)).toHaveLength(2);
    expect(await messagesOf(helper)).toMatchObject([{ body: EMERGENCY, delivery: "delivered" }]);
  });
});
