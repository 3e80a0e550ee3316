import { MINUTE_MS } from "@porchlight/domain/limits";
import { httpsCallable } from "firebase/functions";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { call } from "./call";
import { createClient } from "./client";

vi.mock("firebase/functions");

let client;

beforeEach(() => {
  vi.useFakeTimers();
  client = createClient({});
  client.clock.set(Date.now());
});
afterEach(() => vi.useRealTimers());

test("a response read after the app was suspended does not set the clock back", async () => {
  httpsCallable.mockReturnValue(async () => {
    const now = Date.now();
    vi.advanceTimersByTime(5 * MINUTE_MS);
    return { data: { now } };
  });
  await call(client, "syncClock", {});
  expect(client.clock.now()).toBe(Date.now());
});

test.each([-MINUTE_MS, MINUTE_MS])("a response corrects a clock that is off by %i ms", async (skewMs) => {
  const now = Date.now() - skewMs;
  httpsCallable.mockReturnValue(async () => ({ data: { now } }));
  await call(client, "syncClock", {});
  expect(client.clock.now()).toBe(now);
});
