import { connect } from "node:net";
import { setTimeout } from "node:timers/promises";
import which from "which";
import type { Addresses } from "../addresses";
import { SetupError } from "./SetupError";

const programs = {
  java: "Java is missing: install a JDK, which the Firestore emulator runs on.",
  firebase: "The Firebase CLI is missing: run `npm install --global firebase-tools@14`.",
};

export function isListening(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, host, () => {
      socket.destroy();
      resolve(true);
    }).on("error", () => resolve(false));
  });
}

export async function checkPrerequisites({ host, ports }: Addresses): Promise<void> {
  for (const [program, advice] of Object.entries(programs)) {
    if (!(await which(program, { nothrow: true }))) throw new SetupError(advice);
  }
  for (const port of Object.values(ports)) {
    if (await isListening(host, port)) {
      throw new SetupError(
        `Port ${port} is busy: stop what uses it, or set PORCHLIGHT_PORT_OFFSET to use others.`,
      );
    }
  }
}

/** Waits for a process to open its port. False if it ends first. */
export async function opensPort(running: PromiseLike<unknown>, host: string, port: number): Promise<boolean> {
  const ended = running.then(() => true);
  while (!(await isListening(host, port))) {
    if (await Promise.race([ended, setTimeout(200, false)])) return false;
  }
  return true;
}
