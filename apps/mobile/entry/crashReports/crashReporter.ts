import type { Services } from "@/providers/services";

/** Sentry is large, so it loads apart from the first screen, and never without a DSN. */
export function createCrashReporter(dsn: string | undefined, version: string): Services["crashReporter"] {
  if (!dsn) return { report: () => {} };
  const loading = import("./sentry").then(
    ({ startSentry }) => startSentry(dsn, version),
    // Offline, or stopped by a content blocker: the app works without reports.
    () => null,
  );
  return { report: (error) => void loading.then((capture) => capture?.(error)) };
}
