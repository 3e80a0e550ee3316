import { useLease } from "./useLease";

/** Holds the lease on every screen. */
export function LeaseKeeper(): null {
  useLease();
  return null;
}
