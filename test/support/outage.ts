import { readFile, writeFile } from "node:fs/promises";
import { setTimeout as pause } from "node:timers/promises";
import { fromRoot } from "../../dev/stack/settings";
import { standIns } from "./services";
import { addresses } from "./stack";
import type { Student } from "./students";

const folder = fromRoot("dev/dist", `stack-${addresses.ports.app}`, "functions");
const deployed = `${folder}/index.js`;

const outOfService = `
import * as working from "./working.js";
export * from "./working.js";
const down = (declared) => Object.assign((_request, response) => response?.sendStatus(503), declared);
export const api = down(working.api);
export const sendMessage = down(working.sendMessage);
export const screenHeldMessage = down(working.screenHeldMessage);
`;

async function deploy(code: string, witness: Student, status: "fulfilled" | "rejected") {
  await writeFile(deployed, code);
  for (const deadline = Date.now() + 90_000; Date.now() < deadline; await pause(250)) {
    const answers = await Promise.allSettled([witness.call("probeCheck", {}), witness.call("syncClock", {})]);
    if (answers.every((answer) => answer.status === status)) return;
  }
  throw new Error(`Calls were never ${status}.`);
}

/**
 * Runs `work` with the functions and the scheduler down for every client. The emulator is given a build whose
 * calls answer 503 and whose trigger drops its events, for good, since the emulator never retries one.
 */
export async function withFunctionsDown(witness: Student, work: () => Promise<void>) {
  const code = await readFile(deployed, "utf8");
  try {
    await standIns.pauseScheduler();
    await writeFile(`${folder}/working.js`, code);
    await deploy(outOfService, witness, "rejected");
    await work();
  } finally {
    await deploy(code, witness, "fulfilled");
    await standIns.resumeScheduler();
  }
}
