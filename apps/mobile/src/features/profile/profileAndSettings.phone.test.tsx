import { beforeEach, expect, jest, test } from "@jest/globals";
import { savePreferences } from "@porchlight/client/account";
import { call } from "@porchlight/client/call";
import { endSignIn } from "@porchlight/client/signIn";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { getDocsFromServer } from "firebase/firestore";
import { ToastHost } from "@/components/ToastHost";
import { useSession } from "@/features/session/session";
import { DeleteAccountScreen } from "@/features/settings/DeleteAccountScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import { ServicesContext } from "@/providers/services";
import { ProfileScreen } from "./ProfileScreen";

jest.mock("@porchlight/client/account");
jest.mock("@porchlight/client/call");
jest.mock("@porchlight/client/signIn");
jest.mock("firebase/firestore");
jest.mock("@/features/session/useTopics", () => ({ useTopicLabel: () => () => "Sleep" }));
jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openSettings: jest.fn() }));

// The router's test library mocks Reanimated without this hook.
Object.assign(require("react-native-reanimated"), { useReducedMotion: () => true });

const now = Date.parse("2027-01-07T12:00");
const user = {
  authId: "me",
  username: "QuietOtter",
  avatarId: "bear",
  role: "student",
  status: "active",
  gender: "woman",
  languages: ["en"],
  topics: ["sleep"],
  prefSameGender: false,
  prefSameLanguage: false,
  helpingSeconds: 0,
  chatsHelped: 0,
};
const cache = new QueryClient({ defaultOptions: { queries: { retry: false } } });

function open(initialUrl, permission = "granted") {
  useSession.setState({ phase: "member", uid: "me", user });
  const services = {
    client: { clock: { now: () => now } },
    push: { permission: async () => permission },
    config: { version: "1.2.3" },
  };
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={cache}>
        {children}
        <ToastHost />
      </QueryClientProvider>
    </ServicesContext>
  );
  renderRouter(
    { profile: ProfileScreen, "settings/index": SettingsScreen, "settings/delete": DeleteAccountScreen },
    { initialUrl, wrapper },
  );
}

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

beforeEach(() => {
  cache.clear();
  jest.clearAllMocks();
});

test("Profile goes from its invitation to a chart that a screen reader can read", async () => {
  open("/profile");
  expect(screen.getByLabelText("0 helping minutes")).toBeOnTheScreen();
  expect(screen.getByText("Leave a light on for someone")).toBeOnTheScreen();

  const entry = { topicId: "sleep", endedAt: now, seconds: 900 };
  getDocsFromServer
    .mockRejectedValueOnce(new Error("unavailable"))
    .mockResolvedValue({ docs: [{ id: "a", data: () => entry }] });
  act(() => useSession.setState({ user: { ...user, helpingSeconds: 900, chatsHelped: 1 } }));
  expect(screen.getByLabelText("15 helping minutes")).toBeOnTheScreen();
  expect(screen.getByLabelText("1st chat: reached")).toBeOnTheScreen();
  await press("Try again");
  expect(await screen.findByLabelText("This week: 15 minutes in 1 chat")).toBeOnTheScreen();
  expect(screen.getByLabelText("Week of November 16: no chats")).toBeOnTheScreen();
});

test("a switch moves at once, and moves back with a toast when it is refused", async () => {
  let refuse;
  savePreferences.mockReturnValue(new Promise((_, reject) => (refuse = reject)));
  open("/settings");
  fireEvent.press(await screen.findByRole("switch", { name: /Same gender/ }));
  expect(await screen.findByRole("switch", { name: /Same gender/, checked: true })).toBeOnTheScreen();
  expect(savePreferences).toHaveBeenCalledWith(expect.anything(), "me", { prefSameGender: true });

  await act(async () => refuse(new Error("permission-denied")));
  expect(await screen.findByText(/That change didn’t save/)).toBeOnTheScreen();
  expect(await screen.findByRole("switch", { name: /Same gender/, checked: false })).toBeOnTheScreen();
});

test("with notifications denied, Settings leads to the phone's own", async () => {
  open("/settings", "denied");
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByText("Send a test alert")).toBeNull();
});

test("deleting waits for a second yes, then signs out", async () => {
  open("/settings");
  await press("Delete account");
  await press("Delete my account");
  expect(call).not.toHaveBeenCalled();
  await press("Delete for good");
  await waitFor(() => expect(endSignIn).toHaveBeenCalled());
  expect(call).toHaveBeenCalledWith(expect.anything(), "deleteAccount", {});
  expect(await screen.findByText(/Your account is deleted/)).toBeOnTheScreen();
});
