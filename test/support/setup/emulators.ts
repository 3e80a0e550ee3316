import { seedContent } from "../../../dev/seed/content";
import { isListening } from "../../../dev/stack/prerequisites";
import { SetupError } from "../../../dev/stack/SetupError";
import { startStack } from "../../../dev/stack/startStack";
import { services } from "../services";
import { addresses, attached } from "../stack";

/** Global setup for every runner that needs the emulators. Returns its teardown. */
export default async function setUpEmulators(): Promise<() => Promise<void>> {
  if (attached && !(await isListening(addresses.ports.standIns))) {
    throw new SetupError("PORCHLIGHT_ATTACH is set, but `npm run dev` is not running on this port offset.");
  }
  // Vitest runs this once for each project, with no module shared between them.
  if (attached || process.env.PORCHLIGHT_TEST_STACK) return async () => {};

  const stack = await startStack("test");
  process.env.PORCHLIGHT_TEST_STACK = "running";
  await seedContent(services);
  return () => stack.stop();
}
