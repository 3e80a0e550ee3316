import { SECOND_MS } from "@porchlight/domain/limits";
import dayjs from "dayjs";
import duration from "dayjs/plugin/duration";
import { useSyncExternalStore } from "react";
import { useClient } from "@/providers/services";

dayjs.extend(duration);

// Looking several times a second keeps the display from skipping one; only a new value renders.
function onTick(look: () => void): () => void {
  const timer = setInterval(look, SECOND_MS / 4);
  return () => clearInterval(timer);
}

/** Whole seconds until a deadline by the server's clock, down to 0. Call it in the smallest component that shows it. */
export function useSecondsLeft(deadline: number): number {
  const { clock } = useClient();
  return useSyncExternalStore(onTick, () => Math.max(0, Math.ceil((deadline - clock.now()) / SECOND_MS)));
}

/** Whether a deadline has passed by the server's clock. It renders once, when that changes. */
export function useHasPassed(deadline: number): boolean {
  const { clock } = useClient();
  return useSyncExternalStore(onTick, () => clock.now() >= deadline);
}

/** Until the server has told the time, the device's own clock stands in, and may be far off. */
export function useClockKnown(): boolean {
  return useSyncExternalStore(onTick, useClient().clock.isSet);
}

/** 108 is "1:48". */
export function formatCountdown(seconds: number): string {
  return dayjs.duration(seconds, "seconds").format("m:ss");
}
