import { limits, MINUTE_MS } from "@porchlight/domain/limits";
import { expect, test } from "vitest";
import { ageBy, skipAhead } from "../../dev/timeTravel";
import { actOn, fileOf, moderatedChat, queueOf, refused } from "../support/moderation";
import { services } from "../support/services";
import {
  askForChat,
  messagesOf,
  newCampus,
  newModerator,
  newStudent,
  pushesTo,
  say,
  startChat,
} from "../support/students";

const offeredTo = async ({ id }) => (await services.db.doc(`chatRequests/${id}`).get()).get("offeredTo");

test("a report ends the chat, credits the helper and reaches the queue with its excerpt", async () => {
  const { seeker, helper, moderator, chatId } = await moderatedChat();
  await say(helper, "text me 202-555-0143");
  await say(seeker, "no thanks");
  await ageBy(services, seeker.uid, 15 * MINUTE_MS);
  await seeker.call("reportChat", { chatId, reason: "harassment", details: " They kept asking.\r\nTwice. " });

  await seeker.until(({ activity }) => activity.summary?.reported && !activity.chat);
  await helper.until(({ user }) => user.chatsHelped === 1);
  expect(Math.floor(helper.user.helpingSeconds / 60)).toBe(15);
  const { item, reports } = await fileOf(moderator, chatId);
  expect(item).toMatchObject({ state: "open", emergency: false, liveUntil: 0, subjectIds: [helper.uid] });
  expect(reports).toMatchObject([
    { reportedId: helper.uid, details: "They kept asking.\nTwice.", state: "open" },
  ]);
  expect(reports[0].excerpt.map(({ side }) => side)).toEqual(["helper", "seeker"]);
  expect(JSON.stringify(reports[0].excerpt)).not.toContain("555-0143");
  expect(await offeredTo(await askForChat(seeker))).toBeNull();
});

test("whatever its reason, a report leaves the peer the same data as End", async () => {
  const peersData = async (name, input) => {
    const { seeker, helper, chatId } = await moderatedChat();
    await say(helper, "hello");
    await seeker.call(name, { chatId, ...input });
    await helper.until(({ activity, user }) => activity.summary && user.chatsHelped);
    const seen = [helper.activity, helper.user, await messagesOf(helper), await pushesTo(helper)];
    const differsByRun = /^(id|seat|audience|username)$|Id$|At$|econds$/;
    return JSON.parse(JSON.stringify(seen, (key, value) => (differsByRun.test(key) ? typeof value : value)));
  };
  const [ended, ...reported] = await Promise.all([
    peersData("endChat"),
    peersData("reportChat", { reason: "toxic" }),
    peersData("reportChat", { reason: "self_harm" }),
  ]);
  expect(reported).toEqual([ended, ended]);
});

test("a self-harm concern alerts that campus's moderators, and the pair can meet again", async () => {
  const [{ seeker, helper, moderator, chatId }, elsewhere] = await Promise.all([
    moderatedChat(),
    newCampus().then(newModerator),
  ]);
  await seeker.call("reportChat", { chatId, reason: "self_harm" });
  expect(await pushesTo(moderator)).toEqual([
    { kind: "emergency", id: chatId, expiresAt: expect.any(Number) },
  ]);
  expect(await pushesTo(elsewhere)).toEqual([]);
  expect(await offeredTo(await askForChat(seeker))).toBe(helper.uid);
});

test("each peer can report once, within the limit, and nobody else can", async () => {
  const { campus, seeker, helper, moderator, chatId } = await moderatedChat();
  const report = { chatId, reason: "other", details: "🙂".repeat(limits.reportDetailsLength) };
  await expect(seeker.call("reportChat", { ...report, details: `${report.details}!` })).rejects.toThrow(
    "500",
  );
  await expect(seeker.call("reportChat", { chatId, reason: "boring" })).rejects.toMatchObject(
    refused("invalid"),
  );
  await expect((await newStudent(campus)).call("reportChat", report)).rejects.toMatchObject(
    refused("chat_over"),
  );
  expect(await queueOf(moderator)).toEqual([]);

  await Promise.all([seeker, seeker, helper].map((peer) => peer.call("reportChat", report)));
  await expect(seeker.call("reportChat", { chatId, reason: "spam" })).rejects.toMatchObject(
    refused("already_reported"),
  );
  expect(await queueOf(moderator)).toMatchObject([{ id: chatId, reportCount: 2 }]);
  expect((await services.db.doc(`users/${helper.uid}`).get()).get("chatsHelped")).toBe(1);
});

test("a report made after the chat is archived still has its excerpt", async () => {
  const { seeker, helper, moderator, chatId } = await moderatedChat();
  await say(helper, "buy my notes");
  await helper.call("endChat", { chatId });
  await skipAhead(services, seeker.uid, limits.transcriptMs);
  await seeker.call("reportChat", { chatId, reason: "spam" });
  expect((await fileOf(moderator, chatId)).reports[0].excerpt).toMatchObject([{ body: "buy my notes" }]);
});

test("the queue has one item per chat or request: emergencies first, then the oldest", async () => {
  const { campus, seeker, helper, moderator, chatId: oldest } = await moderatedChat();
  const [second, third] = await Promise.all([newStudent(campus), newStudent(campus)]);
  await say(helper, "you're pathetic");
  await seeker.call("reportChat", { chatId: oldest, reason: "toxic" });
  const { id: newer } = await startChat(second, helper);
  await say(second, "I feel hopeless");
  const { id: urgent } = await askForChat(third, { note: "I want to kill myself" });

  const ids = async (...which) => (await queueOf(moderator, ...which)).map(({ id }) => id);
  expect(await ids("open")).toEqual([urgent, oldest, newer]);
  expect(await ids("open", 2)).toEqual([urgent, oldest]);
  expect(await ids("reports")).toEqual([oldest]);
  await actOn(moderator, oldest, helper, "dismiss");
  expect(await ids("flags")).toEqual([urgent, newer]);
  expect(await ids("closed")).toEqual([oldest]);
  expect(await fileOf(moderator, oldest)).toMatchObject({
    flags: [{ reviewed: true }],
    reports: [{ state: "dismissed" }],
  });
});
