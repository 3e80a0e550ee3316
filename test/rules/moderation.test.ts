import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { limits } from "@porchlight/domain/limits";
import { serverTimestamp } from "firebase/firestore";
import { describe, test } from "vitest";
import { rules } from "../support/rules";

const as = (uid, role = "student", email_verified = true) =>
  rules.authenticatedContext(uid, { role, email_verified }).firestore();
const put = (path, fields) =>
  rules.withSecurityRulesDisabled((context) => context.firestore().doc(path).set(fields, { merge: true }));

const accounts = {
  seeker: {},
  helper: {},
  editor: { role: "editor" },
  moderator: { role: "moderator" },
  southern: { role: "moderator", campusId: "south" },
  barred: { role: "moderator", status: "suspended" },
  gone: { role: "moderator", status: "deleted" },
};
const preferences = {
  avatarId: "fox",
  gender: "man",
  languages: ["en"],
  topics: ["sleep"],
  prefSameGender: false,
  prefSameLanguage: false,
};
for (const [uid, fields] of Object.entries(accounts)) {
  await put(`users/${uid}`, {
    ...preferences,
    campusId: "north",
    role: "student",
    status: "active",
    ...fields,
  });
}
await put("chats/one", {
  campusId: "north",
  seekerId: "seeker",
  helperId: "helper",
  seats: { seeker: { id: "left" }, helper: { id: "right" } },
  endsAt: Date.now() + limits.chatMs,
  endedAt: null,
});
await put("chats/one/messages/first", { body: "Hi", audience: ["left", "right"] });

const moderator = as("moderator", "moderator");
const outsiders = {
  "a visitor": rules.unauthenticatedContext().firestore(),
  "the student who reported": as("seeker"),
  "the student who was reported": as("helper"),
  "an editor": as("editor", "editor"),
  "another campus's moderator": as("southern", "moderator"),
  "a former moderator whose token still has the role": as("helper", "moderator"),
  "a moderator whose token lacks the role": as("moderator"),
  "a moderator's unverified account": as("moderator", "moderator", false),
  "a suspended moderator": as("barred", "moderator"),
  "a deleted moderator": as("gone", "moderator"),
};

describe.each(["cases", "flags", "reports", "auditLog"])("%s", async (name) => {
  const fields = { campusId: "north", reporterId: "seeker", reportedId: "helper", userId: "helper" };
  await put(`${name}/one`, fields);
  const northern = (db) => db.collection(name).where("campusId", "==", "north").get();

  test("a moderator reads their own campus's, and no wider", async () => {
    await assertSucceeds(moderator.doc(`${name}/one`).get());
    await assertSucceeds(northern(moderator));
    await assertFails(moderator.collection(name).get());
  });

  test.each(Object.keys(outsiders))("%s reads none", async (who) => {
    await assertFails(outsiders[who].doc(`${name}/one`).get());
    await assertFails(northern(outsiders[who]));
  });

  test("nobody adds, changes or removes one", async () => {
    for (const db of [moderator, ...Object.values(outsiders)]) {
      await assertFails(db.doc(`${name}/two`).set(fields));
      await assertFails(db.doc(`${name}/one`).update({ state: "closed" }));
      await assertFails(db.doc(`${name}/one`).delete());
    }
  });
});

test("a moderator reads no chat, account, mailbox or tally, and sets no status", async () => {
  for (const path of [
    "chats/one/archive/first",
    "chatRequests/one",
    "mailboxes/hash",
    "tallies/one",
    "activity/helper",
  ]) {
    await put(path, { campusId: "north" });
    await assertFails(moderator.doc(path).get());
  }
  for (const path of ["chats/one", "chats/one/messages/first", "users/helper"])
    await assertFails(moderator.doc(path).get());
  await assertFails(moderator.collectionGroup("messages").get());
  await assertFails(moderator.doc("users/helper").update({ status: "suspended" }));
  await assertFails(moderator.doc("resources/new").set({ campusId: "north", name: "Clinic" }));
});

test("a suspension refuses each chat read and each write that the same token was allowed", async () => {
  const helper = as("helper");
  const words = { body: "Hi", createdAt: serverTimestamp() };
  const unchecked = { kind: "text", delivery: "unchecked", flagLevel: "none", ...words };
  const attempts = (id) => [
    () => helper.collection("chats/one/messages").where("audience", "array-contains", "right").get(),
    () => helper.doc("chats/one/marks/left").get(),
    () => helper.doc("chats/one/senders/helper").get(),
    () => helper.doc(`chats/one/held/${id}`).get(),
    () => helper.doc("users/helper").update({ topics: [id] }),
    () => helper.doc("chats/one/marks/right").set({ typingAt: serverTimestamp() }),
    () =>
      helper
        .batch()
        .set(helper.doc(`chats/one/held/${id}-more`), { ...words, ownerId: "helper" })
        .update(helper.doc("chats/one/senders/helper"), {
          budgetAt: Date.now() + 15_000,
          spentOn: `${id}-more`,
        })
        .commit(),
    () =>
      helper
        .doc(`chats/one/messages/${id}`)
        .set({ ...unchecked, senderId: "right", audience: ["right", "left"] }),
  ];
  for (const [status, assert] of [
    ["warned", assertSucceeds],
    ["suspended", assertFails],
  ]) {
    const id = `while-${status}`;
    await put("users/helper", { status });
    await put("chats/one/senders/helper", { budgetAt: 0, spentOn: null });
    await put("chats/one/marks/left", { checkDownAt: serverTimestamp() });
    await put(`chats/one/held/${id}`, { ownerId: "helper", body: "Hi" });
    for (const attempt of attempts(id)) await assert(attempt());
  }
  await assertFails(helper.doc("users/helper").update({ status: "active" }));
  await assertSucceeds(helper.collection("resources").where("campusId", "==", "north").get());
});
