import { beforeEach, expect, jest, test } from "@jest/globals";
import { call } from "@porchlight/client/call";
import { signInWithCode } from "@porchlight/client/signIn";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { Linking } from "react-native";
import { ToastHost } from "@/components/ToastHost";
import * as rootLayout from "@/app/_layout";
import { Screen } from "@/components/Screen";
import { useSession } from "@/features/session/session";
import { Gate } from "@/features/shell/Gate";
import { GuestLayout } from "@/features/shell/GuestLayout";
import { TabsLayout } from "@/features/shell/TabsLayout";
import { ServicesContext } from "@/providers/services";
import { ThemeScope } from "@/theme/ThemeScope";
import { AboutStep } from "./setup/AboutStep";
import { LookStep } from "./setup/LookStep";
import { RulesStep } from "./setup/RulesStep";
import { SetupLayout } from "./setup/SetupLayout";
import { SignInScreen } from "./signIn/SignInScreen";
import { WelcomeScreen } from "./WelcomeScreen";

jest.mock("@porchlight/client/call", () => ({ call: jest.fn(async () => ["QuietOtter", "BraveMaple"]) }));
jest.mock("@porchlight/client/connection", () => ({ catchUpWithRole: async () => {} }));
jest.mock("@porchlight/client/signIn", () => ({
  mailSignInLink: async (_client, address) => address,
  signInWithCode: jest.fn(async () => "uid"),
}));
jest.mock("@porchlight/client/content", () => ({
  topicsQuery: () => ({ queryKey: ["topics"], queryFn: () => [{ id: "sleep", label: "Sleep" }] }),
}));

// The router's test library brings in Reanimated's mock, which lacks this hook.
Object.assign(require("react-native-reanimated"), { useReducedMotion: () => true });

const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
const services = { client: { clock: Date }, config: {}, crashReporter: { report: jest.fn() } };

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

function open(routes = {}) {
  const queries = new QueryClient();
  const tabs = ["index", "content", "resources", "profile"].map((name) => [
    `(tabs)/${name}`,
    () => <Screen title={name} />,
  ]);
  renderRouter(
    {
      _layout: rootLayout,
      "(guest)/_layout": GuestLayout,
      "(guest)/welcome": WelcomeScreen,
      "(guest)/sign-in": SignInScreen,
      "setup/_layout": SetupLayout,
      "setup/index": LookStep,
      "setup/about": AboutStep,
      "setup/rules": RulesStep,
      "(tabs)/_layout": () => (
        <Gate admits="member">
          <TabsLayout />
        </Gate>
      ),
      ...Object.fromEntries(tabs),
      ...routes,
    },
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <QueryClientProvider client={queries}>
            <ThemeScope>
              {children}
              <ToastHost />
            </ThemeScope>
          </QueryClientProvider>
        </ServicesContext>
      ),
    },
  );
}

beforeEach(() => useSession.setState({ phase: "guest", uid: null }));

test("the emergency button dials at once, and shows the number on a tablet that cannot", async () => {
  open();
  await press("button", "Call 911");
  await waitFor(() => expect(openURL).toHaveBeenCalledWith("tel:911"));
  expect(screen.queryByRole("button", { name: "Copy" })).toBeNull();

  openURL.mockRejectedValueOnce(new Error("Unable to open URL"));
  await press("button", "Call 911");
  expect(await screen.findByRole("button", { name: "Copy" })).toBeOnTheScreen();
});

test("a newcomer goes from Welcome through Profile setup to the tabs", async () => {
  open();
  await press("button", "Sign in with campus e-mail");
  fireEvent.changeText(await screen.findByLabelText("Campus e-mail"), "sam@campus.example");
  await press("button", "Send sign-in link");
  fireEvent.changeText(await screen.findByLabelText("Code or link"), "the-code");
  await press("button", "Sign in");
  await waitFor(() =>
    expect(signInWithCode).toHaveBeenCalledWith(services.client, "sam@campus.example", "the-code"),
  );

  act(() => useSession.setState({ phase: "newcomer", uid: "uid" }));
  await press("radio", "Whale");
  await press("radio", "BraveMaple");
  await press("button", "Continue");
  await press("checkbox", "Sleep");
  await press("button", "Continue");
  await press("button", "Agree and join");
  const profile = expect.objectContaining({ avatarId: "whale", username: "BraveMaple", topics: ["sleep"] });
  await waitFor(() => expect(call).toHaveBeenCalledWith(services.client, "createProfile", profile));

  act(() => useSession.setState({ phase: "member" }));
  expect(await screen.findByRole(/tab|button/, { name: /^Home/ })).toBeSelected();
});

test("a crash is reported, keeps the emergency call, and can be retried", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  let fault = new Error("Broken");
  open({
    "(guest)/welcome": () => {
      if (fault) throw fault;
      return <WelcomeScreen />;
    },
  });
  expect(await screen.findByRole("button", { name: "In danger now? Call 911" })).toBeOnTheScreen();
  expect(services.crashReporter.report).toHaveBeenCalledWith(fault);
  logged.mockRestore();
  await press("button", "Need help right now?");
  expect(await screen.findByRole("button", { name: "Text 988" })).toBeOnTheScreen();
  await press("button", "Close");

  fault = null;
  await press("button", "Try again");
  expect(await screen.findByRole("button", { name: "Sign in with campus e-mail" })).toBeOnTheScreen();
});
