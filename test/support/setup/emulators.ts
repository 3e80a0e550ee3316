import { readFile } from "node:fs/promises";
import { firebaseOptions, urlOf } from "../../../dev/addresses";
import { fetchJson } from "../../../dev/fetchJson";
import { seedContent } from "../../../dev/seed/content";
import { isListening } from "../../../dev/stack/prerequisites";
import { fromRoot } from "../../../dev/stack/settings";
import { SetupError } from "../../../dev/stack/SetupError";
import { startStack } from "../../../dev/stack/startStack";
import { type IndexUsage, missingIndexes } from "../indexUsage";
import { services } from "../services";
import { addresses, attached } from "../stack";

/** The emulator answers any query, but Firestore refuses one that has no index. */
async function checkIndexes() {
  const project = `projects/${firebaseOptions.projectId}`;
  const usage = await fetchJson<IndexUsage>(
    `${urlOf(addresses, "firestore")}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { indexes } = JSON.parse(await readFile(fromRoot("firestore.indexes.json"), "utf8"));
  const missing = missingIndexes(usage, indexes);
  if (missing.length > 0) {
    // Vitest only prints an error from a teardown.
    process.exitCode = 1;
    throw new SetupError(`firestore.indexes.json lacks indexes that the tests used:\n${missing.join("\n")}`);
  }
}

/** Starts and seeds the emulators. Returns the teardown, which also checks the indexes that were used. */
export async function startTestStack(functionsEntry?: string): Promise<() => Promise<void>> {
  if (attached && !(await isListening(addresses.host, addresses.ports.standIns))) {
    throw new SetupError("PORCHLIGHT_ATTACH is set, but `npm run dev` is not running on this port offset.");
  }
  // Vitest runs this once for each project, with no module shared between them.
  if (attached || process.env.PORCHLIGHT_TEST_STACK) return async () => {};

  const stack = await startStack("test", functionsEntry);
  process.env.PORCHLIGHT_TEST_STACK = "running";
  await seedContent(services);
  return () => {
    delete process.env.PORCHLIGHT_TEST_STACK;
    return checkIndexes().finally(() => stack.stop());
  };
}

/** In a test run, the JVM's optimizing compiler costs the Firestore emulator more CPU than it saves. */
export function limitJvmCompilation() {
  process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1";
}

/** Global setup for Vitest. */
export default function setUpEmulators() {
  limitJvmCompilation();
  return startTestStack();
}
