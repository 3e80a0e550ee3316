import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Addresses } from "../addresses";
import { emulatorEnvironment } from "../adminServices";
import { fromRoot } from "./settings";

function firebaseConfig({ host, ports }: Addresses): object {
  return {
    firestore: { rules: fromRoot("firestore.rules") },
    functions: { source: "functions", runtime: "nodejs22" },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      // The rules tests use projects of their own.
      singleProjectMode: false,
    },
  };
}

/** Writes the Firebase CLI's files for one stack, and returns the environment to run it in. */
export async function configureEmulators(
  addresses: Addresses,
  folder: string,
  scratch: string,
): Promise<Record<string, string>> {
  await writeFile(path.join(folder, "firebase.json"), JSON.stringify(firebaseConfig(addresses), null, 2));

  // With its own settings the CLI has no login to use, and no message of the day to fetch.
  await mkdir(path.join(scratch, "configstore"));
  const settings = { motd: { fetched: Date.now() } };
  await writeFile(path.join(scratch, "configstore/firebase-tools.json"), JSON.stringify(settings));

  return {
    ...emulatorEnvironment(addresses),
    XDG_CONFIG_HOME: scratch,
    // The CLI finds its hub through a file here, which stacks must not share.
    TMPDIR: scratch,
    TEMP: scratch,
    NO_UPDATE_NOTIFIER: "1",
    npm_config_offline: "true",
    // Otherwise every concurrent call gets a process of its own.
    FUNCTIONS_EMULATOR_PARALLEL: "4",
    // Lists the functions through a file rather than a random port, and waits out a busy machine.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
    FUNCTIONS_DISCOVERY_TIMEOUT: "120",
    JAVA_TOOL_OPTIONS: `-Xmx1g -XX:+UseSerialGC ${process.env.JAVA_TOOL_OPTIONS ?? ""}`,
  };
}
