import { checkScreen, expect, test } from "../support/browser";
import { getButton, getHeading, getTab } from "../support/locators";
import { fillQueue } from "../support/moderation";
import { newCampus, newModerator, newStudent } from "../support/students";

test("the browser's Back restores the focus on the previous screen", async ({ openApp }) => {
  const page = await openApp();
  const signInButton = getButton(page, "Sign in with campus e-mail");
  await signInButton.click();
  await expect(page.getByRole("textbox", { name: "Campus e-mail" })).toBeFocused();

  await page.goBack();
  await expect(signInButton).toBeFocused();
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
  await getTab(page, "Audit log").click();
  await expect(page).toHaveURL("/moderation/audit");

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
