import { logFailure } from "./log";
import type { Services } from "./services";

/**
 * Runs `work` with pushes and wake-ups that neither hold it up nor fail it.
 * They are awaited last, because an instance is frozen once it has answered.
 */
export async function withErrands<Result>(
  services: Services,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const errands: Promise<void>[] = [];
  const start = async (name: string, errand: Promise<void>): Promise<void> => {
    errands.push(errand.catch((error: unknown) => logFailure(name, error)));
  };
  const { push, scheduler } = services;
  try {
    return await work({
      ...services,
      push: {
        reachesClosedApps: push.reachesClosedApps,
        send: (userId, payload) => start("push", push.send(userId, payload)),
      },
      scheduler: { wakeAt: (time) => start("wake-up", scheduler.wakeAt(time)) },
    });
  } finally {
    await Promise.all(errands);
  }
}
