import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { expect, test } from "@playwright/test";
import sirv from "sirv";
import { fromRoot } from "../../dev/stack/settings";
import { addresses } from "../support/stack";
import { MAX_FIRST_SCREEN_GZIP_KB, measureFirstScreenGzipKb } from "./firstScreen";
import { buildApp, expectOnlyShippedCode } from "./release";

const site = `${addresses.host}:${addresses.ports.app}`;

const reports = [];
const elsewhere = [];
let folder;
let server;

// One production build, served with a stand-in for Sentry beside it.
test.beforeAll(async () => {
  folder = await buildApp("web", { SENTRY_DSN: `http://key@${site}/1` });
  const files = sirv(folder, { single: true });
  server = createServer(async (request, response) => {
    if (request.method !== "POST") return files(request, response);
    reports.push(`${request.url}\n${JSON.stringify(request.headers)}\n${await text(request)}`);
    response.end("{}");
  });
  await once(server.listen(addresses.ports.app, addresses.host), "listening");
});

test.afterAll(() => server?.close().closeAllConnections());

test.beforeEach(async ({ page }) => {
  await page.route(
    ({ host }) => host !== site,
    (route) => {
      elsewhere.push(route.request().url());
      return route.abort();
    },
  );
});

test("the web build holds nothing of dev/ or test/", () =>
  expectOnlyShippedCode(folder, fromRoot(), "apps/mobile/entry/index.tsx"));

test("the JavaScript requested before the first screen stays within its size budget", async ({ page }) => {
  expect(await measureFirstScreenGzipKb(page, "/")).toBeLessThanOrEqual(MAX_FIRST_SCREEN_GZIP_KB);
});

test("the web build opens on Welcome and calls nobody, even if Sentry is blocked", async ({ page }) => {
  await page.route(/sentry-\w+\.js/, (route) => route.abort());
  await Promise.all([page.waitForEvent("requestfailed"), page.goto("/")]);
  await expect(page).toHaveURL("/welcome");
  await expect(page.getByText("911").first()).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
  expect(elsewhere).toEqual([]);
});

test("a crash report holds no message, note, address, username or sign-in code", async ({ page }) => {
  const secrets = {
    message: "homesickness",
    note: "roommate",
    address: "riley.quinn",
    username: "QuietFern",
    code: "Zk3vQ9xWm2LpT7aRb5NcY8dHs4JfU6gE",
  };
  await page.goto(`/sign-in?mode=signIn&oobCode=${secrets.code}`);
  await page.waitForFunction(() => window.onerror && window.onunhandledrejection);
  await page.getByRole("textbox").first().fill(`${secrets.address}@campus.example`);

  const said = Object.values(secrets).join("_");
  // Every way by which Sentry picks up text: the console, taps, requests, the address and the error itself.
  await page.evaluate(async (words) => {
    console.log(words);
    document.body.ariaLabel = words;
    document.body.click();
    history.replaceState(null, "", `?words=${words}`);
    await fetch(`/?words=${words}`);
  }, said);
  const crashes = [
    (words) => {
      const error = new TypeError(`${words}\n    at ${words}`, { cause: new RangeError(words) });
      reportError(Object.assign(error, { code: "auth/invalid-email", customData: words }));
    },
    (words) => reportError(words),
    (words) => void Promise.reject({ [words]: words }),
  ];
  for (const [index, crash] of crashes.entries()) {
    await page.evaluate(crash, said);
    await expect
      .poll(() => reports.filter((report) => report.includes('"exception"')).length)
      .toBe(index + 1);
  }

  const sent = reports.join("\n");
  expect(sent).toContain('"type":"TypeError","value":"auth/invalid-email"');
  for (const secret of Object.values(secrets)) expect(sent).not.toContain(secret);
});
