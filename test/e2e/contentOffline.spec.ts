import { DAY_MS } from "@porchlight/domain/limits";
import { checkScreen, expect, test } from "../support/browser";
import { addresses } from "../support/stack";
import { newCampus, newStudent } from "../support/students";

const lostConnection = [/net::ERR_/, /@firebase\/firestore/];
const { auth, firestore, functions } = addresses.ports;
const firebase = (url) => [auth, firestore, functions].includes(Number(url.port));
const onDevice = (page) => page.evaluate(() => JSON.stringify(localStorage));
const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** Opens Home and nothing else, until the app has fetched what it keeps for later. */
async function openOnce(openApp, student) {
  let reader;
  const page = await openApp(student, {
    prepare: (tab) => void (reader = tab.waitForResponse(/deferredChunk/, { timeout: 0 })),
  });
  await (await reader).finished();
  for (const kept of ["bodyMarkdown", "The Trevor Project", "emailDomains"]) {
    await expect.poll(async () => (await onDevice(page)).includes(kept), kept).toBe(true);
  }
  return page;
}

async function readAboutBudgets(page) {
  await openTab(page, "Content");
  await page.getByRole("radio", { name: "Money" }).click();
  await page.getByRole("link", { name: "A budget with only one number" }).click();
  await expect(page.getByRole("heading", { level: 2, name: "Add up what’s coming" })).toBeVisible();
}

test(
  "offline, Content shows what had loaded and Request chat is disabled",
  { tag: "@accept-12" },
  async ({ openApp, allowConsole }) => {
    allowConsole(...lostConnection);
    const page = await openOnce(openApp, await newStudent(await newCampus()));
    const request = page.getByRole("button", { name: "Request a chat" });
    await expect(request).toBeEnabled();

    await page.context().setOffline(true);
    await expect(request).toBeDisabled();
    await expect(page.getByText("You can request a chat once you’re connected.")).toBeVisible();

    await openTab(page, "Content");
    await expect(page.getByText("Offline. Showing what’s on this device.")).toBeVisible();
    await checkScreen(page, "content-offline");
    await readAboutBudgets(page);
    const talk = page.getByRole("button", { name: "Talk to someone about this" });
    await expect(talk).toBeDisabled();

    await page.context().setOffline(false);
    await expect(talk).toBeEnabled();
  },
);

test("with Firebase unreachable, a reload a month later still has everything, until sign-out", async ({
  openApp,
  allowConsole,
}) => {
  allowConsole(...lostConnection);
  const campus = await newCampus();
  const student = await newStudent(campus);
  const page = await openOnce(openApp, student);

  await page.route(firebase, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 30 * DAY_MS);
  await page.reload();
  await openTab(page, "Content");
  await page.getByRole("button", { name: "Refresh" }).click();
  await expect(page.getByText("That didn’t refresh")).toBeVisible();
  await expect(page.getByText("Can’t connect. Showing what’s on this device.")).toBeVisible();
  await readAboutBudgets(page);
  await page.getByRole("button", { name: "Save article" }).click();

  // A second launch, after the refreshes that failed.
  await page.goto("/resources");
  await expect(page.getByRole("button", { name: "Call 911" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "National Domestic Violence Hotline" })).toBeVisible();
  await openTab(page, "Profile");
  await expect(page.getByText("helping minutes")).toBeVisible();
  await readAboutBudgets(page);
  await expect(page.getByRole("button", { name: "Remove from Saved" })).toBeVisible();

  await page.clock.setSystemTime(Date.now());
  await page.unroute(firebase);
  await page.goto("/settings");
  await student.until(({ user }) => user.savedArticles?.includes("a-budget-with-only-one-number"));

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Call 911" })).toBeVisible();
  const traces = [student.uid, student.user.username, campus.id, "a-budget-with-only-one-number"];
  await expect
    .poll(() => onDevice(page).then((stored) => traces.filter((trace) => stored.includes(trace))))
    .toEqual([]);
});
