import type { Services } from "@/providers/services";

type CrashReporter = Services["crashReporter"];

/** Sentry is large, so it loads when `startSignal` resolves or an error is reported, and never without `dsn`. */
export function createCrashReporter(
  dsn: string | undefined,
  version: string,
  startSignal: Promise<void> = Promise.resolve(),
): CrashReporter {
  if (!dsn) return { report: () => {} };
  let loading: Promise<CrashReporter["report"] | null> | undefined;
  const loadSentry = (): NonNullable<typeof loading> =>
    (loading ??= import("./sentry").then(
      ({ startSentry }) => startSentry(dsn, version),
      // Offline, or stopped by a content blocker: the app works without reports.
      () => null,
    ));
  void startSignal.then(loadSentry);
  return { report: (error) => void loadSentry().then((capture) => capture?.(error)) };
}
