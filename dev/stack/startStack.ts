import { mkdir, rm } from "node:fs/promises";
import { type Addresses, firebaseOptions, urlOf } from "../addresses";
import { bundleServer } from "./bundleServer";
import { type Running, startEmulators } from "./emulators";
import { checkPrerequisites } from "./prerequisites";
import { addressesOf, fromRoot, type StackKind } from "./settings";

/** A function's first call starts its process, which on a busy machine takes long enough to look like an outage. */
async function warmFunctions(addresses: Addresses): Promise<void> {
  const base = `${urlOf(addresses, "functions")}/${firebaseOptions.projectId}/us-central1`;
  await Promise.allSettled(
    ["api", "sendMessage"].map((name) => fetch(`${base}/${name}`, { method: "OPTIONS" })),
  );
}

/**
 * Starts the emulators with the real rules and functions, and the stand-ins for push and the scheduler.
 * A dev stack keeps its data and follows edits; a test stack starts empty.
 */
export async function startStack(kind: StackKind, functionsEntry = "dev/functions.ts"): Promise<Running> {
  const addresses = addressesOf(kind);
  await checkPrerequisites(addresses);

  const name = `stack-${addresses.ports.app}`;
  const folder = fromRoot("dev/dist", name);
  await rm(folder, { recursive: true, force: true });
  await mkdir(fromRoot(".data"), { recursive: true });

  const stopBundling = await bundleServer(addresses, folder, { functionsEntry, watch: kind === "dev" });
  try {
    const emulators = await startEmulators(
      addresses,
      folder,
      kind === "dev" ? fromRoot(".data", name) : undefined,
    );
    void emulators.ended.then(stopBundling);
    await warmFunctions(addresses);
    return emulators;
  } catch (error) {
    await stopBundling();
    throw error;
  }
}
