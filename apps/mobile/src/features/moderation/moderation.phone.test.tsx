import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { call } from "@porchlight/client/call";
import { watchCaseFile, watchQueue } from "@porchlight/client/moderation";
import { Refusal } from "@porchlight/domain/refusal";
import { afterEvidence, blankCase } from "@porchlight/domain/review";
import { onlineManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { reportAndLeave } from "@/features/chat/messenger";
import { ReportScreen } from "@/features/report/ReportScreen";
import { useSession } from "@/features/session/session";
import { ShellLayout } from "@/features/shell/ShellLayout";
import { ServicesContext } from "@/providers/services";
import { QueueRoute } from "./routes";
import { screens } from "./screens";
import { sections } from "./sections";

jest.mock("@porchlight/client/call", () => ({ call: jest.fn() }));
jest.mock("@porchlight/client/connection", () => ({}));
jest.mock("@porchlight/client/moderation", () => ({
  watchQueue: jest.fn(),
  watchCaseFile: jest.fn(),
  countOpenCases: async () => 100,
}));
jest.mock("@/components/useToast", () => ({ useToast: () => () => {} }));
jest.mock("@/features/session/useTopics", () => ({ useTopicLabel: () => String }));
jest.mock("@/features/chat/messenger", () => ({ reportAndLeave: jest.fn() }));
jest.mock("@/features/chat/useCurrentChat", () => ({
  useCurrentChat: () => ({
    loaded: true,
    chat: { id: "chat", seat: "left", peer: { username: "SwiftPebble" } },
  }),
}));
Object.assign(require("react-native-reanimated"), { useReducedMotion: () => true });

function start(initialUrl, role) {
  useSession.setState({ user: { role, status: "active", campusId: "north" } });
  const [services, queries] = [{ client: { clock: Date } }, new QueryClient()];
  const routes = {
    _layout: ShellLayout,
    report: ReportScreen,
    chat: () => null,
    summary: () => null,
    guarded: QueueRoute,
    ...Object.fromEntries(sections.map(({ name }) => [`moderation/(sections)/${name}`, screens.QueueScreen])),
    "moderation/(sections)/_layout": screens.SectionTabs,
    "moderation/item/[id]": screens.ItemScreen,
  };
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queries}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </QueryClientProvider>
  );
  renderRouter(routes, { initialUrl, wrapper });
}

async function tap(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

const listener = (watch) => watch.mock.lastCall.at(-1);

beforeEach(() => void jest.clearAllMocks());

test("Report asks for a reason, holds to the limit, and loses nothing typed", async () => {
  const details = () => screen.getByLabelText("Details (optional)");
  start("/report?chatId=chat", "student");
  expect(screen.getAllByRole("radio")).toHaveLength(5);
  await tap("Send report and end chat");
  expect(screen.getByText("Pick the reason that fits best.")).toBeOnTheScreen();

  await tap(/Self-harm concern/, "radio");
  expect(screen.getByRole("button", { name: /Call 911/ })).toBeOnTheScreen();
  fireEvent.changeText(details(), "a".repeat(501));
  await tap("Send report and end chat");
  expect(screen.getByText("Details can be up to 500 characters.")).toBeOnTheScreen();
  expect(reportAndLeave).not.toHaveBeenCalled();

  fireEvent.changeText(details(), "They said goodbye.");
  await tap("Back");
  act(() => router.replace("/report?chatId=chat"));
  reportAndLeave.mockRejectedValueOnce(new Refusal("signed_out")).mockResolvedValueOnce("done");
  await tap("Send report and end chat");
  expect(await screen.findByText(/You’re signed out/)).toBeOnTheScreen();
  await tap("Send report and end chat");
  await waitFor(() => expect(screen).toHavePathname("/summary"));
  expect(reportAndLeave).toHaveBeenLastCalledWith(
    "reportChat",
    { chatId: "chat", reason: "self_harm", details: "They said goodbye." },
    { blocked: false },
  );
});

describe("the queue", () => {
  test("is closed to a student", () => {
    start("/guarded", "student");
    expect(screen.getByText("This area is for campus moderators")).toBeOnTheScreen();
    expect(watchQueue).not.toHaveBeenCalled();
  });

  test("says when it is loading, offline, failed or empty", async () => {
    start("/moderation", "moderator");
    expect(await screen.findByRole("radio", { name: "Open 99+" })).toBeChecked();
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
    act(() => onlineManager.setOnline(true));
    act(() => listener(watchQueue).error(new Error("denied")));
    await tap("Try again");
    act(() => listener(watchQueue).next([]));
    expect(screen.getByText("Nothing is waiting")).toBeOnTheScreen();
  });

  test("opens an item on its own screen, and acts on it only as it was read", async () => {
    const people = [{ userId: "wren", side: "seeker", username: "SunnyWren", avatarId: "bee" }];
    const flagged = (item, level) => afterEvidence(item, { userId: "wren", level }, Date.now());
    const item = flagged(blankCase({ id: "one", topicId: "sleep", people, liveUntil: 0 }), "concerning");
    const versionsActedOn = () => call.mock.calls.flatMap(([, , input]) => input.version ?? []);
    call.mockImplementation(async (_client, name, { version }) => {
      if (name === "caseStandings") return [{ userId: "wren", warnedAt: [Date.now()] }];
      if (version === item.version) throw new Refusal("case_changed");
      return version + 1;
    });

    start("/moderation", "moderator");
    act(() => listener(watchQueue).next([item]));
    await tap(/SunnyWren/);
    expect(screen).toHavePathname("/moderation/item/one");
    act(() => listener(watchCaseFile).next({ item, flags: [], reports: [] }));
    expect(await screen.findByText(/Warned once/)).toBeOnTheScreen();

    act(() => listener(watchCaseFile).next({ item: flagged(item, "emergency"), flags: [], reports: [] }));
    await tap("Dismiss");
    await tap("Dismiss emergency");
    expect(await screen.findByText(/Nothing was done/)).toBeOnTheScreen();
    await tap("I have");
    await tap("Send crisis resources");
    expect(versionsActedOn()).toEqual([1, 2]);
  });
});
