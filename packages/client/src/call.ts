import type { CallAnswer, CallInput, CallName, CallResult, SendCallName } from "@porchlight/domain/calls";
import { SECOND_MS } from "@porchlight/domain/limits";
import { Refusal, type RefusalReason } from "@porchlight/domain/refusal";
import { FunctionsError, httpsCallable } from "firebase/functions";
import type { Client } from "./client";

const sendCallNames: Record<SendCallName, true> = { sendMessage: true, probeCheck: true, screenLists: true };

/** Ignores a `serverNow` that is only as old as the round trip: a suspended phone reads its response late. */
function syncClock({ clock }: Client, serverNow: number, roundTripMs: number): void {
  const sampleAgeMs = clock.now() - serverNow;
  const isClockConsistent = clock.isSet() && sampleAgeMs >= 0 && sampleAgeMs <= roundTripMs;
  if (!isClockConsistent) clock.set(serverNow);
}

/** Calls the server. It throws a `Refusal` for a permanent "no"; any other error is worth a retry. */
export async function call<Name extends CallName>(
  client: Client,
  name: Name,
  input: CallInput<Name>,
): Promise<CallResult<Name>> {
  // A send gives up sooner, since it has the outage path to fall back on.
  const [target, seconds] = name in sendCallNames ? ["sendMessage", 10] : ["api", 30];
  const invoke = httpsCallable<unknown, CallAnswer<Name>>(client.functions, target, {
    timeout: seconds * SECOND_MS,
  });
  try {
    const sentAt = Date.now();
    const { data } = await invoke({ name, input });
    syncClock(client, data.now, Date.now() - sentAt);
    return data.result;
  } catch (error) {
    const details =
      error instanceof FunctionsError
        ? (error.details as { reason?: RefusalReason; text?: string } | undefined)
        : undefined;
    throw details?.reason ? new Refusal(details.reason, details.text) : error;
  }
}
