import { once } from "node:events";
import { urlOf } from "./addresses";
import { sampleAccounts, sampleCampuses } from "./samples";
import { expo } from "./stack/expo";
import { opensPort } from "./stack/prerequisites";
import { addressesOf, fromRoot } from "./stack/settings";
import { SetupError } from "./stack/SetupError";
import { startStack } from "./stack/startStack";
import { execaNode } from "execa";

const stopping = new AbortController();
const stopped = once(stopping.signal, "abort");
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stopping.abort());

function welcome(url: string): string {
  const domains = sampleCampuses.map(({ emailDomains }) => `@${emailDomains[0]}`).join(" or ");
  return `
Porchlight is running at ${url}

  Sign in with any address ending in ${domains}. Its mail arrives in the app's Dev panel.
  Sample accounts: ${Object.values(sampleAccounts)
    .map(({ email }) => email)
    .join(", ")}
  Each browser tab can be a different student. Ctrl-C stops everything and keeps your data.
`;
}

async function run(): Promise<void> {
  const addresses = addressesOf("dev");
  console.log("Starting the Firebase emulators…");
  const stack = await startStack("dev");
  const untilStopped = {
    cancelSignal: stopping.signal,
    reject: false,
    stdout: "inherit",
    stderr: "inherit",
  } as const;
  const metro = expo("dev/app", ["start", "--localhost", `--port=${addresses.ports.app}`], untilStopped);
  try {
    const seeding = await execaNode(fromRoot("dev/seed/seed.ts"), untilStopped);
    if (stopping.signal.aborted) return;
    if (seeding.failed) console.error("Some sample data could not be loaded: see above.");
    if (await opensPort(metro, addresses.ports.app)) console.log(welcome(urlOf(addresses, "app")));
    await Promise.race([stopped, metro, stack.ended]);
    if (!stopping.signal.aborted) throw new SetupError("Expo or the emulators stopped: see above.");
  } finally {
    console.log("Saving your data and stopping…");
    stopping.abort();
    await Promise.all([metro, stack.stop()]);
  }
}

try {
  await run();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
