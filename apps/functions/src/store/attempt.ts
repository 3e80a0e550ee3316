import { delay } from "es-toolkit";
import { GrpcStatus } from "firebase-admin/firestore";
import { logFailure } from "../log";
import type { Services } from "../services";
import { Change } from "./change";

const TRIES = 15;

function isConflict(error: unknown): boolean {
  const { ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND } = GrpcStatus;
  return [ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND].includes(Object(error).code);
}

export type Step<Result> = (change: Change) => Promise<Result>;

/** Runs a step on fresh reads until it is written without a conflict. Features use `commit`, built on this. */
export async function attempt<Result>(
  services: Services,
  step: Step<Result>,
): Promise<{ result: Result; change: Change }> {
  for (let tries = 1; ; tries++) {
    const change = new Change(services, tries === 1);
    const result = await step(change);
    const written = await change.write().catch((error: unknown) => {
      if (!isConflict(error) || tries === TRIES) throw error;
      return false;
    });
    if (written) {
      await Promise.all(
        change.afterWrite.map((effect) => effect().catch((error: unknown) => logFailure("follow-up", error))),
      );
      return { result, change };
    }
    if (tries > 1) await delay(Math.random() * 10 * tries);
  }
}
