import { mkdtemp, open, rm } from "node:fs/promises";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import path from "node:path";
import { type Addresses, firebaseOptions } from "../addresses";
import { configureEmulators } from "./emulatorConfig";
import { opensPort } from "./prerequisites";
import { showServerLog } from "./serverLog";
import { SetupError } from "./SetupError";

export type Running = { ended: Promise<unknown>; stop(): Promise<void> };

/**
 * Runs the emulators around the stand-in server, which ends when its input closes. So they save their
 * data and shut down however this process ends, even if it is killed.
 */
export async function startEmulators(
  addresses: Addresses,
  folder: string,
  dataFolder?: string,
): Promise<Running> {
  const scratch = await mkdtemp(path.join(tmpdir(), "porchlight-"));
  const logFile = path.join(folder, "emulators.log");
  const log = await open(logFile, "w");
  const cli = spawn(
    "firebase",
    [
      "emulators:exec",
      "--only=auth,firestore,functions",
      `--project=${firebaseOptions.projectId}`,
      "--log-verbosity=QUIET",
      ...(dataFolder ? [`--import=${dataFolder}`, `--export-on-exit=${dataFolder}`] : []),
      "node --enable-source-maps standIns/host.js",
    ],
    {
      cwd: folder,
      env: { ...process.env, ...(await configureEmulators(addresses, folder, scratch)) },
      stdio: ["pipe", log.fd, log.fd],
      // Out of reach of Ctrl-C: a second one would make the CLI leave Java behind.
      detached: true,
    },
  );
  const hideLog = showServerLog(logFile);
  const ended = once(cli, "exit").then(async () => {
    hideLog();
    await log.close();
    await rm(scratch, { recursive: true, force: true });
  });

  if (!(await opensPort(ended, addresses.host, addresses.ports.standIns))) {
    throw new SetupError(`The Firebase emulators did not start: see ${logFile}`);
  }
  return {
    ended,
    stop: () => {
      cli.stdin?.end();
      return ended;
    },
  };
}
