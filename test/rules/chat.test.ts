import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { limits } from "@porchlight/domain/limits";
import { serverTimestamp } from "firebase/firestore";
import { beforeEach, describe, test } from "vitest";
import { rules } from "../support/rules";

const as = (uid, claims = {}) =>
  rules.authenticatedContext(uid, { email_verified: true, ...claims }).firestore();
const [seeker, helper] = [as("seeker"), as("helper")];
const outsiders = Object.entries({
  "a visitor": rules.unauthenticatedContext().firestore(),
  "the seeker unverified": as("seeker", { email_verified: false }),
  "another student": as("stranger"),
  "the campus's moderator": as("moderator", { role: "moderator" }),
});

const ID = "message-1";
const seed = (documents) =>
  rules.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    const batch = db.batch();
    for (const [path, fields] of Object.entries(documents)) batch.set(db.doc(path), fields, { merge: true });
    await batch.commit();
  });

const inbox = (db, seat) => db.collection("chats/c/messages").where("audience", "array-contains", seat).get();
const mark = (db, seat, fields = { seenAt: serverTimestamp() }) =>
  db.doc(`chats/c/marks/${seat}`).set(fields, { merge: true });

function hold(db, { ids = [ID], held = {}, sender = {} } = {}) {
  const batch = db.batch();
  if (sender)
    batch.update(db.doc("chats/c/senders/seeker"), {
      budgetAt: Date.now() + 15_000,
      spentOn: ids[0],
      ...sender,
    });
  for (const id of ids)
    batch.set(db.doc(`chats/c/held/${id}`), {
      ownerId: "seeker",
      body: "hi",
      createdAt: serverTimestamp(),
      ...held,
    });
  return batch.commit();
}

const release = (db, changes = {}, id = "held-one") =>
  db.doc(`chats/c/messages/${id}`).set({
    senderId: "s",
    kind: "text",
    body: "hi",
    audience: ["s", "h"],
    delivery: "unchecked",
    flagLevel: "none",
    createdAt: serverTimestamp(),
    ...changes,
  });
const peerSeesOutage = () => mark(helper, "h", { checkDownAt: serverTimestamp() });

beforeEach(async () => {
  await rules.clearFirestore();
  const student = { campusId: "north", role: "student", status: "active" };
  const endsAt = Date.now() + limits.chatMs;
  await seed({
    "users/seeker": student,
    "users/helper": student,
    "users/stranger": student,
    "users/moderator": { ...student, role: "moderator" },
    "chats/c": {
      campusId: "north",
      seekerId: "seeker",
      helperId: "helper",
      seats: { seeker: { id: "s" }, helper: { id: "h" } },
      endsAt,
      endedAt: null,
    },
    "chats/c/senders/seeker": { seat: "s", peerSeat: "h", openUntil: endsAt, budgetAt: 0, spentOn: null },
    "chats/c/messages/shared": { senderId: "s", body: "hello", audience: ["s", "h"] },
    "chats/c/messages/withheld": { senderId: "s", body: "cruel", audience: ["s"] },
    "chats/c/held/held-one": { ownerId: "seeker", body: "hi" },
  });
});

describe("reading", () => {
  test("each peer reads their own audience, and nothing else", async () => {
    await assertSucceeds(inbox(helper, "h"));
    await assertFails(inbox(helper, "s"));
    for (const part of ["messages", "held", "senders", "marks"])
      await assertFails(helper.collection(`chats/c/${part}`).get());
    await assertFails(helper.collectionGroup("messages").where("audience", "array-contains", "s").get());
    await assertFails(helper.doc("chats/c").get());
  });

  test.each(["messages/withheld", "held/held-one", "senders/seeker"])(
    "%s is its owner's alone",
    async (path) => {
      await assertSucceeds(seeker.doc(`chats/c/${path}`).get());
      await assertFails(helper.doc(`chats/c/${path}`).get());
    },
  );

  test.each(["endedAt", "endsAt"])("messages can be read for ten minutes after %s", async (field) => {
    await seed({ "chats/c": { [field]: Date.now() - limits.transcriptMs + 30_000 } });
    await assertSucceeds(inbox(seeker, "s"));
    await seed({ "chats/c": { [field]: Date.now() - limits.transcriptMs - 60_000 } });
    await assertFails(inbox(seeker, "s"));
  });
});

describe("who may take part", () => {
  const writes = (db) => [() => mark(db, "s"), () => hold(db), () => release(db)];
  beforeEach(peerSeesOutage);

  test("a peer in a live chat", async () => {
    for (const write of writes(seeker)) await assertSucceeds(write());
    await assertSucceeds(seeker.doc("chats/c/marks/h").get());
  });

  test.each(outsiders)("not %s", async (_name, db) => {
    for (const write of writes(db)) await assertFails(write());
    await assertFails(inbox(db, "s"));
    await assertFails(db.doc("chats/c/marks/h").get());
  });

  test.each([
    ["after End", { "chats/c": { endedAt: Date.now() } }],
    ["after zero, however late the timer", { "chats/c": { endsAt: Date.now() } }],
    ["when suspended", { "users/seeker": { status: "suspended" } }],
  ])("nobody writes %s", async (_name, documents) => {
    await seed(documents);
    for (const write of writes(seeker)) await assertFails(write());
  });
});

describe("holding a message", () => {
  test("length is counted in code points, as the app counts it", async () => {
    await assertFails(hold(seeker, { held: { body: "😀".repeat(limits.messageLength + 1) } }));
    await assertSucceeds(hold(seeker, { held: { body: "😀\n".repeat(limits.messageLength / 2) } }));
  });

  test.each([
    ["blank text", { held: { body: " \n" } }],
    ["text that is not text", { held: { body: 7 } }],
    ["another's name", { held: { ownerId: "helper" } }],
    ["a time of its own", { held: { createdAt: new Date() } }],
    ["an extra field", { held: { kind: "safety" } }],
    ["a card's id", { ids: [`${ID}.card`] }],
    ["the id of one that is already held", { ids: ["held-one"] }],
    ["no spend", { sender: null }],
    ["two on one spend", { ids: [ID, "message-2"] }],
    ["a spend in the past", { sender: { budgetAt: 1000 } }],
    ["a longer chat thrown in", { sender: { openUntil: 9e12 } }],
    ["another seat thrown in", { sender: { seat: "h" } }],
  ])("is refused with %s", (_name, changes) => assertFails(hold(seeker, changes)));

  test("stops at the end of the burst, and the budget cannot be wound back", async () => {
    const budgetAt = Date.now() + (limits.messageBurst + 10) * limits.messageIntervalMs;
    await seed({ "chats/c/senders/seeker": { budgetAt } });
    await assertFails(hold(seeker, { sender: { budgetAt: budgetAt + limits.messageIntervalMs } }));
    await assertFails(hold(seeker));
    await assertFails(seeker.doc("chats/c/senders/seeker").delete());
  });

  test("cannot be undone, so the check will see it", async () => {
    await assertFails(seeker.doc("chats/c/held/held-one").delete());
    await assertFails(seeker.doc("chats/c/held/held-one").update({ body: "kind" }));
  });
});

describe("releasing a message unchecked", () => {
  test("needs the peer's fresh word that the check is down", async () => {
    await assertFails(release(seeker));
    await mark(seeker, "s", { checkDownAt: serverTimestamp() });
    await mark(helper, "h");
    await assertFails(release(seeker));
    await assertFails(mark(seeker, "h", { checkDownAt: serverTimestamp() }));
    await seed({ "chats/c/marks/h": { checkDownAt: new Date(Date.now() - limits.outageMarkMs) } });
    await assertFails(release(seeker));
    await peerSeesOutage();
    await mark(helper, "h", { checkDownAt: null });
    await assertFails(release(seeker));
    await peerSeesOutage();
    await assertSucceeds(release(seeker));
  });

  test("passes on only the held text, as its sender's and as unchecked", async () => {
    await peerSeesOutage();
    const forgeries = [
      { senderId: "h" },
      { senderId: "system" },
      { kind: "safety" },
      { body: "something else" },
      { audience: ["h"] },
      { delivery: "delivered" },
      { flagLevel: "emergency" },
      { createdAt: new Date() },
      { about: "h" },
    ];
    for (const forgery of forgeries) await assertFails(release(seeker, forgery));
    await assertFails(release(seeker, {}, "never-held"));
    await mark(seeker, "s", { checkDownAt: serverTimestamp() });
    await assertFails(release(helper, { senderId: "h", audience: ["h", "s"] }));
    await assertSucceeds(release(seeker));
  });

  test("no message can be changed or removed", async () => {
    await peerSeesOutage();
    await assertFails(seeker.doc("chats/c/messages/withheld").update({ audience: ["s", "h"] }));
    await assertFails(seeker.doc("chats/c/messages/shared").delete());
  });
});

test("a mark holds the server's time or nothing, so it cannot carry words", async () => {
  await assertSucceeds(mark(seeker, "s", { typingAt: serverTimestamp() }));
  await assertSucceeds(mark(seeker, "s", { seenAt: null }));
  await assertFails(mark(seeker, "s", { typingAt: "words" }));
  await assertFails(mark(seeker, "s", { note: "words" }));
  await assertFails(mark(seeker, "s", { checkDownAt: new Date(Date.now() + limits.chatMs) }));
});
