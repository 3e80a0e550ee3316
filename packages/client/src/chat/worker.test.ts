import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createWorker } from "./worker";

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function failingWorker() {
  const tries = [];
  const network = {
    online: true,
    changed() {},
    isOnline: () => network.online,
    subscribe(changed) {
      network.changed = changed;
      return () => {};
    },
  };
  const worker = createWorker({ network }, async () => {
    tries.push(Date.now() / 1000);
    throw new Error("down");
  });
  worker.wake();
  return { worker, network, tries };
}

test("a failing step is tried less and less often, and never after stopping", async () => {
  const { worker, tries } = failingWorker();
  await vi.advanceTimersByTimeAsync(30_000);
  worker.stop();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(tries).toEqual([0, 1, 3, 7, 15, 23]);
});

test("it rests while offline, and runs the moment the connection is back", async () => {
  const { network, tries } = failingWorker();
  network.online = false;
  await vi.advanceTimersByTimeAsync(60_000);
  network.online = true;
  network.changed();
  expect(tries).toEqual([0, 60]);
});
