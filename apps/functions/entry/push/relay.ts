import { SECOND_MS } from "@porchlight/domain/limits";
import { ALERT_CHANNEL, alertText, type PushDevice, type PushPayload } from "@porchlight/domain/push";
import { mapValues } from "es-toolkit";
import { z } from "zod";

/** A relay that speaks gorush's format, in sync mode, behind a proxy that checks the secret. */
export type Relay = { url: string; secret: string; iosBundleId: string };

/** Null when no relay is set. One that is set wrongly stops the call, and the log names the setting. */
export function relayFrom(settings: Relay): Relay | null {
  const { url, secret, iosBundleId } = mapValues(settings, (value) => value.trim());
  if (!url) return null;
  if (!/^https:\/\//i.test(url)) throw relayError("PUSH_RELAY_URL_NOT_HTTPS");
  if (!secret) throw relayError("PUSH_RELAY_SECRET_MISSING");
  if (!iosBundleId) throw relayError("APP_ID_MISSING");
  return { url: url.replace(/(\/api\/push)?\/*$/, ""), secret, iosBundleId };
}

const PATIENCE_MS = 4 * SECOND_MS;
const DEAD_TOKEN = /Unregistered|NotRegistered|Requested entity was not found/i;

const answerSchema = z.object({ logs: z.array(z.object({ error: z.string().nullish() })).nullish() });

function notificationFor(relay: Relay, { token, platform }: PushDevice, payload: PushPayload): object {
  const shared = { tokens: [token], ...alertText[payload.kind], data: { body: payload } };
  if (platform === "ios") {
    return {
      ...shared,
      platform: 1,
      topic: relay.iosBundleId,
      priority: "high",
      push_type: "alert",
      sound: "default",
      expiration: Math.ceil(payload.expiresAt / SECOND_MS),
    };
  }
  const seconds = Math.max(0, Math.ceil((payload.expiresAt - Date.now()) / SECOND_MS));
  // On Android a `topic` would broadcast.
  return {
    ...shared,
    platform: 2,
    android: { priority: "high", ttl: `${seconds}s`, notification: { channel_id: ALERT_CHANNEL } },
  };
}

/** The log keeps an error's code and drops its message. */
function relayError(code: string | number): Error {
  return Object.assign(new Error(`Push relay: ${code}`), { name: "RelayError", code });
}

export async function postToRelay(
  relay: Relay,
  device: PushDevice,
  payload: PushPayload,
): Promise<"sent" | "dead token"> {
  const response = await fetch(`${relay.url}/api/push`, {
    method: "POST",
    headers: { "content-type": "application/json", authorization: `Bearer ${relay.secret}` },
    body: JSON.stringify({ notifications: [notificationFor(relay, device, payload)] }),
    redirect: "error",
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  if (!response.ok) throw relayError(response.status);

  // The relay answers 200 even when the push service refused.
  const failure = answerSchema.parse(await response.json()).logs?.find((log) => log.error)?.error;
  if (!failure) return "sent";
  if (DEAD_TOKEN.test(failure)) return "dead token";
  throw relayError("refused");
}
