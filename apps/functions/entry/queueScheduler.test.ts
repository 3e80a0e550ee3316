import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createQueueScheduler } from "./queueScheduler";

const now = Date.UTC(2030, 0, 1);
beforeEach(() => void vi.useFakeTimers({ now }));
afterEach(() => void vi.useRealTimers());

/** Like Cloud Tasks through the Admin SDK, it refuses an id that it has seen. */
function onFakeQueue() {
  const tasks = new Map();
  const { wakeAt } = createQueueScheduler(() => ({
    async enqueue(_, { id, scheduleTime }) {
      expect(id).toMatch(/^[\w-]{1,500}$/);
      if (tasks.has(id)) throw Object.assign(new Error("exists"), { code: "functions/task-already-exists" });
      tasks.set(id, scheduleTime.getTime());
    },
  }));
  return { wakeAt, times: () => [...tasks.values()] };
}

test("every deadline has exactly one task in the second after it", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: now, max: now + 5000 })), async (deadlines) => {
      const { wakeAt, times } = onFakeQueue();
      await Promise.all(deadlines.map(wakeAt));
      for (const deadline of deadlines) {
        expect(times().filter((time) => time > deadline && time <= deadline + 1000)).toHaveLength(1);
      }
    }),
    { seed: 1 },
  );
});

test("a deadline whose second has had its task gets a new one", async () => {
  const { wakeAt, times } = onFakeQueue();
  await wakeAt(now + 100);
  vi.advanceTimersByTime(2500);
  await wakeAt(now + 200);
  expect(times()).toEqual([now + 1000, now + 3000]);
});

test("any other failure of the queue is passed on", async () => {
  const denied = Object.assign(new Error("no role"), { code: "functions/permission-denied" });
  const { wakeAt } = createQueueScheduler(() => ({ enqueue: () => Promise.reject(denied) }));
  await expect(wakeAt(now)).rejects.toBe(denied);
});
