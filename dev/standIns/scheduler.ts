import { SECOND_MS } from "@porchlight/domain/limits";
import { settleDue } from "@porchlight/functions/deadlines/settleDue";
import type { Services } from "@porchlight/functions/services";

/** The emulator never runs scheduled functions and runs delayed tasks at once, so this settles deadlines. */
export function startScheduler(services: Services): { setPaused(paused: boolean): Promise<void> } {
  let paused = false;
  let settling: Promise<unknown> | undefined;

  setInterval(() => {
    if (paused) return;
    settling ??= settleDue(services)
      .catch(console.error)
      .finally(() => (settling = undefined));
  }, SECOND_MS);

  return {
    async setPaused(next) {
      paused = next;
      await settling;
    },
  };
}
