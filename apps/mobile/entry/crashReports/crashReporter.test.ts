import { expect, test, vi } from "vitest";
import { createCrashReporter } from "./crashReporter";

const sentry = vi.hoisted(() => ({ loads: 0, capture: vi.fn() }));
vi.mock("./sentry", () => {
  sentry.loads++;
  return { startSentry: () => sentry.capture };
});

test("Sentry loads only with a DSN, and gets a crash that came while it was loading", async () => {
  const crash = new Error("crash");

  createCrashReporter(undefined, "1.0.0").report(crash);
  await vi.dynamicImportSettled();
  expect(sentry.loads).toBe(0);

  createCrashReporter("http://key@127.0.0.1/1", "1.0.0").report(crash);
  await vi.dynamicImportSettled();
  expect(sentry.capture.mock.calls).toEqual([[crash]]);
});

test("an error is reported even if startSignal never resolves", async () => {
  const crash = new Error("crash before the first screen");

  createCrashReporter("http://key@127.0.0.1/1", "1.0.0", new Promise(() => {})).report(crash);

  await vi.waitFor(() => expect(sentry.capture).toHaveBeenLastCalledWith(crash));
});
