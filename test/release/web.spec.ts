import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { expect, test } from "@playwright/test";
import sirv from "sirv";
import { fromRoot } from "../../dev/stack/settings";
import { addresses } from "../support/stack";
import { buildApp, expectOnlyShippedCode } from "./release";

const site = `${addresses.host}:${addresses.ports.app}`;

let server;
test.afterEach(() => server?.close().closeAllConnections());

/** Serves a production build, with a stand-in for Sentry beside it. The page can reach nothing else. */
async function release(page, settings) {
  const folder = await buildApp("web", settings);
  const files = sirv(folder, { single: true });
  const seen = { reports: [], scripts: [], elsewhere: [] };
  server = createServer(async (request, response) => {
    if (request.url.endsWith(".js")) seen.scripts.push(request.url);
    if (request.method !== "POST") return files(request, response);
    seen.reports.push(`${request.url}\n${JSON.stringify(request.headers)}\n${await text(request)}`);
    response.end("{}");
  });
  await once(server.listen(addresses.ports.app, addresses.host), "listening");
  await page.route(
    ({ host }) => host !== site,
    (route) => {
      seen.elsewhere.push(route.request().url());
      return route.abort();
    },
  );
  return { folder, ...seen };
}

test("the web build holds nothing of dev/ or test/, and with no DSN never loads Sentry", async ({ page }) => {
  const { folder, reports, scripts, elsewhere } = await release(page);
  await expectOnlyShippedCode(folder, fromRoot(), "apps/mobile/entry/index.tsx");

  await page.goto("/");
  await expect(page).toHaveURL("/welcome");
  await expect(page.getByText("911").first()).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
  expect([...scripts.filter((url) => url.includes("sentry")), ...reports, ...elsewhere]).toEqual([]);
});

test("a crash report holds no message, note, address, username or sign-in code", async ({ page }) => {
  const secrets = {
    message: "homesickness",
    note: "roommate",
    address: "riley.quinn",
    username: "QuietFern",
    code: "Zk3vQ9xWm2LpT7aRb5NcY8dHs4JfU6gE",
  };
  const { reports, scripts } = await release(page, { SENTRY_DSN: `http://key@${site}/1` });
  await page.goto(`/sign-in?mode=signIn&oobCode=${secrets.code}`);
  await page.waitForFunction(() => window.onerror && window.onunhandledrejection);
  expect(scripts.filter((url) => url.includes("sentry"))).toHaveLength(1);
  await page.getByRole("textbox").first().fill(`${secrets.address}@campus.example`);

  // Every way by which Sentry picks up text: the console, taps, requests, the address and the error itself.
  await page.evaluate(async (words) => {
    console.log(words);
    document.body.ariaLabel = words;
    document.body.click();
    history.replaceState(null, "", `?words=${words}`);
    await fetch(`/?words=${words}`);
    const error = new TypeError(`${words}\n    at ${words}`, { cause: new RangeError(words) });
    setTimeout(() => {
      throw Object.assign(error, { code: "auth/invalid-email", customData: words });
    });
    setTimeout(() => {
      throw words;
    });
    void Promise.reject({ [words]: words });
  }, Object.values(secrets).join("_"));

  await expect.poll(() => reports.filter((report) => report.includes('"exception"'))).toHaveLength(3);
  const sent = reports.join("\n");
  expect(sent).toContain('"type":"TypeError","value":"auth/invalid-email"');
  for (const secret of Object.values(secrets)) expect(sent).not.toContain(secret);
});
