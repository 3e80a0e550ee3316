import { setTimeout } from "node:timers/promises";
import { HOUR_MS, MINUTE_MS } from "@porchlight/domain/limits";
import { getKeywordList } from "@porchlight/functions/safety/screenCache";
import { screenText } from "@porchlight/functions/safety/screenText";
import { warn } from "firebase-functions/logger";
import { expect, onTestFinished, test, vi } from "vitest";
import { store } from "../support/matching";
import { services } from "../support/services";

vi.mock("firebase-functions/logger");

let clockOffsetMs = 0;
const getRealTime = performance.now.bind(performance);
vi.spyOn(performance, "now").mockImplementation(() => getRealTime() + clockOffsetMs);

async function advanceClock(durationMs: number) {
  clockOffsetMs += durationMs;
  // The cache reads the clock at most once a millisecond.
  await setTimeout(5);
}

async function writeAndAwaitTrigger(write: () => Promise<unknown>) {
  const getRevision = async () => (await store.revisions.doc("keywords").get()).data()?.id;
  const previousRevision = await getRevision();
  await write();
  await expect.poll(getRevision).not.toBe(previousRevision);
}

async function addKeyword(id: string, fields: object) {
  const ref = store.keywords.doc(id);
  onTestFinished(async () => {
    if ((await ref.get()).exists) await writeAndAwaitTrigger(() => ref.delete());
  });
  await writeAndAwaitTrigger(() => ref.set(fields));
}

async function getCrisisAfter(durationMs: number, text = "A Purple  ZEPPELIN!") {
  await advanceClock(durationMs);
  return (await screenText(services.db, "any-campus", text)).crisis;
}

test("an editor's change counts within a minute", async () => {
  expect(await getCrisisAfter(MINUTE_MS)).toBe("none");
  await addKeyword("test-good", { term: " purple zeppelin", level: "Emergency " });
  expect(await getCrisisAfter(0), "the list is not read for each message").toBe("none");
  expect(await getCrisisAfter(MINUTE_MS)).toBe("emergency");

  await writeAndAwaitTrigger(() => store.keywords.doc("test-good").delete());
  expect(await getCrisisAfter(MINUTE_MS)).toBe("none");
});

test("a malformed keyword is skipped and logged", async () => {
  await addKeyword("test-malformed", { term: "green blimp", level: "urgent" });
  expect(await getCrisisAfter(MINUTE_MS, "green blimp")).toBe("none");
  expect(await getCrisisAfter(0, "I want to kill myself")).toBe("emergency");
  expect(warn).toHaveBeenCalledExactlyOnceWith("Skipped a malformed keyword", {
    id: "test-malformed",
    fields: ["level"],
  });
});

test("an unchanged keyword list is read again only after an hour", async () => {
  await advanceClock(HOUR_MS);
  const list = await getKeywordList(services.db);
  await advanceClock(MINUTE_MS);
  expect(await getKeywordList(services.db)).toBe(list);
  await advanceClock(HOUR_MS);
  expect(await getKeywordList(services.db)).not.toBe(list);
});

test("resources are queried only for text that has something to mask", async () => {
  const queryResources = vi.spyOn(store.resources, "where");
  await screenText(services.db, "uncached-campus", "See you tomorrow");
  expect(queryResources).not.toHaveBeenCalled();
  await screenText(services.db, "uncached-campus", "Call 415-555-0134");
  expect(queryResources).toHaveBeenCalledWith("campusId", "==", "uncached-campus");
});
