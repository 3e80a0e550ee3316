import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { limits } from "@porchlight/domain/limits";
import { avatarIds, genderSchema, languages, preferencesSchema, userSchema } from "@porchlight/domain/user";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { rules } from "../support/rules";

const user = (uid, changes = {}) => ({
  authId: uid,
  campusId: "north",
  mailboxId: `hash-${uid}`,
  role: "student",
  username: "QuietOtter",
  status: "active",
  avatarId: "fox",
  gender: "woman",
  languages: ["en"],
  topics: ["homesick"],
  prefSameGender: false,
  prefSameLanguage: false,
  helperAvailable: false,
  helpingSeconds: 0,
  ...changes,
});

const as = (uid, claims = {}) =>
  rules.authenticatedContext(uid, { email_verified: true, ...claims }).firestore();
const owner = as("owner");
const others = {
  "a visitor": rules.unauthenticatedContext().firestore(),
  "the same account unverified": as("owner", { email_verified: false }),
  "another student": as("peer"),
  "the campus's moderator": as("moderator", { role: "moderator" }),
  "an editor": as("editor", { role: "editor" }),
};
const everyone = Object.entries({ "the owner": owner, ...others });

const personal = ["users/owner", "users/owner/history/one", "activity/owner"];
const serverOnly = [
  "usernames",
  "mailboxes",
  "roster",
  "blocks",
  "chatRequests",
  "tallies",
  "chats",
  "chats/owner/archive",
  "unheardOf",
];

const seed = (documents) =>
  rules.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    const batch = db.batch();
    for (const [path, fields] of Object.entries(documents)) batch.set(db.doc(path), fields);
    await batch.commit();
  });

await seed({
  "campuses/north": { name: "North", emailDomains: ["north.example"], active: true },
  "topics/homesick": { label: "Homesick" },
  "users/peer": user("peer"),
  "users/moderator": user("moderator", { role: "moderator" }),
  "users/editor": user("editor", { role: "editor" }),
  "users/owner": user("owner"),
  "users/owner/history/one": { seconds: 60 },
  "activity/owner": { barred: false },
  ...Object.fromEntries(
    serverOnly.map((collection) => [
      `${collection}/owner`,
      { userId: "owner", seekerId: "owner", campusId: "north" },
    ]),
  ),
});

async function cannotWrite(db, path) {
  await assertFails(db.doc(path).update({ gender: "man" }));
  await assertFails(db.doc(path).delete());
  await assertFails(db.doc(`${path}-new`).set(user("owner")));
}

describe("reading", () => {
  test.each(personal)("only its owner reads %s", async (path) => {
    await assertSucceeds(owner.doc(path).get());
    for (const db of Object.values(others)) await assertFails(db.doc(path).get());
  });

  test("the owner lists their history, and nobody lists students", async () => {
    await assertSucceeds(owner.collection("users/owner/history").get());
    for (const [, db] of everyone) {
      await assertFails(db.collection("users").where("campusId", "==", "north").get());
      await assertFails(db.collection("activity").get());
      await assertFails(db.collectionGroup("history").get());
    }
  });

  test.each(everyone)("%s reads campuses and cannot write them", async (_, db) => {
    await assertSucceeds(db.collection("campuses").get());
    await cannotWrite(db, "campuses/north");
  });

  test("topics need a verified address, and no profile yet", async () => {
    await assertSucceeds(as("newcomer").collection("topics").get());
    await assertFails(as("newcomer", { email_verified: false }).collection("topics").get());
  });

  test.each(serverOnly)("no device reads or writes %s", async (collection) => {
    for (const [, db] of everyone) {
      await assertFails(db.doc(`${collection}/owner`).get());
      await assertFails(db.doc(`${collection}/owner`).set({ userId: "owner" }));
    }
  });
});

describe("writing", () => {
  beforeEach(() => seed({ "users/owner": user("owner") }));
  const save = (changes) => owner.doc("users/owner").update(changes);

  test.each(Object.entries(others))("%s cannot write a student's documents", async (_, db) => {
    for (const path of personal) await cannotWrite(db, path);
  });

  test("the owner cannot make or delete their account, or write their view and history", async () => {
    await assertFails(as("newcomer").doc("users/newcomer").set(user("newcomer")));
    await assertFails(owner.doc("users/owner").delete());
    await cannotWrite(owner, "activity/owner");
    await cannotWrite(owner, "users/owner/history/one");
  });

  test("the owner may pick every avatar, gender and language that the app offers", async () => {
    for (const avatarId of avatarIds) await assertSucceeds(save({ avatarId }));
    for (const gender of genderSchema.options) await assertSucceeds(save({ gender }));
    for (const language of languages) await assertSucceeds(save({ languages: [language] }));
  });

  const serverFields = Object.keys(userSchema.shape).filter((field) => !(field in preferencesSchema.shape));
  test.each([...serverFields, "plan"])("only the server writes %s", async (field) => {
    await assertFails(save({ [field]: "moderator", gender: "man" }));
  });

  test("the rules accept exactly the preferences that the domain accepts", async () => {
    const many = (count) => Array.from({ length: count }, (_, at) => `topic-${at}`);
    const values = [
      true,
      false,
      null,
      1,
      "",
      "owl",
      "man",
      "en",
      {},
      [],
      [""],
      [1],
      ["a/b"],
      [{ a: 1 }],
      ["sleep", 2],
      ["x".repeat(201)],
      ["en", "es"],
      ["sleep"],
      many(limits.topics),
      many(limits.topics + 1),
      languages.slice(0, limits.languages),
      languages.slice(0, limits.languages + 1),
    ];
    const change = fc.tuple(
      fc.constantFrom(...Object.keys(preferencesSchema.shape)),
      fc.constantFrom(...values),
    );
    await fc.assert(
      fc.asyncProperty(fc.noBias(change), async ([field, value]) => {
        const saved = await save({ [field]: value }).then(
          () => true,
          () => false,
        );
        expect(saved).toBe(preferencesSchema.shape[field].safeParse(value).success);
      }),
      { seed: 7, numRuns: 120, examples: values.map((value) => [["topics", value]]) },
    );
  });

  test.each([
    ["warned", assertSucceeds],
    ["suspended", assertFails],
    ["deleted", assertFails],
  ])("a %s student's own write", async (status, assertOutcome) => {
    await seed({ "users/owner": user("owner", { status }) });
    await assertOutcome(save({ gender: "man" }));
  });
});
