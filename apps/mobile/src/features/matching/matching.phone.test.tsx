import { beforeEach, expect, jest, test } from "@jest/globals";
import { call } from "@porchlight/client/call";
import { createClient } from "@porchlight/client/client";
import { reconnectListeners } from "@porchlight/client/connection";
import { endSignIn } from "@porchlight/client/signIn";
import { blankActivity } from "@porchlight/domain/activity";
import { limits } from "@porchlight/domain/limits";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Linking } from "react-native";
import { AlertKeeper } from "@/features/alerts/AlertKeeper";
import { ChatKeeper } from "@/features/chat/ChatKeeper";
import { HomeScreen } from "@/features/home/HomeScreen";
import { useSession } from "@/features/session/session";
import { signOut } from "@/features/session/signOut";
import { queryClient } from "@/providers/queryClient";
import { ServicesContext } from "@/providers/services";
import { ActivityGuide } from "./guide/ActivityGuide";
import { LeaseKeeper } from "./light/LeaseKeeper";
import { OfferScreen } from "./offer/OfferScreen";
import { RequestScreen } from "./request/RequestScreen";
import { WaitingScreen } from "./waiting/WaitingScreen";

jest.mock("@porchlight/client/call");
jest.mock("@porchlight/client/connection");
jest.mock("@porchlight/client/signIn");
jest.mock("@/features/content/ForYouSection", () => ({ ForYouSection: () => null }));

// The router's testing library brings Reanimated's mock, which lacks this hook.
Object.assign(jest.requireMock("react-native-reanimated"), { useReducedMotion: () => true });

const client = createClient({});
const device = { token: "token-1", platform: "ios" };
const offer = () => ({
  id: "r1",
  topicId: "homesick",
  note: "Long weekends",
  expiresAt: Date.now() + limits.offerMs,
});
let phone;

const setUser = (fields) => useSession.setState(({ user }) => ({ user: { ...user, ...fields } }));
const setActivity = (fields) => useSession.setState({ activity: { ...blankActivity(), ...fields } });
const pass = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));
const callsTo = (name) => call.mock.calls.filter(([, called]) => called === name).map(([, , input]) => input);

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

const server = {
  setAvailability: ({ available, reason }) => setUser({ helperAvailable: available, lightOffReason: reason }),
  saveDevice: (input) => setUser({ pushToken: input.device?.token ?? null }),
  renewLease: () => ({ needsLease: true }),
  cancelRequest: () => setActivity({}),
  answerOffer: () => setActivity({ lastOffer: { id: "r1", outcome: "declined" } }),
  requestChat({ topicId, note }) {
    const times = { askingUntil: Date.now(), expiresAt: Date.now() + limits.requestMs };
    setActivity({ request: { id: "r1", topicId, note, state: "waiting", crisis: "none", ...times } });
    return { refusal: null, crisis: "none" };
  },
};

async function openApp() {
  const listen = (name) => (handler) => {
    phone[name] = handler;
    return () => {};
  };
  const push = {
    ...phone.spies,
    permission: async () => phone.permission,
    onTap: listen("tap"),
    onMatchOffer: listen("receive"),
    onNewToken: listen("changeToken"),
  };
  const services = { client, push, crashReporter: { report: console.error } };
  const Layout = () => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ChatKeeper />
        <AlertKeeper />
        <Stack />
        <ActivityGuide />
        <LeaseKeeper />
      </QueryClientProvider>
    </ServicesContext>
  );
  renderRouter({
    _layout: Layout,
    index: HomeScreen,
    request: RequestScreen,
    waiting: WaitingScreen,
    offer: OfferScreen,
  });
  await pass();
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  queryClient.clear();
  queryClient.setQueryData(["content", "topics"], [{ id: "homesick", label: "Homesick" }]);
  call.mockImplementation(async (_, name, input) => server[name]?.(input));
  const register = async () => {
    if (phone.permission === "undetermined") phone.permission = phone.answer;
    return { permission: phone.permission, device: phone.permission === "granted" ? device : null };
  };
  phone = {
    permission: "undetermined",
    answer: "granted",
    spies: { register: jest.fn(register), unregister: jest.fn(), announce: jest.fn() },
  };
  const user = { authId: "u1", username: "QuietOtter", avatarId: "fox", role: "student", status: "active" };
  useSession.setState({ phase: "member", uid: "u1", user, activity: blankActivity() });
  setUser({ topics: ["homesick"], helperAvailable: false, pushToken: null });
});

async function turnLightOn() {
  await press("switch", /Available to help/);
  expect(phone.spies.register).not.toHaveBeenCalled();
  await press("button", "Turn my light on");
}

test("permission is asked after the primer, and the token is kept current until permission goes", async () => {
  await openApp();
  await turnLightOn();
  expect(screen.getByRole("switch")).toBeChecked();
  expect(useSession.getState().user.pushToken).toBe("token-1");

  await pass();
  phone.changeToken({ ...device, token: "token-2" });
  await pass();
  expect(useSession.getState().user.pushToken).toBe("token-2");

  phone.permission = "denied";
  await pass(5000);
  expect(await screen.findByText("You won't get match alerts")).toBeOnTheScreen();
  expect(useSession.getState().user).toMatchObject({ helperAvailable: false, pushToken: null });
});

test("denied, the light stays off and the warning leads to the settings", async () => {
  phone.answer = "denied";
  await openApp();
  await turnLightOn();
  expect(callsTo("setAvailability")).toEqual([]);
  await press("button", "Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a device that never had permission leaves another device’s light and token alone", async () => {
  phone.permission = "denied";
  setUser({ helperAvailable: true, pushToken: "other-phone" });
  await openApp();
  expect([...callsTo("setAvailability"), ...callsTo("saveDevice")]).toEqual([]);
});

test("the lease is renewed only while the app is in front", async () => {
  setUser({ helperAvailable: true });
  await openApp();
  await pass(limits.leaseMs);
  const renewals = callsTo("renewLease").length;
  expect(renewals).toBe(5);
  focusManager.setFocused(false);
  await pass(limits.leaseMs);
  expect(callsTo("renewLease")).toHaveLength(renewals);
});

test.each([
  ["online", [{ token: "token-1" }]],
  ["offline", []],
])("signing out %s ends the sign-in and gives up the token", async (network, farewells) => {
  phone.permission = "granted";
  await openApp();
  act(() => onlineManager.setOnline(network === "online"));
  await signOut(client);
  expect(callsTo("leaveDevice")).toEqual(farewells);
  expect(endSignIn).toHaveBeenCalled();
  act(() => useSession.setState({ phase: "guest", uid: null }));
  await pass();
  expect(phone.spies.unregister).toHaveBeenCalled();
});

test("a request leads to Waiting, which says when nobody is there, and cancelling leads home", async () => {
  await openApp();
  await press("button", "Request a chat");
  await press("radio", "Homesick");
  fireEvent.changeText(screen.getByLabelText("Add a note (optional)"), " Miss  home 🏠 ");
  expect(screen.getByText("11 / 140")).toBeOnTheScreen();
  await press("button", "Find a peer");
  expect(callsTo("requestChat")).toMatchObject([{ topicId: "homesick", note: "Miss home 🏠" }]);
  expect(screen.getByText("Looking for a light on")).toBeOnTheScreen();
  await pass(5000);
  expect(screen.getByText("Nobody is available yet")).toBeOnTheScreen();
  await press("button", "Cancel request");
  expect(screen).toHavePathname("/");
});

test("an offer opens by itself with a haptic, counts down, and runs out even if the server is silent", async () => {
  await openApp();
  act(() => setActivity({ offer: offer() }));
  await pass(18_300);
  expect(phone.spies.announce.mock.calls).toEqual([[{ kind: "offer", id: "r1" }]]);
  expect(screen.getByRole("timer")).toHaveTextContent("42seconds");
  await pass(42_000);
  expect(screen.getByText("This offer ran out")).toBeOnTheScreen();
});

test("a tap that wakes the app waits for a stalled listener, and a stray one answers nothing", async () => {
  await openApp();
  act(() => phone.tap({ kind: "offer", id: "r1" }));
  await pass(4000);
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  expect(reconnectListeners).toHaveBeenCalledTimes(1);
  act(() => setActivity({ offer: offer() }));
  await press("button", "Accept");
  expect(callsTo("answerOffer")).toEqual([]);
  await pass(500);
  await press("button", "Decline");
  expect(callsTo("answerOffer")).toEqual([{ requestId: "r1", accept: false }]);
  expect(screen).toHavePathname("/");
});

test("a tap on an old alert says at once that the offer is over", async () => {
  await openApp();
  act(() => phone.tap({ kind: "offer", id: "yesterday", expiresAt: Date.now() - 1 }));
  await pass();
  expect(screen.getByText("This request is no longer waiting")).toBeOnTheScreen();
});

test("a push whose offer never comes reconnects the listeners", async () => {
  await openApp();
  phone.receive({ kind: "offer", id: "r1" });
  await pass(4000);
  expect(reconnectListeners).toHaveBeenCalledTimes(1);
});
