import { beforeEach, expect, jest, test } from "@jest/globals";
import { call } from "@porchlight/client/call";
import { createClient } from "@porchlight/client/client";
import { watchMessages } from "@porchlight/client/messages";
import { blankActivity } from "@porchlight/domain/activity";
import { summaryAhead } from "@porchlight/domain/chat";
import { limits, MINUTE_MS } from "@porchlight/domain/limits";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { MenuView } from "@react-native-menu/menu";
import { onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { ActivityGuide } from "@/features/matching/guide/ActivityGuide";
import { useSession } from "@/features/session/session";
import { openLink } from "@/lib/openLink";
import { queryClient } from "@/providers/queryClient";
import { ServicesContext } from "@/providers/services";
import { ActiveChatBanner } from "./ActiveChatBanner";
import { ChatKeeper } from "./ChatKeeper";
import { ChatScreen } from "./ChatScreen";
import { SummaryScreen } from "./summary/SummaryScreen";
import { EntryRow } from "./thread/EntryRow";

jest.mock("@porchlight/client/call");
jest.mock("@porchlight/client/messages");
jest.mock("@porchlight/client/chat/presence", () => ({
  openPresence: (_context, { id }) => ({ chatId: id, tick() {}, typed() {}, close() {} }),
}));
jest.mock("@/lib/openLink");
jest.mock("./thread/EntryRow", () => ({
  EntryRow: jest.fn(jest.requireActual("./thread/EntryRow").EntryRow),
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

// The router's testing library brings Reanimated's mock, which lacks this hook.
Object.assign(jest.requireMock("react-native-reanimated"), { useReducedMotion: () => true });

const client = createClient({});
const services = {
  client,
  push: { announce() {}, onTap() {}, onMatchOffer() {} },
  crashReporter: { report: console.error },
};
const content = {
  topics: [{ id: "homesick", label: "Homesick" }],
  prompts: [
    { id: "a", kind: "facilitator", topicId: "sleep", text: "How do you sleep?" },
    {
      id: "b",
      kind: "facilitator",
      topicId: "homesick",
      text: "What do you miss?",
      authorCredential: "A test credential",
    },
    { id: "c", kind: "suggested_reply", topicId: null, text: "I’m here." },
  ],
};
let chat;

const pass = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));
const callsMade = () =>
  call.mock.calls.map(([, name, input]) => input.text ?? name).filter((name) => name !== "screenLists");
const input = () => screen.getByLabelText("Message");

async function serverSays(fields) {
  act(() => useSession.setState({ activity: { ...blankActivity(), ...fields } }));
  await pass();
}

async function receive(...lines) {
  const base = { kind: "text", senderId: "peer", delivery: "delivered", createdAt: Date.now() };
  act(() =>
    watchMessages.mock.lastCall[2].next(lines.map((line, n) => ({ ...base, id: `line-${n}`, ...line }))),
  );
  await pass();
}

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

async function choose(event) {
  fireEvent(screen.UNSAFE_getByType(MenuView), "pressAction", { nativeEvent: { event } });
  await pass();
}

async function openChat(side) {
  const Layout = () => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ChatKeeper />
        <Stack />
        <ActivityGuide />
      </QueryClientProvider>
    </ServicesContext>
  );
  renderRouter({ _layout: Layout, index: ActiveChatBanner, chat: ChatScreen, summary: SummaryScreen });
  await pass();
  const peer = { seat: "peer", username: "QuietOtter", avatarId: "bear" };
  const times = { startedAt: Date.now(), endsAt: Date.now() + limits.chatMs };
  chat = {
    id: "c1",
    topicId: "homesick",
    side,
    seat: "me",
    peer,
    note: null,
    extensions: 0,
    extend: null,
    ...times,
  };
  await serverSays({ chat });
  fireEvent(screen.getByTestId("GC_WRAPPER"), "layout", { nativeEvent: { layout: { height: 600 } } });
  await receive();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  client.clock.set(Date.now());
  queryClient.clear();
  queryClient.setQueryDefaults(["content"], { enabled: false });
  for (const [name, list] of Object.entries(content)) queryClient.setQueryData(["content", name], list);
  queryClient.setQueryData(
    ["content", "resources", "north"],
    [{ id: "r", campusId: "north", kind: "emergency", name: "Campus Safety", phone: "555-0100" }],
  );
  call.mockResolvedValue({ refusal: null, crisis: "none" });
  watchMessages.mockReturnValue(() => {});
  openLink.mockResolvedValue(true);
  const user = { authId: "u1", campusId: "north", helpingSeconds: 0, chatsHelped: 0 };
  useSession.setState({
    phase: "member",
    uid: "u1",
    user,
    campus: { country: "US" },
    activity: blankActivity(),
  });
});

test("a helper sends a suggested reply, and hears the answer read out", async () => {
  await openChat("helper");
  expect(screen.getByText("What do you miss?")).toBeOnTheScreen();
  expect(screen.getByText("A test credential")).toBeOnTheScreen();
  await press("button", "I’m here.");
  expect(input()).toHaveDisplayValue("I’m here.");
  await press("button", "Send");
  expect(callsMade()).toEqual(["I’m here."]);
  expect(input()).toHaveDisplayValue("");
  expect(screen.getByText(/Delivered/)).toBeOnTheScreen();

  await receive({ body: "thank you" });
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    "QuietOtter: thank you",
    { queue: true },
  );
});

test("neither the countdown nor typing re-renders a message row", async () => {
  await openChat("seeker");
  await receive({ body: "hello" });
  const initialRenderCount = EntryRow.mock.calls.length;
  expect(initialRenderCount).toBeGreaterThan(0);

  await pass(10_000);
  fireEvent.changeText(input(), "hi");

  expect(screen.getByRole("timer")).toHaveTextContent("19:50");
  expect(EntryRow).toHaveBeenCalledTimes(initialRenderCount);
});

test("a safety card dials and texts in one tap", async () => {
  await openChat("seeker");
  await receive({ kind: "safety", senderId: "system", flagLevel: "emergency", about: "me" });
  for (const name of ["Call 988", "Text 988", /Call 911/, "Call Campus Safety"]) await press("button", name);
  expect(openLink.mock.calls.flat()).toEqual(["tel:988", "sms:988", "tel:911", "tel:5550100"]);
});

test("the platform's menu extends, and ends the chat offline", async () => {
  await openChat("seeker");
  await choose("extend");
  fireEvent.changeText(input(), "private words");
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();
  expect(input()).toBeDisabled();

  await choose("end");
  await press("button", "End chat");
  expect(screen).toHavePathname("/summary");
  expect(await AsyncStorage.getAllKeys()).toEqual(["porchlight:personal:u1:chatCalls"]);
  await press("radio", /thumbs up/);
  await press("button", "Done");
  expect(screen).toHavePathname("/");

  act(() => onlineManager.setOnline(true));
  await pass();
  expect(callsMade()).toEqual(["extendChat", "endChat", "rateChat", "dismissSummary"]);
});

test("at zero the input closes and the summary opens, with no word from the server", async () => {
  await openChat("seeker");
  await serverSays({ chat: { ...chat, endsAt: Date.now() + 1000 } });
  await pass(1200);
  expect(input()).toBeDisabled();
  await pass(3000);
  expect(screen.getByText("Time’s up for this chat")).toBeOnTheScreen();
});

test("Chat summary keeps crisis contacts, and drops the last messages after ten minutes", async () => {
  await openChat("seeker");
  await receive({ body: "take care" });
  await serverSays({ summary: { ...summaryAhead(chat, Date.now() - 9 * MINUTE_MS), cardShown: true } });
  expect(screen.getByText("take care")).toBeOnTheScreen();
  await pass(MINUTE_MS + 1000);
  expect(screen.queryByText("take care")).toBeNull();
  expect(screen.getByRole("button", { name: "Call 988" })).toBeOnTheScreen();
});

test("two identical consecutive messages are both announced", async () => {
  await openChat("seeker");
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await receive({ body: "yeah" });
  await receive({ body: "yeah" }, { body: "yeah" });

  const announcements = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([text]) => text,
  );
  expect(announcements).toEqual(["QuietOtter: yeah", "QuietOtter: yeah"]);
});
