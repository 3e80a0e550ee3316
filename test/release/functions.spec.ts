import { cp, mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, test } from "@playwright/test";
import { createFunctions } from "@porchlight/functions/functions";
import { execa } from "execa";
import { emulatorEnvironment } from "../../dev/adminServices";
import { fromRoot } from "../../dev/stack/settings";
import { addresses } from "../support/stack";
import { expectOnlyShippedCode } from "./release";

const built = fromRoot("apps/functions/dist");

test.beforeAll(() => execa("npm", ["run", "build"], { cwd: fromRoot("apps/functions") }));

test("the functions hold nothing of dev/ or test/", () =>
  expectOnlyShippedCode(built, built, "apps/functions/entry/index.ts"));

test("the functions folder installs and loads outside the checkout", async () => {
  const cwd = await mkdtemp(path.join(tmpdir(), "porchlight-functions-"));
  try {
    await cp(built, cwd, { recursive: true });
    await execa("npm", ["install", "--prefer-offline", "--no-audit", "--no-fund"], { cwd });
    // This is how the Firebase CLI learns what to deploy.
    await execa("firebase-functions", {
      cwd,
      preferLocal: true,
      env: { ...emulatorEnvironment(addresses), FUNCTIONS_MANIFEST_OUTPUT_PATH: "manifest.json" },
    });
    const { endpoints, params } = JSON.parse(await readFile(path.join(cwd, "manifest.json"), "utf8"));

    expect(Object.keys(endpoints).sort()).toEqual(
      [...Object.keys(createFunctions({})), "settleEachMinute", "settleOnTime"].sort(),
    );
    for (const endpoint of Object.values(endpoints)) {
      expect([endpoint.region].flat()).toEqual(["{{ params.REGION }}"]);
      expect(endpoint.secretEnvironmentVariables).toContainEqual({ key: "MAILBOX_SECRET" });
    }
    expect(endpoints).toMatchObject({
      sendMessage: { minInstances: "{{ params.WARM_SENDERS }}" },
      settleOnTime: { taskQueueTrigger: {} },
      settleEachMinute: { scheduleTrigger: { schedule: "every 1 minutes" } },
    });

    const example = await readFile(fromRoot("apps/functions/.env.example"), "utf8");
    for (const { name } of params) expect(example).toContain(name);
  } finally {
    await rm(cwd, { recursive: true });
  }
});
