import { readFile, writeFile } from "node:fs/promises";
import { setTimeout as pause } from "node:timers/promises";
import { fromRoot } from "../../dev/stack/settings";
import { standIns } from "./services";
import { addresses } from "./stack";
import type { Student } from "./students";

const deployed = fromRoot("dev/dist", `stack-${addresses.ports.app}`, "functions/index.js");

async function deploy(code: string, witness: Student, status: "fulfilled" | "rejected") {
  await writeFile(deployed, code);
  for (const deadline = Date.now() + 90_000; Date.now() < deadline; await pause(250)) {
    const answers = await Promise.allSettled([witness.call("probeCheck", {}), witness.call("syncClock", {})]);
    if (answers.every((answer) => answer.status === status)) return;
  }
  throw new Error(`Calls were never ${status}.`);
}

/**
 * Runs `work` with every function and the scheduler down: it deploys a bundle that holds none of them to the
 * emulator. Triggers of that time are lost, since the emulator does not retry them.
 */
export async function withFunctionsDown(witness: Student, work: () => Promise<void>) {
  const code = await readFile(deployed, "utf8");
  try {
    await standIns.pauseScheduler();
    await deploy("export {};\n", witness, "rejected");
    await work();
  } finally {
    await deploy(code, witness, "fulfilled");
    await standIns.resumeScheduler();
  }
}
