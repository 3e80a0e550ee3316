import { groupBy } from "es-toolkit";
import { logFailure } from "./log";
import { offerNext, serveWaiting } from "./matching/offers";
import type { Services } from "./services";
import { attempt, type Step } from "./store/attempt";

/** Writes a step atomically, then matches the requests that it left waiting and the helpers that it freed. */
export async function commit<Result>(services: Services, step: Step<Result>): Promise<Result> {
  const { result, change } = await attempt(services, step);
  try {
    for (const request of change.rematch.requests) await offerNext(services, request);
    const freed = groupBy([...change.rematch.helpers], (helper) => helper.campusId);
    for (const [campusId, helpers] of Object.entries(freed)) await serveWaiting(services, campusId, helpers);
  } catch (error) {
    // The step stands, and every waiting request has a deadline at which it is tried again.
    logFailure("matching", error);
  }
  return result;
}
