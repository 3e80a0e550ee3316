import { useIsCompactHeight } from "@/theme/useIsCompactHeight";

const COMPACT_SIZE = 112;

/** Shrinks a countdown ring in a compact window, so that the text under it stays in view. */
export function useRingSize(regularSize: number): number {
  return useIsCompactHeight() ? COMPACT_SIZE : regularSize;
}
