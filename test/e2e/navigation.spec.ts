import type { Page } from "@playwright/test";
import { setRole } from "../../tools/admin/role";
import { checkScreen, expect, test } from "../support/browser";
import { connectionNoise } from "../support/chatWindow";
import { getButton, getHeading, getTab } from "../support/locators";
import { fillQueue } from "../support/moderation";
import { services } from "../support/services";
import { addresses } from "../support/stack";
import { newCampus, newModerator, newStudent } from "../support/students";

function blockFirestore(page: Page) {
  return page.route(
    (url) => url.port === String(addresses.ports.firestore),
    (route) => route.abort(),
  );
}

test("the browser's Back restores the focus on the previous screen", async ({ openApp }) => {
  const page = await openApp();
  const signInButton = getButton(page, "Sign in with campus e-mail");
  await signInButton.click();
  await expect(page.getByRole("textbox", { name: "Campus e-mail" })).toBeFocused();

  await page.goBack();
  await expect(signInButton).toBeFocused();
});

test("the browser's Back returns to the previous tab after a repeat visit", async ({ openApp }) => {
  const page = await openApp(await newStudent(await newCampus()));
  await getTab(page, "Profile").click();
  await expect(page).toHaveURL("/profile");
  await getTab(page, "Home").click();
  await expect(page).toHaveURL("/");

  await page.goBack();
  await expect(getTab(page, "Profile")).toHaveAttribute("aria-selected", "true");
});

test("an unsent request keeps its topic after Back", async ({ openApp }) => {
  const page = await openApp(await newStudent(await newCampus()), { path: "/request" });
  await page.getByRole("radio", { name: "Sleep" }).click();
  await getButton(page, "Back").click();

  await getButton(page, "Request a chat").click();
  await expect(page.getByRole("radio", { name: "Sleep" })).toBeChecked();
});

test("Home keeps urgent help in view in a short window", async ({ openApp }) => {
  const page = await openApp(await newStudent(await newCampus()), { viewport: { width: 320, height: 400 } });
  await expect(getButton(page, "Get help right now")).toBeInViewport();

  await getButton(page, "Get help right now").click();
  await expect(getButton(page, "Call 911")).toBeInViewport();
});

test("the browser's Back returns to the previous moderation section", async ({ openApp }) => {
  const page = await openApp(await newModerator(await newCampus()), { path: "/moderation" });
  await getTab(page, "Resources").click();
  await expect(page).toHaveURL("/moderation/resources");
  await getTab(page, "Queue").click();
  await expect(page).toHaveURL("/moderation");

  await page.goBack();
  await expect(getHeading(page, "Campus resources")).toBeVisible();
});

test("the header's Back leaves the moderator area from any section", async ({ openApp }) => {
  const page = await openApp(await newModerator(await newCampus()), { path: "/moderation" });
  await getTab(page, "Audit log").click();
  await expect(getHeading(page, "Audit log")).toBeVisible();

  await getButton(page, "Back").click();
  await expect(page).toHaveURL("/");
});

test("a moderator's Home shows the queue's status live", async ({ openApp }) => {
  const campus = await newCampus();
  const page = await openApp(await newModerator(campus));
  await expect(page.getByText("The queue is clear")).toBeVisible();

  await fillQueue(campus, 3);
  await expect(page.getByText("3 to review")).toBeVisible();
  await expect(page.getByText("Emergency waiting")).toBeVisible();
  await checkScreen(page, "home-queue-status");
});

for (const { name, expectedText } of [
  { name: "moderation", expectedText: "This area is for campus moderators" },
  { name: "report", expectedText: "This chat is no longer open" },
]) {
  test(`/${name} leads back to Home when it is unavailable`, async ({ openApp }) => {
    const page = await openApp(await newStudent(await newCampus()), { path: `/${name}` });
    await expect(page.getByText(expectedText)).toBeVisible();
    await checkScreen(page, `${name}-unavailable`);

    await getButton(page, "Go to Home").click();
    await expect(page).toHaveURL("/");
  });
}

test("an editor's Home leads to Content", async ({ openApp }) => {
  const editor = await newStudent(await newCampus());
  await setRole(services, editor.email, "editor");
  const page = await openApp(editor);
  await expect(getButton(page, "Open Content")).toBeVisible();
  await checkScreen(page, "home-editor");

  await getButton(page, "Open Content").click();
  await expect(page).toHaveURL("/content");
});

test("a slow start offers urgent help", async ({ openApp, allowConsole }) => {
  allowConsole(...connectionNoise);
  const page = await openApp(await newStudent(await newCampus()), {
    prepare: (newPage) => Promise.all([blockFirestore(newPage), newPage.clock.install()]),
  });
  await expect(page.getByRole("progressbar", { name: "Opening Porchlight" })).toBeVisible();

  await page.clock.fastForward("00:05");
  await expect(page.getByText("Need help right now?")).toBeVisible();
  await checkScreen(page, "starting-slow");
});

test("Waiting offers urgent help while its request loads", async ({ openApp, allowConsole }) => {
  allowConsole(...connectionNoise);
  const page = await openApp(await newStudent(await newCampus()));
  await expect(getHeading(page, "For you")).toBeVisible();

  await blockFirestore(page);
  await page.goto("/waiting");
  await expect(getHeading(page, "Finding a peer")).toBeVisible();
  await expect(page.getByRole("button", { name: "Need help right now?" })).toBeVisible();
  await checkScreen(page, "waiting-loading");
});

test("a render error opens the crash screen, with the emergency call", async ({ openApp, allowConsole }) => {
  allowConsole(/Injected render error/);
  const page = await openApp(await newStudent(await newCampus()));
  await expect(getTab(page, "Profile")).toBeVisible();
  // Profile formats its totals with toLocaleString while it renders.
  await page.evaluate(() => {
    // oxlint-disable-next-line no-extend-native -- Fault injection.
    Number.prototype.toLocaleString = () => {
      throw new Error("Injected render error");
    };
  });

  await getTab(page, "Profile").click();
  await expect(getHeading(page, "Something went wrong")).toBeVisible();
  await expect(getButton(page, "In danger now? Call 911")).toBeVisible();
  await checkScreen(page, "crash");
});
