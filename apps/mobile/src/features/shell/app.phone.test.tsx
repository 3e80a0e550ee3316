import { readdirSync } from "node:fs";
import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import { watchActivity, watchUser } from "@porchlight/client/account";
import { call } from "@porchlight/client/call";
import { fetchCampus } from "@porchlight/client/campus";
import { createClient } from "@porchlight/client/client";
import { reconnectListeners } from "@porchlight/client/connection";
import { watchSignIn } from "@porchlight/client/signIn";
import { blankActivity } from "@porchlight/domain/activity";
import { limits, MINUTE_MS, SECOND_MS } from "@porchlight/domain/limits";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { useKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AccessibilityInfo, AppState, BackHandler, Linking, Platform } from "react-native";
import { screens } from "@/features/moderation/screens";
import { useSession } from "@/features/session/session";
import { queryClient } from "@/providers/queryClient";
import { RootProviders } from "@/providers/RootProviders";
import { MemberLayout } from "./MemberLayout";

// These tests mount the real route files and providers. Only Firebase and native modules are mocked.
jest.mock("@porchlight/client/account");
jest.mock("@porchlight/client/call");
jest.mock("@porchlight/client/campus");
jest.mock("@porchlight/client/connection");
jest.mock("@porchlight/client/signIn");
jest.mock("expo-keep-awake");
jest.mock("firebase/firestore/lite", () => ({
  ...jest.createMockFromModule("firebase/firestore/lite"),
  getDocs: async () => ({ docs: [] }),
}));
jest.mock("firebase/firestore", () => ({
  ...jest.createMockFromModule("firebase/firestore"),
  onSnapshot: () => () => {},
}));

const ROUTES_DIRECTORY = "apps/mobile/src/app";
const student = {
  authId: "u1",
  campusId: "north",
  username: "QuietOtter",
  avatarId: "fox",
  role: "student",
  status: "active",
  gender: "woman",
  languages: ["en"],
  topics: ["sleep"],
  helpingSeconds: 900,
  chatsHelped: 1,
};
const subscribe = () => () => {};
const services = {
  client: createClient({}),
  push: {
    permission: async () => "undetermined",
    unregister: async () => {},
    announce: subscribe,
    onTap: subscribe,
    onMatchOffer: subscribe,
  },
  crashReporter: { report: jest.fn() },
  config: { signInUrl: "https://porchlight.example/sign-in", version: "1.0.0" },
};

/** Replaces `emitter.addEventListener` and returns the live set of its listeners. */
function trackListeners(emitter) {
  const listeners = new Set();
  emitter.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}
const urlListeners = trackListeners(Linking);
const appStateListeners = trackListeners(AppState);
const backListeners = trackListeners(BackHandler);

async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // The router dispatches its queued actions from an effect.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

async function emitEvent(listeners, event) {
  expect(listeners.size).toBeGreaterThan(0);
  act(() => listeners.forEach((listener) => void listener(event)));
  await advanceTime();
}

async function setActivity(fields) {
  act(() => watchActivity.mock.lastCall[2].next({ ...blankActivity(), ...fields }));
  await advanceTime();
}

async function setUser(user) {
  act(() => watchSignIn.mock.lastCall[1](user?.authId ?? null));
  if (user) act(() => watchUser.mock.lastCall[2].next(user));
  await advanceTime();
  if (user) await setActivity({});
}

async function launchApp(initialUrl, user = student) {
  const wrapper = ({ children }) => <RootProviders services={services}>{children}</RootProviders>;
  renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper });
  await advanceTime();
  await setUser(user);
}

function createRequest() {
  const deadlines = { askingUntil: Date.now(), expiresAt: Date.now() + limits.requestMs };
  return { id: "r1", topicId: "sleep", state: "waiting", crisis: "none", ...deadlines };
}

Object.assign(jest.requireMock("react-native-reanimated"), { useReducedMotion: () => true });

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  useSession.setState(useSession.getInitialState());
  queryClient.clear();
  // Jest has no import(), which the moderator routes load their screens with.
  queryClient.setQueryData(["moderatorScreens"], [screens]);
  for (const watch of [watchSignIn, watchUser, watchActivity]) watch.mockImplementation(subscribe);
  call.mockRejectedValue(new Error("unavailable"));
  fetchCampus.mockResolvedValue({ name: "North College", country: "US", contact: null });
});

afterEach(() => expect(services.crashReporter.report).not.toHaveBeenCalled());

describe("every member route", () => {
  const pathnames = readdirSync(`${ROUTES_DIRECTORY}/(member)`, { recursive: true })
    .filter((file) => /(?<!_layout)\.tsx$/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\/|(index)?\.tsx$|[[\]]/g, "")}`);

  const findRawText = ({ type, children }) =>
    type === "Text"
      ? []
      : (children ?? []).flatMap((child) => (typeof child === "string" ? child : findRawText(child)));

  test.each(pathnames)("%s renders from a cold start, with no string outside a Text", async (pathname) => {
    await launchApp(pathname, {
      ...student,
      role: pathname.startsWith("/moderation") ? "moderator" : "student",
    });
    expect(screen.getAllByRole("heading")).not.toEqual([]);
    expect(screen.queryByRole("heading", { name: /^(Page not found|Opening)$/ })).toBeNull();
    expect([screen.toJSON()].flat().flatMap(findRawText)).toEqual([]);
  });
});

describe("links", () => {
  const code = "Zk3vQ9xWm2LpT7aRb5NcY8dHs4JfU6gE";
  const actionUrl = `https://north.firebaseapp.example/__/auth/action?mode=signIn&oobCode=${code}&lang=en`;
  const signInUrl = `https://north.firebaseapp.example/__/auth/links?link=${encodeURIComponent(actionUrl)}`;

  test("the mailed link opens Sign in with its code from a cold start", async () => {
    await launchApp(signInUrl, null);
    expect(screen.getByText(code)).toBeOnTheScreen();
  });

  test("the mailed link opens Sign in with its code in a running app", async () => {
    await launchApp("/", null);
    await emitEvent(urlListeners, { url: signInUrl });
    expect(screen.getByText(code)).toBeOnTheScreen();
  });

  test("a link opened while signed out is followed after sign-in, with no guest route left under it", async () => {
    await launchApp("/", null);
    await emitEvent(urlListeners, { url: "https://porchlight.example/settings" });
    expect(screen).toHavePathname("/welcome");
    await setUser(student);
    expect(screen).toHavePathname("/settings");
    expect(router.canGoBack()).toBe(false);
  });

  test("the mailed link leaves a member on their screen, with one member layout mounted", async () => {
    await launchApp("/settings");
    await emitEvent(urlListeners, { url: signInUrl });
    expect(screen).toHavePathname("/settings");
    expect(screen.UNSAFE_getAllByType(MemberLayout).length).toBe(1);
  });
});

describe("the hardware back button", () => {
  /** Calls the listeners newest first, as BackHandler does. Returns false if the app would exit. */
  async function pressHardwareBack() {
    let isHandled;
    act(() => void (isHandled = [...backListeners].reverse().some((listener) => listener())));
    await advanceTime();
    return isHandled;
  }

  test("opens the parent screen after a cold-start link", async () => {
    await launchApp("/article/naps");
    await pressHardwareBack();
    expect(screen).toHavePathname("/content");
  });

  test("returns from the code step of Sign in to the address step", async () => {
    await launchApp("/sign-in", null);
    fireEvent.changeText(screen.getByLabelText("Campus e-mail"), "sam@north.example");
    fireEvent.press(screen.getByRole("button", { name: "I already have a code" }));
    await pressHardwareBack();
    expect(screen.getByLabelText("Campus e-mail")).toHaveDisplayValue("sam@north.example");
  });

  test("leaves Waiting for Home and keeps the request", async () => {
    await launchApp("/");
    await setActivity({ request: createRequest() });
    fireEvent.press(screen.getByRole("button", { name: /Finding you a peer/ }));
    await pressHardwareBack();
    expect(screen.getByRole("button", { name: /Finding you a peer/ })).toBeOnTheScreen();
  });

  test("exits the app from Home", async () => {
    await launchApp("/");
    expect(await pressHardwareBack()).toBe(false);
  });
});

describe("returning from the background", () => {
  async function suspendApp(durationMs) {
    await emitEvent(appStateListeners, "background");
    jest.setSystemTime(Date.now() + durationMs);
    await emitEvent(appStateListeners, "active");
  }

  test("reconnects the listeners after a minute", async () => {
    await launchApp("/");
    await suspendApp(MINUTE_MS);
    expect(reconnectListeners).toHaveBeenCalledTimes(1);
  });

  test("keeps the connection after a second", async () => {
    await launchApp("/");
    await suspendApp(SECOND_MS);
    expect(reconnectListeners).not.toHaveBeenCalled();
  });

  test("refreshes the network state", async () => {
    await launchApp("/");
    await suspendApp(SECOND_MS);
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

test("the screen stays awake once a request is waiting", async () => {
  await launchApp("/");
  expect(useKeepAwake).not.toHaveBeenCalled();
  await setActivity({ request: createRequest() });
  expect(useKeepAwake).toHaveBeenCalled();
});

describe("screen readers", () => {
  test("a screen under the focused one announces nothing", async () => {
    await launchApp("/");
    act(() => router.navigate("/request"));
    await setActivity({ request: createRequest() });
    const announcements = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls;
    expect(announcements).toEqual([["Looking for a light on", { queue: true }]]);
  });

  test("a tab has a role that the platform speaks", async () => {
    await launchApp("/content");
    const [role, name] = Platform.OS === "ios" ? ["button", "Content, tab, 2 of 4"] : ["tab", "Content"];
    expect(screen.getByRole(role, { name })).toBeSelected();
  });
});
