import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { afterAll } from "vitest";
import { fromRoot } from "../../dev/stack/settings";
import { addresses } from "./stack";

// The SDK logs every denied write, and here half of them are meant to be.
setLogLevel("silent");

/** firestore.rules on an empty project of this test file's own, where no function or scheduler runs. */
export const rules = await initializeTestEnvironment({
  projectId: `demo-rules-${randomBytes(4).toString("hex")}`,
  firestore: {
    host: addresses.host,
    port: addresses.ports.firestore,
    rules: await readFile(fromRoot("firestore.rules"), "utf8"),
  },
});

afterAll(() => rules.cleanup());
