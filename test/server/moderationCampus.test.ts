import { randomUUID } from "node:crypto";
import { watchAuditLog, watchOwnResources } from "@porchlight/client/moderation";
import { finishedWeeks, WEEK_MS } from "@porchlight/domain/insights";
import { expect, test } from "vitest";
import { deskOf, firstAnswer } from "../support/moderation";
import { services } from "../support/services";
import { newCampus, newModerator, newStudent } from "../support/students";

const form = {
  name: "  Counseling  Center ",
  kind: "counseling",
  description: "",
  phone: "(202) 555–0143 x12",
  text: "",
  url: "Counseling.example.edu/hours",
  hours: "",
  pinned: false,
};

const campus = await newCampus();
const [moderator, student, elsewhere] = await Promise.all([
  newModerator(campus),
  newStudent(campus),
  newCampus().then(newModerator),
]);
const studentSees = () => firstAnswer((watcher) => watchOwnResources(deskOf(student), watcher));

test("a moderator adds, edits, pins and removes a resource, each on the record", async () => {
  const id = randomUUID();
  await expect(
    moderator.call("addResource", { id, form: { ...form, url: "javascript:alert(1)" } }),
  ).rejects.toThrow("web address");
  await moderator.call("addResource", { id, form });
  expect(await studentSees()).toMatchObject([
    {
      name: "Counseling Center",
      phone: "(202) 555-0143 ext. 12",
      url: "https://counseling.example.edu/hours",
    },
  ]);
  await moderator.call("editResource", { id, form: { ...form, phone: "", hours: "9 to 5" } });
  await moderator.call("pinResource", { id, pinned: true });
  expect(await studentSees()).toMatchObject([{ phone: null, hours: "9 to 5", pinned: true }]);

  await moderator.call("removeResource", { id });
  await expect(moderator.call("editResource", { id, form })).rejects.toMatchObject({
    reason: "resource_gone",
  });
  expect(await studentSees()).toEqual([]);
  const log = await firstAnswer((watcher) => watchAuditLog(deskOf(moderator), 10, watcher));
  expect(log.map(({ action }) => action)).toEqual([
    "remove_resource",
    "pin_resource",
    "edit_resource",
    "add_resource",
  ]);
});

test("only its own campus's moderators can change a resource, and none can change a shared one", async () => {
  const own = randomUUID();
  await moderator.call("addResource", { id: own, form });
  const [shared] = (await services.db.collection("resources").where("campusId", "==", null).limit(1).get())
    .docs;
  for (const [caller, id] of [
    [student, own],
    [elsewhere, own],
    [moderator, shared.id],
  ]) {
    for (const name of ["addResource", "editResource", "pinResource", "removeResource"]) {
      await expect(caller.call(name, { id, form, pinned: true }), name).rejects.toMatchObject({
        reason: "not_allowed",
      });
    }
  }
});

test("insights total a campus's finished weeks and hide small counts", async () => {
  const [weekBefore, lastWeek] = finishedWeeks(Date.now()).slice(-2);
  const batch = services.db.batch();
  const tally = (count, fields) => {
    const usual = {
      campusId: campus.id,
      createdAt: lastWeek,
      topicId: "sleep",
      matched: 1,
      waitSeconds: 30,
      helpingSeconds: 600,
    };
    for (let at = 0; at < count; at++)
      batch.create(services.db.collection("tallies").doc(), { ...usual, ...fields });
  };
  tally(10, {});
  tally(5, { topicId: "money", createdAt: lastWeek + WEEK_MS - 1, waitSeconds: 90 });
  tally(3, { topicId: "grief", matched: 0, waitSeconds: 0, helpingSeconds: 0 });
  tally(2, { topicId: "identity", matched: 0, waitSeconds: 0, helpingSeconds: 0 });
  tally(4, { createdAt: weekBefore });
  tally(6, { createdAt: lastWeek + WEEK_MS });
  tally(6, { campusId: elsewhere.user.campusId });
  await batch.commit();

  expect((await moderator.call("campusInsights", {})).slice(-2)).toEqual([
    {
      startsAt: weekBefore,
      requests: null,
      matched: null,
      averageWaitSeconds: null,
      helpingMinutes: null,
      topics: [],
    },
    {
      startsAt: lastWeek,
      requests: 20,
      matched: { percent: 75, exact: true },
      averageWaitSeconds: 50,
      helpingMinutes: 150,
      topics: [
        { topicId: "sleep", count: 10 },
        { topicId: "money", count: 5 },
      ],
    },
  ]);
});
