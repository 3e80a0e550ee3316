import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { calls } from "@porchlight/domain/calls";
import { DAY_MS, limits, MINUTE_MS } from "@porchlight/domain/limits";
import { deleteAccount } from "@porchlight/functions/account/deleteAccount";
import { settleDue } from "@porchlight/functions/deadlines/settleDue";
import { collectionsOf } from "@porchlight/functions/store/collections";
import { collection, doc, getDocs, setDoc, updateDoc } from "firebase/firestore";
import { expect, onTestFinished, test } from "vitest";
import { ageBy, moveBack, skipAhead } from "../../dev/timeTravel";
import { listStaff } from "../../tools/admin/role";
import { chatPair, flagLevelsOn } from "../support/chatPair";
import { wholeDatabase } from "../support/database";
import { services, standIns } from "../support/services";
import {
  askForChat,
  messagesOf,
  newCampus,
  newHelper,
  newModerator,
  newStudent,
  say,
  signInAs,
  startChat,
} from "../support/students";

const { db, auth } = services;
const read = async (path) => (await db.doc(path).get()).data();
const remove = (student) => student.call("deleteAccount", {});
const hasSignIn = async ({ uid }) => (await auth.getUsers([{ uid }])).users.length > 0;
const kindsOf = (documents) => [...new Set(documents.map(({ kind }) => kind))].sort();

async function holding(...traces) {
  return (await wholeDatabase()).filter(({ text }) => traces.some((trace) => text.includes(trace)));
}

async function letPass(ms, ...paths) {
  const batch = db.batch();
  for (const path of paths) {
    const fields = await read(path);
    moveBack(fields, ms);
    batch.set(db.doc(path), fields);
  }
  await batch.commit();
  await settleDue(services);
}

async function decide(moderator, caseId, { uid }, action) {
  const { version } = await read(`cases/${caseId}`);
  await moderator.call("actOnCase", { caseId, version, userId: uid, action });
}

/** A seeker whom their helper has reported, and who has then deleted their account. */
async function reportedAndGone() {
  const { campus, seeker, helper, chatId } = await chatPair();
  const { mailboxId, username } = seeker.user;
  await remove(seeker);
  await helper.call("reportChat", { chatId, reason: "harassment", details: "" });
  const paths = {
    user: `users/${seeker.uid}`,
    mailbox: `mailboxes/${mailboxId}`,
    name: `usernames/${username}`,
  };
  return { seeker, helper, chatId, paths, moderator: await newModerator(campus) };
}

const privacyPage = await readFile(new URL("../../docs/privacy.md", import.meta.url), "utf8");

/** The collections in the first column of a section's table. */
function documented(heading, lastColumn = /./) {
  const section = privacyPage.split(/^## /m).find((part) => part.startsWith(heading));
  return [...section.matchAll(/^\|([^|]+)\|.*\|([^|]+)\|$/gm)]
    .filter((row) => lastColumn.test(row[2]))
    .flatMap((row) => [...row[1].matchAll(/`(.+?)`/g)].map((name) => name[1]))
    .sort();
}

test("docs/privacy.md lists every collection that the server has", () => {
  const paths = Object.values(collectionsOf(db)).map(
    (each) => (typeof each === "function" ? each("*") : each).path,
  );
  expect(documented("On the server")).toEqual(expect.arrayContaining(paths));
});

test("after a deletion, the whole database holds only what docs/privacy.md says is kept", async () => {
  const campus = await newCampus();
  const [leaver, first, second, moderator] = await Promise.all([
    newStudent(campus, { gender: "nonbinary", languages: ["en", "sw"], prefSameLanguage: true }),
    newStudent(campus),
    newStudent(campus),
    newModerator(campus),
  ]);
  const { uid, email } = leaver;
  const { username, mailboxId } = leaver.user;
  const [token, article, lonelyNote, words] = [1, 2, 3, 4].map(() =>
    randomUUID().replace(/[\d-]/g, (c) => "ghjkmnpqrw"[c] ?? "z"),
  );

  await leaver.call("saveDevice", { device: { token, platform: "ios" } });
  await updateDoc(doc(leaver.client.db, "users", uid), { savedArticles: [article] });
  await leaver.call("cancelRequest", { requestId: (await askForChat(leaver, { note: lonelyNote })).id });
  const helped = await startChat(first, leaver);
  await say(leaver, `${words} and I want to kill myself`);
  await first.call("reportChat", { chatId: helped.id, reason: "other", details: "" });
  await first.call("dismissSummary", { chatId: helped.id });
  await skipAhead(services, uid, limits.transcriptMs);
  await decide(moderator, helped.id, leaver, "warn");
  await startChat(leaver, second);
  await say(leaver, words);
  const traces = [uid, username, mailboxId, words];
  expect(kindsOf(await holding(token, article, lonelyNote))).toEqual(["chatRequests", "users"]);
  expect(kindsOf(await holding(uid))).toEqual(expect.arrayContaining(["roster", "users/*/history"]));

  await remove(leaver);

  expect(await hasSignIn(leaver)).toBe(false);
  expect(await holding(email.split("@")[0], token, article, lonelyNote)).toEqual([]);
  const left = await holding(...traces);
  expect(kindsOf(left)).toEqual(documented("Deleting an account"));
  expect(left.filter(({ text }) => /nonbinary|"sw"/.test(text))).toEqual([]);
  expect(left.map(({ path }) => path).filter((path) => /^(activity|chatRequests)/.test(path))).toEqual([
    `activity/${second.uid}`,
    `chatRequests/${helped.id}`,
  ]);
  const tombstone = await read(`users/${uid}`);
  expect(tombstone).toEqual({
    status: "deleted",
    campusId: campus.id,
    mailboxId,
    username,
    cleared: true,
    deletedAt: expect.any(Number),
    dueAt: tombstone.deletedAt + 30 * DAY_MS,
  });

  await letPass(30 * DAY_MS, ...left.filter(({ text }) => text.includes('"dueAt"')).map(({ path }) => path));
  await expect
    .poll(async () => kindsOf(await holding(...traces)))
    .toEqual(documented("Deleting an account", /No limit/));
});

test("a seeker's deletion takes back their offer, and a helper's passes it on", async () => {
  const campus = await newCampus();
  const [seeker, first] = await Promise.all([newStudent(campus), newHelper(campus)]);
  const { id } = await askForChat(seeker);
  await first.until(({ activity }) => activity.offer);
  const second = await newHelper(campus);

  await remove(first);
  await second.until(({ activity }) => activity.offer?.id === id);
  await remove(seeker);
  expect(await second.until(({ activity }) => !activity.offer && activity.lastOffer)).toEqual({
    id,
    outcome: "cancelled",
  });
  expect(await read(`chatRequests/${id}`)).toBeUndefined();
});

test("deleting twice while the peer ends the chat leaves an ordinary ending and no history", async () => {
  const { seeker, helper, chatId } = await chatPair();
  await ageBy(services, seeker.uid, 5 * MINUTE_MS);
  await Promise.all([remove(helper), seeker.call("endChat", { chatId }), remove(helper)]);

  expect(await seeker.until(({ activity }) => activity.summary)).toMatchObject({ ending: "left" });
  expect((await db.collection(`users/${helper.uid}/history`).get()).size).toBe(0);
  expect(await helper.until(({ user }) => user.cleared && user)).not.toHaveProperty("helpingSeconds");
});

test("a deletion that is cut short finishes by itself", async () => {
  const { seeker, helper, chatId } = await chatPair();
  await seeker.call("endChat", { chatId });
  await standIns.pauseScheduler();
  onTestFinished(() => standIns.resumeScheduler());

  const unreachable = { deleteUser: () => Promise.reject(new Error("unavailable")) };
  await deleteAccount({ ...services, auth: unreachable }, helper, {});
  expect(await read(`users/${helper.uid}`)).toMatchObject({ status: "deleted", cleared: false });
  expect(await hasSignIn(helper)).toBe(true);

  await standIns.resumeScheduler();
  await expect.poll(() => read(`users/${helper.uid}`)).toMatchObject({ cleared: true });
  expect(await hasSignIn(helper)).toBe(false);
  expect(await read(`users/${helper.uid}/history/${chatId}`)).toBeUndefined();
});

test("a deleted account's token changes nothing and reads nothing", async () => {
  const { campus, seeker, chat, chatId } = await chatPair();
  await say(seeker, "Hello");
  const [username] = await seeker.call("freeUsernames", {});
  await remove(seeker);
  const before = await holding(campus.id, chatId, seeker.uid);

  const input = Object.assign(
    {
      chatId,
      caseId: chatId,
      requestId: chatId,
      userId: seeker.uid,
      id: randomUUID(),
      attemptId: randomUUID(),
    },
    {
      username,
      avatarId: "owl",
      gender: "man",
      languages: ["en"],
      topics: ["homesick"],
      topicId: "homesick",
    },
    {
      text: "I want to kill myself",
      rating: "down",
      reason: "spam",
      details: "",
      answer: "ask",
      extensions: 0,
    },
    { accept: true, available: true, device: { token: "t", platform: "ios" }, token: "t", notice: "warning" },
    { version: 1, action: "warn", suspended: true, pinned: true },
  );
  const answered = [];
  for (const name of Object.keys(calls)) {
    await seeker.call(name, input).then(
      () => answered.push(name),
      (error) => expect(error.name, name).toBe("Refusal"),
    );
  }
  // Any verified address may make the other three.
  expect(answered.sort()).toEqual(["deleteAccount", "freeUsernames", "probeCheck", "syncClock"]);

  const own = doc(seeker.client.db, "users", seeker.uid);
  for (const attempt of [
    () => messagesOf({ ...seeker, activity: { chat } }),
    () => getDocs(collection(seeker.client.db, "prompts")),
    () => updateDoc(own, { savedArticles: [] }),
    () => setDoc(own, { status: "active" }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code: "permission-denied" });
  }
  expect(await holding(campus.id, chatId, seeker.uid)).toEqual(before);
});

test("words held in an outage are flagged although their sender has since deleted their account", async () => {
  const { seeker, chatId } = await chatPair();
  await remove(seeker);
  const held = { ownerId: seeker.uid, body: "I want to kill myself", createdAt: new Date() };
  await db.doc(`chats/${chatId}/held/${randomUUID()}`).set(held);
  await expect.poll(() => flagLevelsOn(chatId)).toEqual(["emergency"]);
});

test("the same address starts afresh, and the username is free after 30 days", async () => {
  const { campus, helper } = await chatPair();
  const { username, mailboxId } = helper.user;
  await remove(helper);

  await letPass(30 * DAY_MS - MINUTE_MS, `users/${helper.uid}`);
  await expect(newStudent(campus, { username })).rejects.toMatchObject({ reason: "username_taken" });
  const again = await signInAs(helper.email);
  expect(again.uid).not.toBe(helper.uid);
  expect(again.user).toMatchObject({ status: "active", helpingSeconds: 0, chatsHelped: 0 });

  await letPass(MINUTE_MS, `users/${helper.uid}`);
  expect(await read(`users/${helper.uid}`)).toBeUndefined();
  expect(await read(`mailboxes/${mailboxId}`)).toMatchObject({ userId: again.uid });
  expect((await newStudent(campus, { username })).user.username).toBe(username);
});

test("an open report, then a suspension, holds the mailbox past 30 days, but not the username", async () => {
  const { seeker, chatId, paths, moderator } = await reportedAndGone();
  await letPass(30 * DAY_MS, paths.user);
  expect(await read(paths.name)).toBeUndefined();
  expect(await moderator.call("caseStandings", { caseId: chatId })).toContainEqual(
    expect.objectContaining({ userId: seeker.uid, deleted: true, username: null, avatarId: null }),
  );

  await decide(moderator, chatId, seeker, "suspend");
  await letPass(DAY_MS, paths.user);
  expect(await read(paths.mailbox)).toMatchObject({ suspended: true });

  await moderator.call("reinstateStudent", { userId: seeker.uid });
  await letPass(DAY_MS, paths.user);
  expect([await read(paths.user), await read(paths.mailbox)]).toEqual([undefined, undefined]);
});

test("joining and deleting again escapes neither an open report nor its block", async () => {
  const { seeker, helper, chatId, paths, moderator } = await reportedAndGone();
  const second = await signInAs(seeker.email);
  const { id } = await askForChat(second);
  expect(helper.user.helperAvailable).toBe(true);
  expect(await read(`chatRequests/${id}`)).toMatchObject({ state: "pending", offeredTo: null });
  await remove(second);
  await letPass(31 * DAY_MS, paths.user, `users/${second.uid}`);

  await decide(moderator, chatId, seeker, "suspend");
  const third = await signInAs(seeker.email);
  expect(third.user.status).toBe("suspended");
  await remove(third);
  expect(await hasSignIn(third)).toBe(false);
});

test("a moderator who deletes their account is no longer staff", async () => {
  const campus = await newCampus();
  const moderator = await newModerator(campus);
  await remove(moderator);
  expect((await listStaff(services)).filter(({ campusId }) => campusId === campus.id)).toEqual([]);
  expect((await signInAs(moderator.email)).user.role).toBe("student");
});
