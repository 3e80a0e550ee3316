import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { notificationAsync } from "expo-haptics";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createDevicePush } from "./devicePush";

jest.mock("expo-haptics");
// An automock would load the package, and jest-expo has no mock of its Android channel module.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const system = jest.mocked(Notifications);
const android = Platform.OS === "android";
const offer = { kind: "offer", id: "r1", expiresAt: 1 };
const notification = (data, identifier = "n1") => ({ request: { identifier, content: { data } } });
const lastListener = (add) => add.mock.lastCall[0];

const granted = { status: "granted", canAskAgain: true };
const unasked = { status: android ? "denied" : "undetermined", canAskAgain: true };
const blocked = { status: "denied", canAskAgain: false };
const remove = jest.fn();

function whenAskedAnswer(answer) {
  system.getPermissionsAsync.mockResolvedValue(unasked);
  system.requestPermissionsAsync.mockImplementation(async () => {
    system.getPermissionsAsync.mockResolvedValue(answer);
    return answer;
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  system.getPermissionsAsync.mockResolvedValue(granted);
  system.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "token-1" });
  system.addNotificationReceivedListener.mockReturnValue({ remove });
  system.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  system.addPushTokenListener.mockReturnValue({ remove });
  jest.mocked(notificationAsync).mockResolvedValue();
});
afterEach(() => jest.useRealTimers());

test.each([
  ["granted", granted],
  ["undetermined", unasked],
  ["denied", blocked],
])("reads a permission that is %s without asking", async (expected, status) => {
  system.getPermissionsAsync.mockResolvedValue(status);
  expect(await createDevicePush().permission()).toBe(expected);
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(system.setNotificationChannelAsync).not.toHaveBeenCalled();
});

test("a muted channel counts as denied, on Android alone", async () => {
  system.getNotificationChannelAsync.mockResolvedValue({ importance: system.AndroidImportance.NONE });
  expect(await createDevicePush().permission()).toBe(android ? "denied" : "granted");
});

test("registering makes Android’s channel, then asks, then gives the token", async () => {
  whenAskedAnswer(granted);
  system.setNotificationChannelAsync.mockImplementation(async () =>
    expect(system.requestPermissionsAsync).not.toHaveBeenCalled(),
  );
  expect(await createDevicePush().register()).toEqual({
    permission: "granted",
    device: { token: "token-1", platform: Platform.OS },
  });
  expect(system.setNotificationChannelAsync.mock.calls).toMatchObject(
    android ? [["matches", { importance: system.AndroidImportance.HIGH }]] : [],
  );
});

test("a refusal gives no token, and a blocked app does not ask again", async () => {
  const denied = { permission: "denied", device: null };
  // Android lets an app ask twice.
  whenAskedAnswer({ status: "denied", canAskAgain: android });
  expect(await createDevicePush().register()).toEqual(denied);
  system.getPermissionsAsync.mockResolvedValue(blocked);
  expect(await createDevicePush().register()).toEqual(denied);
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(system.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test.each([
  ["fails", () => Promise.reject(new Error("SERVICE_NOT_AVAILABLE"))],
  ["never answers", () => new Promise(() => {})],
])("a push service that %s leaves the permission, with no token", async (_, fetchToken) => {
  jest.useFakeTimers();
  system.getDevicePushTokenAsync.mockImplementation(fetchToken);
  const registering = createDevicePush().register();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await registering).toEqual({ permission: "granted", device: null });
});

test("passes on a new token and offers, and nothing else that arrives", () => {
  const [push, onToken, onOffer] = [createDevicePush(), jest.fn(), jest.fn()];
  const stops = [push.onNewToken(onToken), push.onMatchOffer(onOffer)];
  lastListener(system.addPushTokenListener)({ type: Platform.OS, data: "token-2" });
  for (const data of [null, { kind: "offer" }, { ...offer, kind: "matched" }, offer])
    lastListener(system.addNotificationReceivedListener)(notification(data));
  expect(onToken.mock.calls).toEqual([[{ token: "token-2", platform: Platform.OS }]]);
  expect(onOffer.mock.calls).toEqual([[offer]]);
  for (const stop of stops) stop();
  expect(remove).toHaveBeenCalledTimes(2);
});

test("the tap that started the app waits for a listener and is heard once, as are later taps", () => {
  system.getLastNotificationResponse.mockReturnValue({ notification: notification(offer) });
  system.clearLastNotificationResponse.mockImplementation(() =>
    system.getLastNotificationResponse.mockReturnValue(null),
  );
  const [push, onTap] = [createDevicePush(), jest.fn()];
  push.onTap(onTap)();
  push.onTap(onTap);
  const later = { ...offer, id: "r2" };
  lastListener(system.addNotificationResponseReceivedListener)({ notification: notification(later) });
  expect(onTap.mock.calls).toEqual([[offer], [later]]);
});

test("the open app gets a banner only for what it does not show itself", async () => {
  createDevicePush();
  const { handleNotification } = lastListener(system.setNotificationHandler);
  const kinds = ["offer", "matched", "notice", "emergency", "test"];
  const behaviors = await Promise.all(
    kinds.map((kind) => handleNotification(notification({ ...offer, kind }))),
  );
  expect(kinds.filter((_, at) => behaviors[at].shouldShowBanner)).toEqual(["emergency", "test"]);
});

test("an offer is announced by a haptic, and its alert alone is taken back", async () => {
  system.getPresentedNotificationsAsync.mockResolvedValue([
    notification({ ...offer, kind: "matched" }, "other kind"),
    notification({ ...offer, id: "r2" }, "other offer"),
    notification(offer, "this one"),
  ]);
  const dismissed = new Promise((resolve) => system.dismissNotificationAsync.mockImplementation(resolve));
  createDevicePush().announce(offer)();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(await dismissed).toBe("this one");
});

test("unregistering clears the alerts and gives up the token", async () => {
  await createDevicePush().unregister();
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(system.unregisterForNotificationsAsync).toHaveBeenCalled();
});
