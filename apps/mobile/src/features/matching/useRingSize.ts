import { useIsSmallScreen } from "@/theme/useIsSmallScreen";

const SMALL_SIZE = 112;

/** Shrinks a countdown ring on a small screen, so that the text under it stays in view. */
export function useRingSize(regularSize: number): number {
  return useIsSmallScreen() ? SMALL_SIZE : regularSize;
}
