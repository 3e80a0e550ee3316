import { closeSync, openSync, readFileSync } from "node:fs";
import { stripVTControlCharacters } from "node:util";

/** Progress lines, and warnings that hold for every run. */
const routine =
  /^\s*$|^[i✔] |Callable request verification|not currently authenticated|requested "node" version|canHandleCodeInApp|Env variable override|Java version|outdated version of firebase-functions/;

/** Prints what the functions and emulators log as it is written. Returns what stops it. */
export function showServerLog(file: string): () => void {
  const reader = openSync(file, "r");
  let unfinished = "";
  const print = (): void => {
    const lines = (unfinished + readFileSync(reader, "utf8")).split("\n");
    unfinished = lines.pop() ?? "";
    for (const line of lines.map(stripVTControlCharacters)) {
      if (!routine.test(line)) console.error(`[server] ${line}`);
    }
  };
  const timer = setInterval(print, 500).unref();
  return () => {
    clearInterval(timer);
    print();
    closeSync(reader);
  };
}
