import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { setArticleSaved } from "@porchlight/client/account";
import { rereadLibrary } from "@porchlight/client/articles";
import { limits } from "@porchlight/domain/limits";
import { onlineManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, renderRouter, screen } from "expo-router/testing-library";
import fc from "fast-check";
import { Linking, RefreshControl, Share } from "react-native";
import { ToastHost } from "@/components/ToastHost";
import { ResourcesScreen } from "@/features/resources/ResourcesScreen";
import { useSession } from "@/features/session/session";
import { ServicesContext } from "@/providers/services";
import { shelved } from "../../../../../test/support/articles";
import { ContentScreen } from "./ContentScreen";
import { ArticleScreen } from "./reader/ArticleScreen";
import { TypesetMarkdown } from "./reader/TypesetMarkdown";

const mockServer = {};
const mockQuery = (name) => ({ queryKey: [name], queryFn: () => mockServer[name]() });

jest.mock("@porchlight/client/account", () => ({ setArticleSaved: jest.fn() }));
jest.mock("@porchlight/client/articles", () => ({
  libraryQuery: () => mockQuery("library"),
  articleQuery: () => mockQuery("article"),
  rereadLibrary: jest.fn(async () => {}),
}));
jest.mock("@porchlight/client/content", () => ({
  topicsQuery: () => mockQuery("topics"),
  resourcesQuery: () => mockQuery("resources"),
}));

// The router's test library brings in Reanimated's mock, which lacks this hook.
Object.assign(require("react-native-reanimated"), { useReducedMotion: () => true });

const openURL = jest.spyOn(Linking, "openURL");
const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
const services = {
  config: { signInUrl: "https://app.example/sign-in" },
  crashReporter: { report: jest.fn() },
};
const articles = [
  shelved("naps", {
    title: "On naps",
    category: "Sleep",
    bodyMarkdown: "## When\n\n[Call](tel:988) or [run](intent://a).",
  }),
  shelved("cafe", { title: "A café job", category: "Money" }),
];

async function press(role, name) {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

function open(initialUrl, user = {}) {
  useSession.setState({
    uid: "me",
    user: { authId: "me", campusId: "north", status: "active", topics: ["sleep"], ...user },
    campus: { country: "US" },
  });
  const queries = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  renderRouter(
    {
      content: ContentScreen,
      "article/[id]": ArticleScreen,
      resources: ResourcesScreen,
      request: () => null,
    },
    {
      initialUrl,
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <QueryClientProvider client={queries}>
            {children}
            <ToastHost />
          </QueryClientProvider>
        </ServicesContext>
      ),
    },
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  openURL.mockResolvedValue(true);
  Object.assign(mockServer, {
    library: () => ({ articles }),
    article: () => articles[0],
    topics: () => [{ id: "sleep", label: "Sleep" }],
    resources: () => [{ id: "a", campusId: "north", name: "Clinic", kind: "health", phone: "555-0100" }],
  });
});

afterEach(() => act(() => onlineManager.setOnline(true)));

test("Content recovers from a failed load, refreshes on a pull and searches", async () => {
  mockServer.library = jest.fn(mockServer.library).mockRejectedValueOnce(new Error("Down"));
  open("/content");
  await press("button", "Try again");
  await screen.findByText(/matches your topics/);

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));
  expect(rereadLibrary).toHaveBeenCalledTimes(1);

  await act(async () => fireEvent.changeText(screen.getByLabelText("Search articles"), "CAFE"));
  expect(screen.queryByText("On naps")).toBeNull();
  await press("link", /A café job/);
  expect(screen).toHavePathname("/article/cafe");
});

test("the reader calls, shares and leads to a chat on the topic that its category names", async () => {
  open("/article/naps");
  await screen.findByRole("heading", { name: "When" });
  expect(screen.queryByRole("link", { name: "run" })).toBeNull();
  await press("link", "Call");
  expect(openURL).toHaveBeenCalledWith("tel:988");
  await press("button", "Share link");
  expect(share).toHaveBeenCalledWith({ message: "https://app.example/article/naps" });
  await press("button", "Talk to someone about this");
  expect(screen).toHavePathnameWithParams("/request?topic=sleep");
});

test("a save shows at once, and a refused one is undone and explained", async () => {
  let refuse;
  setArticleSaved.mockReturnValue(new Promise((_resolve, reject) => (refuse = reject)));
  open("/article/naps");
  await press("button", "Save article");
  expect(screen.getByRole("button", { name: "Remove from Saved" })).toBeVisible();
  await act(async () => refuse(new Error("Denied")));
  expect(screen.getByRole("button", { name: "Save article" })).toBeVisible();
  await screen.findByText("That didn’t save. Try again.");
});

test("a full Saved list makes room by dropping a withdrawn article", async () => {
  setArticleSaved.mockResolvedValue();
  const withdrawn = Array.from({ length: limits.savedArticles - 1 }, (_, index) => `gone-${index}`);
  open("/article/naps", { savedArticles: ["cafe", ...withdrawn] });
  await press("button", "Save article");
  expect(setArticleSaved.mock.calls.map((call) => call.slice(2))).toEqual([
    ["gone-0", false],
    ["naps", true],
  ]);
});

test("a resource is dialed, or shown with Copy on a device that cannot call", async () => {
  open("/resources");
  await press("button", "Call 555-0100, Clinic");
  expect(openURL).toHaveBeenCalledWith("tel:5550100");
  expect(screen.queryByRole("button", { name: "Copy" })).toBeNull();

  openURL.mockRejectedValue(new Error("No phone"));
  await press("button", "Call 555-0100, Clinic");
  expect(screen.getByRole("button", { name: "Copy" })).toBeOnTheScreen();
});

test("on a first launch with no connection, the crisis contacts work", async () => {
  onlineManager.setOnline(false);
  open("/resources");
  await screen.findByText("You’re offline");
  await press("button", "Call 911");
  await press("button", /Text HOME to 741741/);
  expect(openURL.mock.calls).toEqual([["tel:911"], ["sms:741741?&body=HOME"]]);
});

test("no Markdown leaves text outside a Text, which would crash a phone", () => {
  const warn = jest.spyOn(console, "warn");
  const piece = fc.constantFrom(
    ..."word , ,\n,\n\n,  \n,**,*,~~,`,[,](https://a.example),![a\\*&amp;](https://a.example/a.png),# ,> ,- ,1. ,    ,---,```,<b>,\n| a | |\n|-|-:|\n,[a]: tel:1\n".split(
      ",",
    ),
  );
  const looseText = ({ type, children }) =>
    (children ?? []).flatMap((child) =>
      typeof child !== "string" ? looseText(child) : type === "Text" ? [] : child,
    );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 20, size: "max" }), (pieces) => {
      const { toJSON, unmount } = render(<TypesetMarkdown markdown={pieces.join("")} />);
      expect(looseText(toJSON())).toEqual([]);
      unmount();
    }),
    { seed: 6, numRuns: 300, examples: [[["**a  \nb ![c](https://a.example/c.png) [d  \ne](tel:988)** f"]]] },
  );
  expect(warn).not.toHaveBeenCalled();
});
