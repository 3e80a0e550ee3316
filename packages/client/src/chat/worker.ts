import { SECOND_MS } from "@porchlight/domain/limits";
import type { ChatDevice } from "./device";

const LONGEST_PAUSE_MS = 8 * SECOND_MS;

export type Worker = { wake: () => void; stop: () => void };

/**
 * Runs `step`, one at a time and only while online, until it returns false. A step that throws is tried again
 * after a growing pause, which `wake` or a reconnection cuts short.
 */
export function createWorker({ network }: ChatDevice, step: () => Promise<boolean>): Worker {
  let running = false;
  let woken = false;
  let stopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    running = true;
    try {
      while (woken && !stopped && network.isOnline()) {
        woken = false;
        if (await step()) woken = true;
        failures = 0;
      }
    } catch {
      const pauseMs = woken ? 0 : Math.min(SECOND_MS * 2 ** failures++, LONGEST_PAUSE_MS);
      if (!stopped) timer = setTimeout(wake, pauseMs);
    }
    running = false;
  }

  function wake(): void {
    woken = true;
    clearTimeout(timer);
    if (!running) void run();
  }

  const unsubscribe = network.subscribe(wake);
  return {
    wake,
    stop() {
      stopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
