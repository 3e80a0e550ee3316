import { SECOND_MS } from "@porchlight/domain/limits";
import { Refusal } from "@porchlight/domain/refusal";
import { call } from "../call";
import type { ChatContext } from "./state";
import { createWorker } from "./worker";

export type CheckWatch = {
  /** A send could not reach the check. */
  failed: () => void;
  /** Tries the check now, and then for as long as it fails. */
  probe: () => void;
  stop: () => void;
};

/** Keeps `checkDown` true while the check cannot be reached. `onFailure` hears of each fresh proof of that. */
export function watchCheck({ client, device, set }: ChatContext, onFailure: () => void): CheckWatch {
  let inDoubt = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function noteFailure(): void {
    // Offline, everything fails, which says nothing of the check.
    if (!device.network.isOnline()) return;
    set({ checkDown: true });
    onFailure();
  }

  const unsubscribe = device.network.subscribe(() => set({ checkDown: false, stalled: false }));
  const worker = createWorker(device, async () => {
    if (!inDoubt) return false;
    await call(client, "probeCheck", {}).catch((error: unknown) => {
      if (error instanceof Refusal) return;
      noteFailure();
      throw error;
    });
    inDoubt = false;
    set({ checkDown: false });
    return false;
  });

  function probe(): void {
    inDoubt = true;
    worker.wake();
  }

  return {
    probe,
    failed() {
      noteFailure();
      // A check that answers probes and fails sends must not be asked in a tight loop.
      clearTimeout(timer);
      timer = setTimeout(probe, SECOND_MS);
    },
    stop() {
      clearTimeout(timer);
      unsubscribe();
      worker.stop();
    },
  };
}
