import type { Side } from "@porchlight/domain/activity";
import type { PushPayload } from "@porchlight/domain/push";
import { type Addresses, urlOf } from "../addresses";
import { fetchJson } from "../fetchJson";

export type PushEvent = { type: "arrived" | "tapped"; payload: PushPayload };

/** Oldest first: what the server sent, and the offers that reached an app's `onMatchOffer` handler. */
export type PushLog = { sent: PushPayload[]; handled: PushPayload[] };

type StandIns = {
  sendPush: (userId: string, payload: PushPayload) => Promise<void>;
  /** Acts as a tap on that alert, in the open app or the next one to start. */
  tapPush: (userId: string, payload: PushPayload) => Promise<void>;
  pushLog: (userId: string) => Promise<PushLog>;
  /** Has the practice peer take that side of a chat with this user. */
  callPracticePeer: (userId: string, side: Side) => Promise<void>;
  skipToNextDeadline: (userId: string) => Promise<void>;
  /** Resolves once no deadline is being settled. */
  pauseScheduler: () => Promise<void>;
  resumeScheduler: () => Promise<void>;
};

export function standInsAt(addresses: Addresses): StandIns {
  const url = urlOf(addresses, "standIns");
  return {
    sendPush: (userId, payload) => fetchJson(`${url}/users/${userId}/pushes`, payload),
    tapPush: (userId, payload) => fetchJson(`${url}/users/${userId}/taps`, payload),
    pushLog: (userId) => fetchJson(`${url}/users/${userId}/pushes`),
    callPracticePeer: (userId, side) => fetchJson(`${url}/users/${userId}/practice`, { side }),
    skipToNextDeadline: (userId) => fetchJson(`${url}/users/${userId}/skips`, {}),
    pauseScheduler: () => fetchJson(`${url}/scheduler`, { paused: true }),
    resumeScheduler: () => fetchJson(`${url}/scheduler`, { paused: false }),
  };
}
