import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from "@playwright/test";
import { firebaseOptions } from "../../dev/addresses";
import { standIns } from "./services";
import { addresses } from "./stack";
import { closeStudents, type Student } from "./students";

export { checkScreen } from "./checkScreen";
export { expect };

type Device = BrowserContextOptions & {
  path?: string;
  devPanel?: boolean;
  /** Runs before the app loads: the place for routes, listeners and a wrong clock. */
  prepare?: (page: Page) => unknown;
};

type Fixtures = {
  /** Opens the app on a device of its own, signed in as `student` or signed out. */
  openApp: (student?: Student | null, device?: Device) => Promise<Page>;
  /** Lets console errors and warnings that match through. Any other fails the test. */
  allowConsole: (...patterns: RegExp[]) => void;
  complaints: string[];
};

/** The sockets of the push stand-in and of Metro, which the real app does not have. */
const localSockets = new RegExp(
  `WebSocket connection to 'ws://[^/]+:(${addresses.ports.standIns}|${addresses.ports.app})/`,
);

/** Reanimated says this in a development bundle only. */
const reducedMotionNotice = /Reduced motion setting is enabled/;

async function watchContext(context: BrowserContext, complaints: string[], devPanel = false) {
  context.on("weberror", (failure) => complaints.push(`uncaught: ${failure.error().stack}`));
  context.on("console", (message) => {
    if (message.type() === "error" || message.type() === "warning") {
      complaints.push(`${message.type()}: ${message.text()} (${message.location().url})`);
    }
  });
  if (!devPanel) await context.addInitScript(() => Object.assign(globalThis, { hideDevPanel: true }));
}

/** Hands the tab the sign-in that `student` got by mail, as if they had signed in there and reloaded. */
export async function copySignIn(page: Page, student: Student) {
  await page.route(
    "/blank",
    (route) => route.fulfill({ contentType: "text/html", body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto("/blank");
  await page.evaluate(({ key, user }) => sessionStorage.setItem(key, user), {
    key: `firebase:authUser:${firebaseOptions.apiKey}:[DEFAULT]`,
    user: JSON.stringify(student.client.auth.currentUser),
  });
}

export const test = base.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  complaints: ({}, use) => use([]),

  allowConsole: [
    async ({ complaints }, use) => {
      const allowed = [localSockets, reducedMotionNotice];
      await use((...patterns) => allowed.push(...patterns));
      await Promise.all([closeStudents(), standIns.resumeScheduler()]);
      const unexpected = complaints.filter((text) => !allowed.some((pattern) => pattern.test(text)));
      expect([...new Set(unexpected)], "console errors and warnings").toEqual([]);
    },
    { auto: true },
  ],

  context: async ({ context, complaints }, use) => {
    await watchContext(context, complaints);
    await use(context);
  },

  openApp: async ({ browser, complaints }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (student, { path = "/", devPanel, prepare, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await watchContext(context, complaints, devPanel);
      const page = await context.newPage();
      if (student) await copySignIn(page, student);
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
