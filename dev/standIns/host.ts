import { watchFile } from "node:fs";
import { Worker } from "node:worker_threads";

const bundle = new URL("server.js", import.meta.url);

// A first start that fails ends the stack; a later one waits for the next edit.
let server = new Worker(bundle);
watchFile(bundle, { interval: 1000 }, async () => {
  await server.terminate();
  server = new Worker(bundle).on("error", console.error);
});

// The emulators last as long as this process, and it lasts as long as whoever holds its input.
process.stdin.on("end", () => process.exit()).resume();
