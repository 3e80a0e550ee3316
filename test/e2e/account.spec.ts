import type { Page } from "@playwright/test";
import { refusalText } from "@porchlight/domain/refusal";
import { newestMailTo, readMailbox } from "../../dev/mailbox";
import { checkScreen, expect, test } from "../support/browser";
import { services } from "../support/services";
import { addresses } from "../support/stack";
import { newAddress, newCampus, newStudent } from "../support/students";

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true });
const addressField = (page: Page) => page.getByRole("textbox", { name: "Campus e-mail" });
const codeField = (page: Page) => page.getByRole("textbox", { name: "Code or link" });
const usernames = (page: Page) => page.getByRole("radiogroup", { name: "Username" }).getByRole("radio");
const refusedCode = /status of 400.*signInWithEmailLink/;

async function askForLink(page: Page, typed: string, address = typed) {
  await addressField(page).fill(typed);
  await button(page, "Send sign-in link").click();
  await expect(codeField(page)).toBeVisible();
  return newestMailTo(addresses, address);
}

async function enterCode(page: Page, pasted: string) {
  await codeField(page).fill(pasted);
  await codeField(page).press("Enter");
}

test(
  "a new student signs in, sets up a profile and starts at 0 minutes",
  { tag: "@accept-01" },
  async ({ openApp, allowConsole }) => {
    const campus = await newCampus();
    const address = newAddress(campus);
    const page = await openApp();

    await expect(page.getByText("For everyday struggles, not emergencies")).toBeVisible();
    await checkScreen(page, "welcome");
    await button(page, "Sign in with campus e-mail").click();
    await expect(addressField(page)).toBeFocused();
    await checkScreen(page, "sign-in");
    const mail = await askForLink(page, ` ${address.toUpperCase()} `, address);
    await checkScreen(page, "sign-in-code");
    await enterCode(page, mail.oobCode);

    await button(page, "Continue").click();
    await expect(page.getByRole("alert")).toHaveText("Pick a username.");
    await page.getByRole("radio", { name: "Rabbit", exact: true }).press("ArrowRight");
    await expect(page.getByRole("radio", { name: "Owl", exact: true })).toBeChecked();
    await usernames(page).nth(2).press("Space");
    const offered = await usernames(page).allTextContents();
    await button(page, "Shuffle").click();
    await expect(usernames(page)).not.toHaveText(offered);
    await expect(page.getByRole("radio", { name: offered[2], exact: true })).toBeChecked();
    await checkScreen(page, "setup-look");
    await button(page, "Continue").click();

    await expect(page.getByRole("checkbox", { name: "English" })).toBeChecked();
    await button(page, "Continue").click();
    await expect(page.getByRole("alert")).toHaveText("Pick at least one topic.");
    for (const name of ["Homesick", "Sleep", "Spanish"]) await page.getByRole("checkbox", { name }).click();
    await page.getByRole("radio", { name: "Nonbinary" }).click();
    await page.reload();
    await expect(page.getByRole("checkbox", { name: "Sleep" })).toBeChecked();
    await checkScreen(page, "setup-about");
    await button(page, "Continue").click();
    await expect(page.getByRole("heading", { name: "Who can see what" })).toBeVisible();
    await checkScreen(page, "setup-rules");

    await test.step("someone else claims the name first", async () => {
      allowConsole(/status of 4\d\d.*\/api/);
      await newStudent(campus, { username: offered[2] });
      await button(page, "Agree and join").click();
      await expect(page.getByRole("alert")).toHaveText(refusalText.username_taken);
      await expect(page.getByRole("radio", { name: offered[2], exact: true })).toBeHidden();
    });
    await usernames(page).first().click();
    const username = await usernames(page).first().innerText();
    await button(page, "Continue").click();
    await expect(page.getByRole("checkbox", { name: "Homesick" })).toBeChecked();
    await button(page, "Continue").click();
    await button(page, "Agree and join").click();

    await expect(tab(page, "Home")).toHaveAttribute("aria-selected", "true");
    const { uid } = await services.auth.getUserByEmail(address);
    expect((await services.db.doc(`users/${uid}`).get()).data()).toMatchObject({
      username,
      avatarId: "owl",
      gender: "nonbinary",
      languages: ["en", "es"],
      topics: ["homesick", "sleep"],
    });

    await page.reload();
    await tab(page, "Profile").click();
    await expect(page.getByRole("main")).toContainText(/(?<!\d)0\s*helping minutes/);
    await expect(page.getByText("Request a chat"), "Home is out of the keyboard's reach").toBeHidden();
  },
);

test(
  "an unlisted campus is told so, and urgent help needs no account",
  { tag: "@accept-02" },
  async ({ openApp, allowConsole }) => {
    const [listed, closed] = await Promise.all([newCampus(), newCampus({ active: false })]);
    const page = await openApp(null, {
      path: "/sign-in",
      locale: "en-GB",
      hasTouch: true,
      permissions: ["clipboard-read", "clipboard-write"],
    });

    const strangers = ["sam@elsewhere.example", `sam@law.${listed.emailDomains[0]}`, newAddress(closed)];
    for (const address of strangers) {
      await addressField(page).fill(address);
      await expect(page.getByRole("alert")).toBeHidden();
      await addressField(page).press("Enter");
      await expect(page.getByRole("alert")).toHaveText("Your campus isn't on the app yet");
    }
    expect((await readMailbox(addresses)).filter(({ email }) => strangers.includes(email))).toEqual([]);
    await checkScreen(page, "sign-in-unlisted");

    allowConsole(/ERR_INTERNET_DISCONNECTED/, /@firebase\/firestore/);
    await page.context().setOffline(true);
    await expect(button(page, "Send sign-in link")).toBeDisabled();
    await page.context().setOffline(false);
    await expect(button(page, "Send sign-in link")).toBeEnabled();

    await button(page, "Back").click();
    await button(page, "Crisis lines").click();
    await expect(button(page, "Text SHOUT to 85258")).toBeVisible();
    await checkScreen(page, "crisis-lines");
    await page.keyboard.press("Escape");
    await expect(button(page, "Crisis lines")).toBeFocused();

    await button(page, "Crisis lines").click();
    await page.getByRole("heading", { name: "Get help right now" }).hover();
    await page.mouse.down();
    await page.mouse.move(195, 800, { steps: 5 });
    await page.mouse.up();
    await expect(page.getByRole("dialog")).toBeHidden();

    await button(page, "Call 999").click();
    await button(page, "Copy").click();
    await expect(button(page, "Copied")).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("999");
    await checkScreen(page, "crisis-number");
    await page.touchscreen.tap(195, 100);
    await expect(page.getByRole("dialog")).toBeHidden();

    await page.goto("/_sitemap");
    await expect(page).toHaveTitle("Page not found · Porchlight");
    await checkScreen(page, "not-found");
    await button(page, "Go to Home").click();
    await expect(page).toHaveURL("/welcome");
  },
);

test("a link opened on another device waits for a tap, and works once", async ({ openApp, allowConsole }) => {
  allowConsole(refusedCode);
  const campus = await newCampus();
  const { email } = await newStudent(campus);
  const laptop = await openApp(null, { path: "/resources", prepare: (page) => page.clock.install() });
  await button(laptop, "Sign in with campus e-mail").click();
  const mail = await askForLink(laptop, email);
  await expect(laptop.getByText(/send a new link in 0:\d\d/)).toBeVisible();
  await expect(button(laptop, "Send a new link")).toBeHidden();

  const phone = await openApp(null, { path: mail.oobLink });
  await expect(phone.getByText(mail.oobCode)).toBeVisible();
  await checkScreen(phone, "sign-in-link");
  await addressField(phone).fill(newAddress(campus));
  await button(phone, "Sign in").click();
  await expect(phone.getByRole("alert")).toHaveText(refusalText.code_other_address);
  await addressField(phone).fill(email);
  await button(phone, "Sign in").click();
  await expect(tab(phone, "Home")).toHaveAttribute("aria-selected", "true");
  await expect(phone).toHaveURL("/");

  await laptop.reload();
  await enterCode(laptop, "123456");
  await expect(laptop.getByRole("alert")).toHaveText(refusalText.no_code);
  await enterCode(laptop, mail.oobCode);
  await expect(laptop.getByRole("alert")).toHaveText(refusalText.code_wrong);

  // The emulator's codes never expire, so this is the answer that Firebase documents for one that has.
  await laptop.route(
    /signInWithEmailLink/,
    (route) => route.fulfill({ status: 400, json: { error: { code: 400, message: "EXPIRED_OOB_CODE" } } }),
    { times: 1 },
  );
  await button(laptop, "Sign in").click();
  await expect(laptop.getByRole("alert")).toHaveText(refusalText.code_expired);

  await laptop.clock.fastForward("00:30");
  await button(laptop, "Send a new link").click();
  await expect(laptop.getByText("We sent you a new link")).toBeVisible();
  const { oobLink } = await newestMailTo(addresses, email);

  await test.step("a request that hangs can be tried again", async () => {
    let tries = 0;
    await laptop.route(/signInWithEmailLink/, (route) => (tries++ === 0 ? undefined : route.continue()));
    await enterCode(laptop, `https://scanner.example/?url=${encodeURIComponent(oobLink)}&data=05`);
    await expect(button(laptop, "Sign in")).toHaveAttribute("aria-busy", "true");
    await laptop.clock.fastForward("00:10");
    await button(laptop, "Try again").click();
  });
  await expect(tab(laptop, "Resources")).toHaveAttribute("aria-selected", "true");
});

test("a tapped link knows the address, and signing out leaves nothing personal", async ({ openApp }) => {
  const address = newAddress(await newCampus());
  const page = await openApp(null, { path: "/sign-in" });
  await page.goto((await askForLink(page, address)).oobLink);
  await expect(addressField(page)).toHaveValue(address);
  await button(page, "Sign in").click();
  await usernames(page).first().click();

  const { uid } = await services.auth.getUserByEmail(address);
  const stored = () => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  await expect.poll(stored).toContain(`personal:${uid}`);
  await button(page, "Sign out").click();
  await expect(page).toHaveURL("/welcome");
  await expect.poll(stored).not.toMatch(new RegExp(`${uid}|${address}`));
});

test("a cold start with Firebase out of reach still opens the tabs", async ({ openApp, allowConsole }) => {
  allowConsole(/ERR_FAILED/, /@firebase\/firestore/);
  const page = await openApp(await newStudent(await newCampus({ country: "AU" })));
  await expect(page.getByText("Call 000")).toBeVisible();

  await page.route(
    (url) => url.port !== String(addresses.ports.app),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(tab(page, "Home")).toHaveAttribute("aria-selected", "true");
  await expect(page.getByText("Call 000")).toBeVisible();
});
