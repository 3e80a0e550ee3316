import type { Client } from "@porchlight/client/client";
import { reconnectListeners } from "@porchlight/client/connection";
import { SECOND_MS } from "@porchlight/domain/limits";
import { useSession } from "@/features/session/session";

const STALLED_MS = 3 * SECOND_MS;
const GIVE_UP_MS = 10 * SECOND_MS;

/**
 * Waits for the listeners to bring what the server is known to have written, so that a screen never falls
 * back to its earlier state in between. A listener that stays quiet has stalled, and is connected afresh.
 */
export function hearBack(
  client: Client,
  heard: (session: ReturnType<typeof useSession.getState>) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (heard(useSession.getState())) return resolve();
    const timers = [
      setTimeout(() => void reconnectListeners(client), STALLED_MS),
      setTimeout(finish, GIVE_UP_MS),
    ];
    const stop = useSession.subscribe((session) => heard(session) && finish());
    function finish(): void {
      timers.forEach(clearTimeout);
      stop();
      resolve();
    }
  });
}

export function hearOfOffer(client: Client, id: string): Promise<void> {
  return hearBack(client, ({ activity }) => [activity?.offer?.id, activity?.lastOffer?.id].includes(id));
}
