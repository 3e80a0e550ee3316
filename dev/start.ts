import { once } from "node:events";
import { get } from "node:http";
import { text } from "node:stream/consumers";
import { retry } from "es-toolkit";
import { execaNode } from "execa";
import { type Addresses, LOOPBACK, urlOf } from "./addresses";
import { sampleAccounts, sampleCampuses } from "./samples";
import { bundleDevApp } from "./stack/expo";
import { opensPort } from "./stack/prerequisites";
import { addressesOf, fromRoot } from "./stack/settings";
import { SetupError } from "./stack/SetupError";
import { startStack } from "./stack/startStack";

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

/** Asks for the page's script as a browser would, so that the address works as soon as it is printed. */
async function warmUp(metro: PromiseLike<unknown>, addresses: Addresses): Promise<boolean> {
  if (!(await opensPort(metro, addresses.host, addresses.ports.app))) return false;
  console.log("Bundling the app, which takes a minute or two the first time…");
  const read = async (path: string): Promise<string> => {
    const [response] = await once(
      get(urlOf(addresses, "app") + path, { signal: stopping.signal }),
      "response",
    );
    return text(response);
  };
  // Expo binds the port briefly to check that it is free, so the first connection can be refused.
  const html = await retry(() => read("/?platform=web"), {
    retries: 60,
    delay: 500,
    signal: stopping.signal,
  });
  const script = /<script src="([^"]+)"/.exec(html)?.[1];
  if (script) await read(script);
  return true;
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
  const reach = addresses.host === LOOPBACK ? "--localhost" : "--lan";
  const metro = bundleDevApp(["start", reach, `--port=${addresses.ports.app}`], {
    ...untilStopped,
    // With lazy bundling, each `import()` would wait for Metro on first use.
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: addresses.host, EXPO_NO_METRO_LAZY: "1" },
  });
  try {
    const [seeding, serving] = await Promise.all([
      execaNode(fromRoot("dev/seed/seed.ts"), untilStopped),
      warmUp(metro, addresses),
    ]);
    if (stopping.signal.aborted) return;
    if (seeding.failed) console.error("Some sample data could not be loaded: see above.");
    if (serving) console.log(welcome(urlOf(addresses, "app")));
    await Promise.race([stopped, metro, stack.ended]);
    throw new SetupError("Expo or the emulators stopped: see above.");
  } catch (error) {
    if (!stopping.signal.aborted) throw error;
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
