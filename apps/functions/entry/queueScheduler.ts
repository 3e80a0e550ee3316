import { createHash } from "node:crypto";
import { SECOND_MS } from "@porchlight/domain/limits";
import type { TaskQueue } from "firebase-admin/functions";
import type { Scheduler } from "../src/services";

/** Wakes the server through Cloud Tasks. All deadlines within one second share a task. */
export function createQueueScheduler(queue: () => Pick<TaskQueue, "enqueue">): Scheduler {
  return {
    async wakeAt(time) {
      // A second that has begun may have had its task already, and an id cannot be used twice.
      const second = Math.floor(Math.max(time, Date.now()) / SECOND_MS) + 1;
      // Cloud Tasks slows down on ids that count upward.
      const id = createHash("sha256").update(String(second)).digest("hex");
      try {
        await queue().enqueue({}, { id, scheduleTime: new Date(second * SECOND_MS) });
      } catch (error) {
        if ((error as { code?: string }).code !== "functions/task-already-exists") throw error;
      }
    },
  };
}
