import type { Server } from "node:http";
import { type PushPayload, pushPayloadSchema } from "@porchlight/domain/push";
import { type WebSocket, WebSocketServer } from "ws";
import type { PushEvent, PushLog } from "./remote";

type Recipient = PushLog & { devices: Set<WebSocket>; waiting: PushEvent[] };

type PushCarrier = {
  send(userId: string, payload: PushPayload): void;
  tap(userId: string, payload: PushPayload): void;
  logOf(userId: string): PushLog;
};

/** Keeps each push in memory and hands it to the apps connected at `/USER_ID`, or to the next that opens. */
export function createPushCarrier(server: Server): PushCarrier {
  const recipients = new Map<string, Recipient>();

  function recipient(userId: string): Recipient {
    const found = recipients.get(userId) ?? { sent: [], handled: [], devices: new Set(), waiting: [] };
    recipients.set(userId, found);
    return found;
  }

  function deliver({ devices, waiting }: Recipient, ...events: PushEvent[]): void {
    waiting.push(...events);
    if (devices.size === 0) return;
    for (const event of waiting.splice(0)) {
      if (event.type === "arrived" && event.payload.expiresAt <= Date.now()) continue;
      for (const device of devices) device.send(JSON.stringify(event));
    }
  }

  new WebSocketServer({ server }).on("connection", (device, { url = "/" }) => {
    const owner = recipient(url.slice(1));
    owner.devices.add(device);
    device
      .on("message", (handled) => owner.handled.push(pushPayloadSchema.parse(JSON.parse(String(handled)))))
      .on("close", () => owner.devices.delete(device))
      .on("error", console.error);
    deliver(owner);
  });

  return {
    send(userId, payload) {
      recipient(userId).sent.push(payload);
      deliver(recipient(userId), { type: "arrived", payload });
    },
    tap: (userId, payload) => deliver(recipient(userId), { type: "tapped", payload }),
    logOf(userId) {
      const { sent, handled } = recipient(userId);
      return { sent, handled };
    },
  };
}
