import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { DAY_MS, limits } from "@porchlight/domain/limits";
import { beforeAll, describe, test } from "vitest";
import { rules } from "../support/rules";

const users = {
  student: {},
  suspended: { status: "suspended" },
  deleted: { status: "deleted" },
  moderator: { role: "moderator" },
  editor: { role: "editor" },
};
const as = (uid, claims) =>
  rules
    .authenticatedContext(uid, { email_verified: true, role: users[uid]?.role ?? "student", ...claims })
    .firestore();
const student = as("student");
const yesterday = new Date(Date.now() - DAY_MS);
const tomorrow = new Date(Date.now() + DAY_MS);

const readable = {
  "topics/sleep": { label: "Sleep" },
  "keywords/one": { term: "word" },
  "prompts/one": { text: "Go on." },
  "articles/published": { publishedAt: yesterday },
  "resources/shared": { campusId: null },
  "resources/ours": { campusId: "north" },
};
const hidden = {
  "articles/scheduled": { publishedAt: tomorrow },
  "articles/draft": { title: "Draft" },
  "articles/dated-in-text": { publishedAt: "2020-01-01" },
  "resources/theirs": { campusId: "south" },
  "imports/articles:scheduled": { title: "Scheduled" },
};

beforeAll(() =>
  rules.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    for (const [path, fields] of Object.entries({ ...readable, ...hidden })) await db.doc(path).set(fields);
    for (const [uid, changes] of Object.entries(users)) {
      await db.doc(`users/${uid}`).set({ campusId: "north", role: "student", status: "active", ...changes });
    }
  }),
);

describe.each(Object.entries(readable))("%s", (path, fields) => {
  test("is read by members, suspended ones too, and by nobody else", async () => {
    await assertSucceeds(student.doc(path).get());
    await assertSucceeds(as("suspended").doc(path).get());
    await assertFails(rules.unauthenticatedContext().firestore().doc(path).get());
    await assertFails(as("student", { email_verified: false }).doc(path).get());
    // Profile setup lists the topics before there is a profile.
    const withoutProfile = path.startsWith("topics/") ? assertSucceeds : assertFails;
    await withoutProfile(as("newcomer").doc(path).get());
    await withoutProfile(as("deleted").doc(path).get());
  });

  test.each(["student", "moderator", "editor"])("is read-only to the %s", async (uid) => {
    const db = as(uid);
    await assertFails(db.doc(`${path}-new`).set(fields));
    await assertFails(db.doc(path).update({ title: "Changed" }));
    await assertFails(db.doc(path).delete());
  });
});

test.each(Object.keys(hidden))("%s is hidden", async (path) => {
  for (const db of [student, as("moderator"), as("editor")]) await assertFails(db.doc(path).get());
});

test("a list is allowed only if it cannot hold anything hidden", async () => {
  const [articles, resources] = [student.collection("articles"), student.collection("resources")];
  await assertSucceeds(articles.where("publishedAt", "<=", yesterday).get());
  await assertSucceeds(resources.where("campusId", "==", "north").get());
  await assertSucceeds(resources.where("campusId", "==", null).get());
  for (const list of [
    articles,
    articles.where("publishedAt", "<=", tomorrow),
    resources,
    resources.where("campusId", "==", "south"),
  ]) {
    await assertFails(list.get());
  }
});

describe("saved articles", () => {
  const ids = (count) => Array.from({ length: count }, (_, index) => `article-${index}`);
  const save = (db, savedArticles, uid = "student") => db.doc(`users/${uid}`).update({ savedArticles });

  test.each([0, 1, limits.savedArticles])("the owner may keep %i", (count) =>
    assertSucceeds(save(student, ids(count))),
  );

  test.each([
    ["too many", ids(limits.savedArticles + 1)],
    ["text", "published"],
    ["null", null],
    ["a number among them", ["a", 1]],
    ["a map among them", [{ id: "a" }]],
    ["an empty id", [""]],
    ["a long id", ["x".repeat(201)]],
  ])("%s is refused", (_name, value) => assertFails(save(student, value)));

  test("no other field changes with them", () =>
    assertFails(student.doc("users/student").update({ savedArticles: ["a"], role: "moderator" })));

  test("nobody else reads or changes them, and a suspended owner cannot change them", async () => {
    for (const db of [as("moderator"), as("editor"), as("student", { email_verified: false })]) {
      await assertFails(db.doc("users/student").get());
      await assertFails(save(db, ["a"]));
    }
    await assertFails(save(as("suspended"), ["a"], "suspended"));
  });
});
