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
