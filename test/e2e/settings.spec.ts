import type { Page } from "@playwright/test";
import { checkScreen, expect, test } from "../support/browser";
import { connectionNoise } from "../support/chatWindow";
import { services } from "../support/services";
import { newCampus, newHelper, newStudent, type Student } from "../support/students";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const toggle = (page: Page, name: string) => page.getByRole("switch", { name });
const welcome = (page: Page) => button(page, "Sign in with campus e-mail");
const disk = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
const tracesOf = ({ uid, email, user }: Student) =>
  new RegExp([uid, email, user.username, user.campusId].join("|"));

async function visit(page: Page, row: RegExp, name: string, work: () => Promise<unknown>) {
  await button(page, row).click();
  await work();
  await checkScreen(page, `settings-${name}`);
  await button(page, "Back").click();
}

test("every setting applies at once", async ({ openApp }) => {
  const student = await newHelper(await newCampus({ contact: "Student Wellbeing, care@test.example" }));
  const page = await openApp(student, { path: "/profile" });
  await button(page, "Open settings").click();
  await expect(toggle(page, "Same gender")).toBeDisabled();
  await expect(page.getByText("Same gender is off because")).toBeVisible();
  await toggle(page, "Same language").press("Space");
  await checkScreen(page, "settings");

  await visit(page, /Change your avatar/, "avatar", () => page.getByRole("radio", { name: "Koala" }).click());
  await visit(page, /^Gender/, "gender", () => page.getByRole("radio", { name: "Nonbinary" }).click());
  await toggle(page, "Same gender").click();
  await visit(page, /^Languages/, "languages", () => page.getByRole("checkbox", { name: "Hindi" }).click());
  await visit(page, /^Topics/, "topics", async () => {
    const topic = (name: string) => page.getByRole("checkbox", { name });
    await topic("Homesick").click();
    await expect(page.getByRole("alert")).toHaveText("Pick at least one topic.");
    await expect(topic("Homesick")).toBeChecked();
    for (const name of ["Sleep", "Money", "Homesick", "Family", "Money"]) await topic(name).click();
  });
  await expect
    .poll(() => student.user)
    .toMatchObject({
      avatarId: "koala",
      gender: "nonbinary",
      languages: ["en", "hi"],
      topics: ["sleep", "family"],
      prefSameGender: true,
      prefSameLanguage: true,
    });

  const shows = (text: string) => () => expect(page.getByRole("main")).toContainText(text);
  await visit(page, /^Who can see what/, "privacy", shows("The student you talk to"));
  await visit(page, /^Community rules/, "rules", shows("Be kind"));
  await visit(page, /^Contact your moderators/, "moderators", shows("care@test.example"));

  await button(page, "Send a test alert").click();
  await expect(page.getByText("Here, alerts reach you only while Porchlight is open.")).toBeVisible();
  await page.getByText(/^Porchlight \S*\d/).scrollIntoViewIfNeeded();
  await checkScreen(page, "settings-end");
  await page.getByRole("radio", { name: "Light" }).click();
  await page.reload();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(245, 247, 250)");

  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("Your light will go off.");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(welcome(page)).toBeVisible();
  await student.until(({ user }) => !user.helperAvailable);
});

test("a change that fails is put back, and controls that are off say why", async ({
  openApp,
  allowConsole,
}) => {
  allowConsole(...connectionNoise);
  const student = await newStudent(await newCampus(), { gender: "man" });
  const page = await openApp(student, { path: "/settings", permissions: [] });
  const sameGender = toggle(page, "Same gender");
  await expect(page.getByText("Notifications are off")).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText("Connect to change your avatar")).toBeVisible();
  await expect(sameGender).toBeDisabled();
  await page.context().setOffline(false);

  await test.step("the server is out of reach, though the device is online", async () => {
    await page.route(/documents:commit/, (route) => route.abort());
    await sameGender.click();
    await expect(page.getByRole("alert")).toContainText("That change didn’t save");
    await expect(sameGender).not.toBeChecked();
    await page.unrouteAll();
    await page.reload();
  });

  await test.step("a suspension lands while the change is on its way", async () => {
    const held = new Promise<() => Promise<void>>((resolve) => {
      void page.route(/documents:commit/, (route) => resolve(() => route.continue()), { times: 1 });
    });
    await sameGender.click();
    const release = await held;
    await expect(sameGender).toBeChecked();
    await services.db.doc(`users/${student.uid}`).update({ status: "suspended" });
    await release();
    await expect(page.getByRole("alert")).toContainText("That change didn’t save");
    await expect(sameGender).not.toBeChecked();
  });

  await expect(page.getByText("Your account is suspended")).toBeVisible();
  await expect(sameGender).toBeDisabled();
  await checkScreen(page, "settings-suspended");
  await button(page, "Delete account").click();
  await expect(page.getByText("your suspension will carry over")).toBeVisible();
  await button(page, "Delete my account").click();
  await button(page, "Delete for good").click();
  await expect(welcome(page)).toBeVisible();
});

test("deleting asks once more, then clears this device, an open one and a closed one", async ({
  openApp,
  allowConsole,
}) => {
  allowConsole(/Failed to load resource/);
  const student = await newStudent(await newCampus());
  const traces = tracesOf(student);
  const devices = [
    await openApp(student, { path: "/settings/delete" }),
    await openApp(student),
    await openApp(student, { path: "/resources" }),
  ] as const;
  const [page, , closed] = devices;
  for (const device of devices) await expect.poll(() => disk(device)).toContain(student.user.username);
  await closed.goto("about:blank");

  await checkScreen(page, "delete");
  await button(page, "Delete my account").click();
  await checkScreen(page, "delete-confirm");
  await button(page, "Keep my account").click();
  await button(page, "Delete my account").click();
  await page.route("**/api", (route) => route.abort());
  await button(page, "Delete for good").click();
  await expect(page.getByRole("alert")).toContainText("We couldn’t reach Porchlight.");
  expect(student.user.status).toBe("active");
  await page.unrouteAll();
  await button(page, "Delete for good").click();
  await expect(page.getByText("Your account is deleted.")).toBeVisible();

  await closed.goto("/");
  for (const device of devices) {
    await expect(welcome(device)).toBeVisible();
    await expect.poll(() => disk(device)).not.toMatch(traces);
  }
});
