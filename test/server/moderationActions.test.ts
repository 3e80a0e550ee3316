import { savePreferences } from "@porchlight/client/account";
import { watchAuditLog } from "@porchlight/client/moderation";
import { limits } from "@porchlight/domain/limits";
import { describe, expect, test } from "vitest";
import { setRole } from "../../tools/admin/role";
import { actOn, deskOf, fileOf, firstAnswer, moderatedChat, queueOf, refused } from "../support/moderation";
import { services } from "../support/services";
import {
  askForChat,
  messagesOf,
  newCampus,
  newModerator,
  newStudent,
  pushesTo,
  say,
  signInAs,
  startChat,
} from "../support/students";

const denied = { code: "permission-denied" };
const auditOf = (moderator) => firstAnswer((watcher) => watchAuditLog(deskOf(moderator), 50, watcher));
const listed = async (moderator, suspended) => (await moderator.call("listStudents", { suspended })).students;

async function reportedChat() {
  const scene = await moderatedChat();
  await scene.seeker.call("reportChat", { chatId: scene.chatId, reason: "harassment" });
  return { ...scene, act: (action) => actOn(scene.moderator, scene.chatId, scene.helper, action) };
}

describe("deciding", () => {
  test("a warning names no chat, time or source, and acknowledging it keeps the record", async () => {
    const { helper, moderator, chatId, act } = await reportedChat();
    const before = await helper.until(({ activity }) => activity.summary && activity);
    const pushes = await pushesTo(helper);
    await act("warn");
    await helper.until(({ user, activity }) => user.status === "warned" && activity.notices.length);
    expect(helper.activity).toEqual({ ...before, notices: ["warning"] });
    expect(await pushesTo(helper)).toEqual(pushes);

    await helper.call("acknowledgeNotice", { notice: "warning" });
    await helper.until(({ user, activity }) => user.status === "active" && activity.notices.length === 0);
    const record = { userId: helper.uid, warnedAt: [expect.any(Number)], suspended: false };
    expect(await listed(moderator, false)).toMatchObject([record]);
    expect(await moderator.call("caseStandings", { caseId: chatId })).toMatchObject([
      { warnedAt: [] },
      record,
    ]);
    await expect(act("warn")).rejects.toMatchObject(refused("case_settled"));
  });

  test("only an actioned report can be shared, and acting on a flag makes one", async () => {
    const { helper, moderator, chatId } = await moderatedChat();
    await say(helper, "you're pathetic");
    await expect(actOn(moderator, chatId, helper, "share")).rejects.toMatchObject(refused("case_settled"));
    await actOn(moderator, chatId, helper, "warn");
    await actOn(moderator, chatId, helper, "share");
    expect(await fileOf(moderator, chatId)).toMatchObject({
      flags: [{ reviewed: true }],
      reports: [{ reportedId: helper.uid, state: "actioned", action: "warn", sharedWithUniversity: true }],
    });
    const by = { moderatorName: moderator.user.username, about: helper.user.username, caseId: chatId };
    expect(await auditOf(moderator)).toMatchObject([
      { ...by, action: "share" },
      { ...by, action: "warn" },
    ]);
  });

  test("two moderators on one item give one result", async () => {
    const { campus, helper, moderator, chatId } = await reportedChat();
    const colleague = await newModerator(campus);
    const seen = {
      caseId: chatId,
      userId: helper.uid,
      version: (await fileOf(moderator, chatId)).item.version,
    };
    const results = await Promise.allSettled([
      moderator.call("actOnCase", { ...seen, action: "suspend" }),
      colleague.call("actOnCase", { ...seen, action: "warn" }),
    ]);
    expect(results.flatMap(({ reason }) => reason ?? [])).toMatchObject([refused("case_changed")]);
    const [action, status] = results[0].reason ? ["warn", "warned"] : ["suspend", "suspended"];
    expect(await auditOf(moderator)).toMatchObject([{ action }]);
    expect((await services.db.doc(`users/${helper.uid}`).get()).get("status")).toBe(status);
  });

  test("an emergency that the moderator has not seen cannot be dismissed, and a later one reopens the item", async () => {
    const { seeker, moderator, chatId } = await moderatedChat();
    await say(seeker, "I feel hopeless");
    const { version } = (await fileOf(moderator, chatId)).item;
    await say(seeker, "I want to kill myself");
    await expect(
      moderator.call("actOnCase", { caseId: chatId, version, userId: seeker.uid, action: "dismiss" }),
    ).rejects.toMatchObject(refused("case_changed"));
    await actOn(moderator, chatId, seeker, "dismiss");
    expect(await queueOf(moderator)).toEqual([]);

    await say(seeker, "I am going to end my life");
    expect(await queueOf(moderator)).toMatchObject([{ emergency: true, flagCount: 3 }]);
    expect(await pushesTo(moderator)).toHaveLength(2);
  });

  test("suspending one student ends the chat like End, and leaves the other's crisis open", async () => {
    const { seeker, helper, moderator, chatId } = await moderatedChat();
    await say(seeker, "I want to kill myself");
    await say(helper, "you're pathetic");
    await actOn(moderator, chatId, helper, "suspend");
    expect(await seeker.until(({ activity }) => activity.summary)).toMatchObject({ ending: "left" });
    const { item, flags } = await fileOf(moderator, chatId);
    expect(item).toMatchObject({ state: "open", emergency: true, liveUntil: 0 });
    expect(flags.filter(({ reviewed }) => !reviewed)).toMatchObject([{ userId: seeker.uid }]);
  });

  test("care reaches only the flagged student and marks no record; closing ends the chat for both", async () => {
    const { seeker, helper, moderator, chatId } = await moderatedChat();
    await helper.call("worryAboutPeer", { chatId });
    await actOn(moderator, chatId, seeker, "care");
    await seeker.until(({ activity }) => activity.notices.includes("care") && activity.chat);
    expect((await pushesTo(seeker)).at(-1).kind).toBe("notice");
    expect(await listed(moderator, false)).toEqual([]);

    await actOn(moderator, chatId, seeker, "close_chat");
    for (const peer of [seeker, helper])
      await peer.until(({ activity }) => activity.summary?.ending === "moderator");
    await helper.until(({ user }) => user.chatsHelped === 1);
    expect(helper.activity.notices).toEqual([]);
    expect(await queueOf(moderator)).toMatchObject([{ id: chatId, liveUntil: 0 }]);
  });
});

describe("a suspension", () => {
  test("bites on a token already issued, in a later chat too, until it is lifted", async () => {
    const { campus, helper, moderator, act } = await reportedChat();
    const next = await newStudent(campus);
    await startChat(next, helper);
    await act("warn");
    await act("suspend");
    await helper.call("acknowledgeNotice", { notice: "warning" });

    await next.until(({ activity }) => activity.summary);
    await expect(
      messagesOf({
        ...helper,
        activity: { chat: { id: next.activity.summary.id, seat: next.activity.summary.peer.seat } },
      }),
    ).rejects.toMatchObject(denied);
    await expect(savePreferences(helper.client, helper.uid, { avatarId: "owl" })).rejects.toMatchObject(
      denied,
    );
    await expect(askForChat(helper)).rejects.toMatchObject(refused("suspended"));
    await expect(helper.call("setAvailability", { available: true })).rejects.toMatchObject(
      refused("suspended"),
    );
    expect(await listed(moderator, true)).toMatchObject([{ username: helper.user.username }]);

    await Promise.all([1, 2].map(() => moderator.call("reinstateStudent", { userId: helper.uid })));
    expect((await auditOf(moderator)).map(({ action }) => action)).toEqual(["reinstate", "suspend", "warn"]);
    expect(await listed(moderator, true)).toEqual([]);
    await startChat(next, helper);
  });

  test("takes back an offer, and closes a request", async () => {
    const [offered, asking] = await Promise.all([reportedChat(), reportedChat()]);
    const { id: requestId } = await askForChat(await newStudent(offered.campus));
    await offered.helper.until(({ activity }) => activity.offer);
    await askForChat(asking.helper);
    for (const { act, helper } of [offered, asking]) {
      await act("suspend");
      expect(await helper.until(({ activity }) => activity.barred && activity)).toMatchObject({
        offer: null,
        request: null,
      });
    }
    await expect(offered.helper.call("answerOffer", { requestId, accept: true })).rejects.toMatchObject(
      refused("suspended"),
    );
  });

  test.each([
    ["report, suspend, delete, rejoin"],
    ["report, delete, suspend, rejoin"],
    ["delete, report, suspend, rejoin"],
    ["delete, rejoin, report, suspend"],
  ])("follows the person to a new account with a +tag: %s", async (order) => {
    const { seeker, helper, moderator, chatId } = await moderatedChat();
    let returned;
    const steps = {
      report: () => seeker.call("reportChat", { chatId, reason: "harassment" }),
      suspend: () => actOn(moderator, chatId, helper, "suspend"),
      delete: () => helper.call("deleteAccount", {}),
      rejoin: async () => (returned = await signInAs(helper.email.replace("@", "+again@"))),
    };
    for (const step of order.split(", ")) await steps[step]();

    expect(returned.uid).not.toBe(helper.uid);
    await expect(askForChat(returned)).rejects.toMatchObject(refused("suspended"));
    expect(await listed(moderator, true)).toMatchObject([{ userId: returned.uid }]);
    await moderator.call("reinstateStudent", { userId: returned.uid });
    await askForChat(returned);
  });

  test("a warning given between two accounts waits on the new one", async () => {
    const { helper, act } = await reportedChat();
    await helper.call("deleteAccount", {});
    await act("warn");
    const { user, activity } = await signInAs(helper.email);
    expect([user.status, activity.notices]).toEqual(["warned", ["warning"]]);
  });
});

describe("access", () => {
  test("a student, an editor, another campus's moderator and a former one can neither read nor act", async () => {
    const { campus, seeker, helper, moderator, chatId, act } = await reportedChat();
    const version = await act("suspend");
    const [editor, former, elsewhere] = await Promise.all([
      newStudent(campus),
      newModerator(campus),
      newCampus().then(newModerator),
    ]);
    await setRole(services, editor.email, "editor");
    await editor.client.auth.currentUser.getIdToken(true);
    await setRole(services, former.email, "student");
    expect((await former.client.auth.currentUser.getIdTokenResult()).claims.role).toBe("moderator");

    const aboutThisCampus = [
      ["actOnCase", { caseId: chatId, version, userId: helper.uid, action: "share" }],
      ["caseStandings", { caseId: chatId }],
      ["reinstateStudent", { userId: helper.uid }],
    ];
    const aboutTheirOwn = [
      ["listStudents", { suspended: true }],
      ["campusInsights", {}],
    ];
    for (const outsider of [seeker, editor, former, elsewhere]) {
      await expect(fileOf({ ...outsider, user: moderator.user }, chatId)).rejects.toMatchObject(denied);
      for (const [name, input] of [...aboutThisCampus, ...(outsider === elsewhere ? [] : aboutTheirOwn)]) {
        await expect(outsider.call(name, input), name).rejects.toMatchObject(refused("not_allowed"));
      }
    }
    expect(await listed(elsewhere, true)).toEqual([]);
    expect(await auditOf(moderator)).toHaveLength(1);
  });

  test("someone who has since become a moderator cannot decide their own item", async () => {
    const { helper, chatId } = await reportedChat();
    await setRole(services, helper.email, "moderator");
    await expect(
      helper.call("actOnCase", { caseId: chatId, version: 1, userId: helper.uid, action: "dismiss" }),
    ).rejects.toMatchObject(refused("own_case"));
  });

  test("nothing that reaches a moderator holds an address or its hash", async () => {
    const { seeker, helper, moderator, chatId } = await moderatedChat();
    await say(helper, `you're pathetic, write to ${helper.email}`);
    await seeker.call("reportChat", { chatId, reason: "toxic", details: `Reach me at ${seeker.email}` });
    await actOn(moderator, chatId, helper, "suspend");
    const seen = JSON.stringify([
      await fileOf(moderator, chatId),
      await auditOf(moderator),
      await moderator.call("listStudents", { suspended: true }),
      await moderator.call("caseStandings", { caseId: chatId }),
    ]);
    for (const { email, user } of [seeker, helper]) {
      expect(seen).toContain(user.username);
      expect(seen).not.toContain(email.split("@")[0]);
      expect(seen).not.toContain(user.mailboxId);
    }
  });

  test("the list of students pages through decisions made in the same millisecond", async () => {
    const campus = await newCampus();
    const moderator = await newModerator(campus);
    const ids = Array.from({ length: limits.moderationPage + 2 }, (_, at) => `${campus.id}-${at}`);
    const record = {
      suspended: true,
      warnedAt: [],
      dueAt: null,
      listing: { campusId: campus.id, decidedAt: 1 },
    };
    await Promise.all(ids.map((userId) => services.db.collection("mailboxes").add({ ...record, userId })));
    const first = await moderator.call("listStudents", { suspended: true });
    const second = await moderator.call("listStudents", { suspended: true, after: first.next });
    expect([...first.students, ...second.students].map(({ userId }) => userId)).toEqual(ids.toSorted());
    expect([second.students.length, second.next]).toEqual([2, null]);
  });
});
