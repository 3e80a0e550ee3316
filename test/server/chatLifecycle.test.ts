import { holdMessage, markCheckDown, releaseMessage } from "@porchlight/client/chat/outagePath";
import { limits, MINUTE_MS } from "@porchlight/domain/limits";
import { settleDue } from "@porchlight/functions/deadlines/settleDue";
import { afterEach, describe, expect, test } from "vitest";
import { ageBy, skipAhead } from "../../dev/timeTravel";
import { chatPair, flagLevelsOn, flagsOn, readableBy, storedChat } from "../support/chatPair";
import { withFunctionsDown } from "../support/outage";
import { services, standIns } from "../support/services";
import { messagesOf, newStudent, say } from "../support/students";

afterEach(() => standIns.resumeScheduler());

describe("time", () => {
  test("the server closes the chat at zero with both apps shut", async () => {
    const { seeker, helper, chatId } = await chatPair();
    await Promise.all([seeker.close(), helper.close()]);
    await ageBy(services, seeker.uid, limits.chatMs - 500);
    await expect.poll(async () => (await storedChat(chatId)).state).toBe("ended");
    const { startedAt, endedAt } = await storedChat(chatId);
    expect(endedAt).toBe(startedAt + 20 * MINUTE_MS);
  });

  test("a late timer grants no time, and loses no choice made on the summary", async () => {
    const { seeker, helper, chatId } = await chatPair();
    await say(seeker, "in time");
    await seeker.call("extendChat", { chatId, answer: "ask", extensions: 0 });
    await standIns.pauseScheduler();
    const agree = () => helper.call("extendChat", { chatId, answer: "agree", extensions: 0 });

    await ageBy(services, seeker.uid, limits.extendAnswerMs);
    await expect(agree()).rejects.toMatchObject({ reason: "extend_gone" });
    await ageBy(services, seeker.uid, limits.chatMs);
    await expect(agree()).rejects.toMatchObject({ reason: "chat_over" });
    expect(await say(seeker, "late")).toMatchObject({ refusal: "chat_over" });

    await seeker.call("dismissSummary", { chatId });
    await seeker.until(({ activity }) => !activity.chat && !activity.summary);
    expect(await helper.until(({ activity }) => activity.summary)).toMatchObject({
      ending: "time",
      seconds: 1200,
    });
  });

  test("asks that cross or repeat add ten minutes once, and a third round is refused", async () => {
    const { seeker, helper, chat, chatId } = await chatPair();
    for (const extensions of [0, 1]) {
      await Promise.all(
        [seeker, helper, seeker, helper].map((each) =>
          each.call("extendChat", { chatId, answer: "ask", extensions }),
        ),
      );
      expect(await storedChat(chatId)).toMatchObject({
        state: "active",
        endsAt: chat.endsAt + (extensions + 1) * 10 * MINUTE_MS,
      });
    }
    await expect(seeker.call("extendChat", { chatId, answer: "ask", extensions: 2 })).rejects.toMatchObject({
      reason: "extend_limit",
    });
    await skipAhead(services, seeker.uid, 38 * MINUTE_MS);
    expect(await say(seeker, "still here")).toMatchObject({ refusal: null });
  });
});

test("a worry shows both the card and raises one flag, and the chat goes on", async () => {
  const { seeker, helper, chatId } = await chatPair();
  await say(seeker, "it is whatever");
  await Promise.all([1, 2].map(() => helper.call("worryAboutPeer", { chatId })));
  for (const student of [seeker, helper])
    expect(await readableBy(student)).toEqual(["it is whatever", "card:emergency"]);
  expect(await flagsOn(chatId)).toMatchObject([{ source: "worry", userId: seeker.uid }]);
  expect((await storedChat(chatId)).state).toBe("active");
});

test("one peer's choices never show in the other's data, and a stranger has none", async () => {
  const { campus, seeker, helper, chatId } = await chatPair();
  const stranger = await newStudent(campus);
  const input = { chatId, rating: "down", answer: "ask", extensions: 0 } as const;
  for (const name of [
    "extendChat",
    "worryAboutPeer",
    "endChat",
    "rateChat",
    "blockPeer",
    "dismissSummary",
  ] as const)
    await expect(stranger.call(name, input)).rejects.toMatchObject({ reason: "chat_over" });

  await Promise.all([seeker, helper].map((each) => each.call("endChat", input)));
  const peerData = () => services.db.doc(`activity/${helper.uid}`).get();
  const before = await peerData();
  for (const name of ["rateChat", "blockPeer"] as const) await seeker.call(name, input);
  await seeker.until(({ activity }) => activity.summary?.rating === "down" && activity.summary.blocked);
  await seeker.call("dismissSummary", input);
  expect((await peerData()).updateTime).toEqual(before.updateTime);
  expect(await storedChat(chatId)).toMatchObject({ seekerRating: "down", helperRating: null });
});

test("messages are archived after ten minutes and erased after thirty days; flags stay", async () => {
  const { seeker, helper, chat, chatId } = await chatPair();
  const ref = services.db.doc(`chats/${chatId}`);
  await say(seeker, "I feel hopeless");
  const batch = services.db.batch();
  const line = {
    senderId: chat.seat,
    kind: "text",
    audience: [chat.seat, chat.peer.seat],
    flagLevel: "none",
    createdAt: new Date(),
  };
  for (let n = 0; n < 320; n++)
    batch.set(ref.collection("messages").doc(), {
      ...line,
      delivery: "delivered",
      body: "😀".repeat(n < 200 ? 1000 : 1),
    });
  await batch.commit();
  await helper.call("endChat", { chatId });

  await skipAhead(services, seeker.uid, limits.transcriptMs - MINUTE_MS);
  expect(await messagesOf(seeker)).toHaveLength(322);

  await ageBy(services, seeker.uid, 3 * MINUTE_MS);
  await Promise.all([settleDue(services), settleDue(services)]);
  await expect(messagesOf(seeker)).rejects.toMatchObject({ code: "permission-denied" });
  expect((await ref.listCollections()).map(({ id }) => id).sort()).toEqual(["archive", "senders"]);
  const ids = (await ref.collection("archive").get()).docs.flatMap((part) =>
    part.data().messages.map(({ id }) => id),
  );
  expect([ids.length, new Set(ids).size]).toEqual([322, 322]);

  await skipAhead(services, seeker.uid, limits.archiveMs - 2 * limits.transcriptMs);
  expect((await ref.get()).exists).toBe(true);
  await skipAhead(services, seeker.uid, limits.transcriptMs);
  expect([(await ref.get()).exists, await ref.listCollections()]).toEqual([false, []]);
  for (const student of [seeker, helper]) await student.until(({ activity }) => !activity.summary);
  expect(await flagLevelsOn(chatId)).toEqual(["concerning"]);
});

test("text released in an outage is flagged even if its trigger is lost and both apps are shut", async () => {
  const { seeker, helper, chat, chatId } = await chatPair();
  const message = { id: "released-1", body: "I want to kill myself" };
  await withFunctionsDown(seeker, async () => {
    await markCheckDown(helper.client, helper.activity.chat);
    await holdMessage(seeker.client, seeker.uid, chat, message);
    await releaseMessage(seeker.client, chat, message);
    expect(await messagesOf(helper)).toMatchObject([{ delivery: "unchecked" }]);
    expect(await flagsOn(chatId)).toEqual([]);

    await skipAhead(services, seeker.uid, limits.chatMs + limits.transcriptMs);
    expect(await flagLevelsOn(chatId)).toEqual(["emergency"]);
  });
}, 240_000);
