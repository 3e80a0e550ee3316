import { z } from "zod";

/** All that an alert carries. It never holds a topic, note, username or message. */
export const pushPayloadSchema = z.object({
  kind: z.enum(["offer", "matched", "emergency", "notice", "test"]),
  /** The request, chat or case. */
  id: z.string(),
  expiresAt: z.number(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;
/** `expiresAt` is absent on an alert that the app raised locally. */
export type AlertSubject = Pick<PushPayload, "kind" | "id"> & { expiresAt?: number };

export const alertText: Record<PushPayload["kind"], { title: string; message: string }> = {
  offer: {
    title: "Someone would like to talk",
    message: "Open Porchlight in the next minute if you’re free.",
  },
  matched: { title: "Your chat is ready", message: "Open Porchlight to say hello." },
  emergency: { title: "An urgent item needs review", message: "Open the moderator queue." },
  notice: { title: "There’s something new for you", message: "Open Porchlight when you have a moment." },
  test: { title: "Alerts are working", message: "This is how a match alert will reach you." },
};

/** The Android channel that the app creates and the server sends to. */
export const ALERT_CHANNEL = "matches";

export const deviceSchema = z.object({
  token: z.string().min(1).max(1024),
  platform: z.enum(["ios", "android"]),
});
export type PushDevice = z.infer<typeof deviceSchema>;

export type PushPermission = "granted" | "undetermined" | "denied" | "unsupported";

type PushGateway = {
  /** Reads the permission without asking for it. */
  permission: () => Promise<PushPermission>;
  /** Asks for permission if it is undetermined. A browser has no device token. */
  register: () => Promise<{ permission: PushPermission; device: PushDevice | null }>;
  /** Clears this device's alerts and gives up its token, so that it stops ringing for whoever signed out. */
  unregister: () => Promise<void>;
  /** The push service gave this device a new token. */
  onNewToken: (handler: (device: PushDevice) => void) => () => void;
  /**
   * Draws attention to what the open app has heard by itself: a haptic, or a notification from a tab that is
   * out of sight. Returns the function that takes back this alert, a pushed one included.
   */
  announce: (alert: AlertSubject) => () => void;
  /** An offer's alert reached this device. Returns the function that stops listening. */
  onMatchOffer: (handler: (payload: PushPayload) => void) => () => void;
  /** An alert was tapped, the one that started the app included. */
  onTap: (handler: (alert: AlertSubject) => void) => () => void;
  send: (userId: string, payload: PushPayload) => Promise<void>;
  /** False without a relay: helpers then count only while their app is open. */
  reachesClosedApps: boolean;
};

export type ServerPush = Pick<PushGateway, "send" | "reachesClosedApps">;
export type DevicePush = Omit<PushGateway, keyof ServerPush>;
