import { setTimeout as pause } from "node:timers/promises";
import { MINUTE_MS } from "@porchlight/domain/limits";
import { screenText } from "@porchlight/functions/safety/screenText";
import { warn } from "firebase-functions/logger";
import { expect, onTestFinished, test, vi } from "vitest";
import { services } from "../support/services";

vi.mock("firebase-functions/logger");

test("an editor's change counts within a minute, and a malformed keyword is skipped and logged", async () => {
  const [good, malformed] = [
    services.db.doc("keywords/test-good"),
    services.db.doc("keywords/test-malformed"),
  ];
  onTestFinished(async () => void (await Promise.all([good.delete(), malformed.delete()])));

  let skipped = 0;
  const realNow = performance.now.bind(performance);
  vi.spyOn(performance, "now").mockImplementation(() => realNow() + skipped);
  async function crisisAfter(ms: number, text = "A Purple  ZEPPELIN!") {
    skipped += ms;
    // The cache looks at the clock at most once a millisecond.
    await pause(5);
    return (await screenText(services.db, "any-campus", text)).crisis;
  }

  expect(await crisisAfter(0)).toBe("none");
  await good.set({ term: " purple zeppelin", level: "Emergency " });
  await malformed.set({ term: "green blimp", level: "urgent" });
  expect(await crisisAfter(0), "the list is not read for each message").toBe("none");

  expect(await crisisAfter(MINUTE_MS)).toBe("emergency");
  expect(await crisisAfter(0, "green blimp")).toBe("none");
  expect(await crisisAfter(0, "I want to kill myself")).toBe("emergency");
  expect(warn).toHaveBeenCalledExactlyOnceWith("Skipped a malformed keyword", {
    id: "test-malformed",
    fields: ["level"],
  });

  await good.delete();
  expect(await crisisAfter(MINUTE_MS)).toBe("none");
});
