import { SECOND_MS } from "@porchlight/domain/limits";
import {
  ALERT_CHANNEL,
  type AlertSubject,
  type DevicePush,
  deviceSchema,
  type PushDevice,
  type PushPayload,
  pushPayloadSchema,
  type PushPermission,
} from "@porchlight/domain/push";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { buzz } from "./buzz";

const TOKEN_PATIENCE_MS = 10 * SECOND_MS;

function payloadOf({ request }: Notifications.Notification): PushPayload | undefined {
  return pushPayloadSchema.safeParse(request.content.data).data;
}

function deviceOf({ type, data }: Notifications.DevicePushToken): PushDevice | null {
  return deviceSchema.safeParse({ platform: type, token: data }).data ?? null;
}

async function permission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android says "denied" before it has ever asked. iOS's provisional alerts are silent, so they count as unasked.
  if (status !== "granted") return canAskAgain ? "undetermined" : "denied";
  if (Platform.OS !== "android") return "granted";
  const channel = await Notifications.getNotificationChannelAsync(ALERT_CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE ? "denied" : "granted";
}

/** Null on a phone that has no push service or cannot reach it, where the request may never end. */
function fetchDevice(): Promise<PushDevice | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TOKEN_PATIENCE_MS);
    void Notifications.getDevicePushTokenAsync()
      .then(deviceOf, () => null)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

const register: DevicePush["register"] = async () => {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
      name: "Match alerts",
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  if ((await permission()) === "undetermined")
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  if ((await permission()) !== "granted") return { permission: "denied", device: null };
  return { permission: "granted", device: await fetchDevice() };
};

const onTap: DevicePush["onTap"] = (handler) => {
  function hear(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    // The system keeps a tap until it is cleared, so one made before sign-in waits for this.
    Notifications.clearLastNotificationResponse();
    const payload = payloadOf(response.notification);
    if (payload) handler(payload);
  }
  const listener = Notifications.addNotificationResponseReceivedListener(hear);
  hear(Notifications.getLastNotificationResponse());
  return () => listener.remove();
};

async function takeBack({ kind, id }: AlertSubject): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const payload = payloadOf(notification);
    if (payload?.kind === kind && payload.id === id)
      await Notifications.dismissNotificationAsync(notification.request.identifier);
  }
}

/** A phone's half of the PushGateway. */
export function createDevicePush(): DevicePush {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      // The open app shows the other kinds on its own screens.
      const kind = payloadOf(notification)?.kind;
      const shown = kind === "emergency" || kind === "test";
      return {
        shouldShowBanner: shown,
        shouldShowList: shown,
        shouldPlaySound: shown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    permission,
    register,
    onTap,
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    onNewToken(handler) {
      const listener = Notifications.addPushTokenListener((token) => {
        const device = deviceOf(token);
        if (device) handler(device);
      });
      return () => listener.remove();
    },
    onMatchOffer(handler) {
      const listener = Notifications.addNotificationReceivedListener((notification) => {
        const payload = payloadOf(notification);
        if (payload?.kind === "offer") handler(payload);
      });
      return () => listener.remove();
    },
    announce(alert) {
      buzz();
      // An alert that stays behind only leads to a screen that says it is over.
      return () => void takeBack(alert).catch(() => {});
    },
  };
}
