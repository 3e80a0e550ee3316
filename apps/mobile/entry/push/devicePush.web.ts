import { type AlertSubject, alertText, type DevicePush, type PushPermission } from "@porchlight/domain/push";

function permission(): PushPermission {
  if (!("Notification" in window)) return "unsupported";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

function notify({ kind, id }: AlertSubject): Notification | undefined {
  const { title, message } = alertText[kind];
  try {
    // The tag makes one notification of what several tabs raise.
    return new Notification(title, { body: message, tag: `${kind}:${id}` });
  } catch {
    // Chrome on Android grants the permission, yet lets only a service worker use it.
    return undefined;
  }
}

/** A browser's half of the PushGateway. No push reaches it: the open tab hears the offer and raises the alert. */
export function createDevicePush(): DevicePush {
  const tapHandlers = new Set<(alert: AlertSubject) => void>();
  const never = (): (() => void) => () => {};

  return {
    permission: async () => permission(),
    async register() {
      if (permission() === "undetermined") await Notification.requestPermission();
      return { permission: permission(), device: null };
    },
    unregister: async () => {},
    onNewToken: never,
    onMatchOffer: never,
    onTap(handler) {
      tapHandlers.add(handler);
      return () => void tapHandlers.delete(handler);
    },
    announce(alert) {
      const inSight = !document.hidden && document.hasFocus();
      // A page may vibrate only once it has been touched.
      if (inSight && navigator.userActivation?.hasBeenActive) navigator.vibrate?.([40, 100, 40]);
      if (permission() !== "granted" || (inSight && alert.kind !== "test")) return never();

      const notification = notify(alert);
      notification?.addEventListener("click", () => {
        window.focus();
        notification.close();
        for (const handler of tapHandlers) handler(alert);
      });
      return () => notification?.close();
    },
  };
}
