import { limits, MINUTE_MS } from "@porchlight/domain/limits";
import { expect, test } from "vitest";
import { fieldOverrides } from "../../firestore.indexes.json";
import { chatPair } from "../support/chatPair";
import { ageRoster, store } from "../support/matching";
import { newCampus, newHelper, say, type Student } from "../support/students";

async function getRosterEntry({ uid }: Student) {
  return (await store.roster.doc(uid).get()).data();
}

function isExemptFromIndexing(collection: string, field: string) {
  return fieldOverrides.some(
    ({ collectionGroup, fieldPath }) => collectionGroup === collection && ["*", field].includes(fieldPath),
  );
}

test("dueAt is the only timestamp of a chat's top-level documents with a single-field index", async () => {
  const { seeker, helper, chatId } = await chatPair();
  await say(seeker, "I feel hopeless");
  await helper.call("reportChat", { chatId, reason: "spam", details: "" });
  const documents = await Promise.all([
    ...[store.chats, store.requests, store.tallies, store.cases].map((collection) =>
      collection.doc(chatId).get(),
    ),
    ...[store.users, store.roster].map((collection) => collection.doc(helper.uid).get()),
    ...[store.flags, store.reports].map(
      async (collection) => (await collection.where("caseId", "==", chatId).get()).docs[0],
    ),
  ]);

  const indexedTimestamps = documents.flatMap((document) =>
    Object.keys(document.data())
      .filter(
        (field) => /(At|Until|Times)$/.test(field) && !isExemptFromIndexing(document.ref.parent.id, field),
      )
      .map((field) => `${document.ref.parent.id}.${field}`),
  );
  expect(indexedTimestamps).toEqual(["chats.dueAt", "chatRequests.dueAt", "roster.dueAt"]);
});

test("renewing a lease does not write to the dueAt index", async () => {
  const helper = await newHelper(await newCampus());
  const before = await getRosterEntry(helper);
  await helper.call("renewLease", {});
  const after = await getRosterEntry(helper);
  expect(after.leaseUntil).toBeGreaterThan(before.leaseUntil);
  expect(after.dueAt).toBe(before.dueAt);
});

test("the sweep delists a helper within ten minutes of their lease lapsing", async () => {
  const helper = await newHelper(await newCampus());
  await ageRoster(helper, limits.leaseMs + 10 * MINUTE_MS);
  expect(await getRosterEntry(helper)).toMatchObject({ keys: [], dueAt: null });
});
