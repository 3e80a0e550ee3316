import type { Client } from "@porchlight/client/client";
import { watchSignIn } from "@porchlight/client/signIn";
import { SECOND_MS } from "@porchlight/domain/limits";
import type { DevicePush, PushPayload } from "@porchlight/domain/push";
import type { PushEvent } from "../standIns/remote";
import { addresses, askPermission, ownAlerts, readPermission } from "./device";

type Handler = (payload: PushPayload) => void;

/** The device's half of the local PushGateway: it hears the server's `send` from the stand-in server. */
export function createLocalPush(client: Client): DevicePush {
  const handlers = { arrived: new Set<Handler>(), tapped: new Set<Handler>() };
  let unheard: PushEvent[] = [];
  let socket: WebSocket | undefined;

  /** An event waits for its first handler, as the tap that starts an app does. */
  function dispatch(): void {
    const events = unheard;
    unheard = events.filter(({ type }) => handlers[type].size === 0);
    for (const { type, payload } of events.filter((event) => !unheard.includes(event))) {
      for (const handler of handlers[type]) handler(payload);
      if (type === "arrived" && socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(payload));
    }
  }

  function connect(uid: string): void {
    const opened = new WebSocket(`ws://${addresses.host}:${addresses.ports.standIns}/${uid}`);
    socket = opened;
    opened.addEventListener("message", ({ data }) => {
      const event = JSON.parse(data) as PushEvent;
      if (event.type === "tapped" || event.payload.kind === "offer") unheard.push(event);
      dispatch();
    });
    opened.addEventListener("close", () =>
      setTimeout(() => socket === opened && connect(uid), 2 * SECOND_MS),
    );
  }

  watchSignIn(client, (uid) => {
    socket?.close();
    socket = undefined;
    unheard = [];
    if (uid) connect(uid);
  });

  const listenFor = (type: PushEvent["type"]) => (handler: Handler) => {
    handlers[type].add(handler);
    dispatch();
    return () => void handlers[type].delete(handler);
  };

  return {
    permission: readPermission,
    register: async () => ({ permission: await askPermission(), device: null }),
    onMatchOffer: listenFor("arrived"),
    onTap(handler) {
      const stops = [listenFor("tapped")(handler), ownAlerts.onTap(handler)];
      return () => stops.forEach((stop) => stop());
    },
    announce: ownAlerts.announce,
    // A local push needs no token.
    onNewToken: () => () => {},
    unregister: async () => {},
  };
}
