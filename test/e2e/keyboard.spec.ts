import type { Locator, Page } from "@playwright/test";
import { expect, test } from "../support/browser";
import { chatWindow } from "../support/chatWindow";
import { getButton, getHeading } from "../support/locators";
import { mailTo } from "../support/services";
import { messagesOf, newAddress, newCampus, newHelper, newStudent } from "../support/students";

const MAX_TAB_PRESSES = 30;

function isFocused(locator: Locator) {
  return locator.evaluate((element) => element === document.activeElement);
}

/** Includes the ancestors, because a text field shows its focus on a container. */
function getIndicatorStyles(locator: Locator) {
  return locator.locator("xpath=ancestor-or-self::*").evaluateAll((elements) =>
    elements.map((element) => {
      const { outlineStyle, outlineWidth, borderColor } = getComputedStyle(element);
      return { hasOutline: outlineStyle !== "none" && parseFloat(outlineWidth) > 0, borderColor };
    }),
  );
}

/** Presses `key` until `target` has the focus. Fails if the focus leaves the page first, or is not visible. */
async function tabTo(target: Locator, key: "Tab" | "Shift+Tab" = "Tab") {
  const page = target.page();
  await expect(target).toBeEnabled();
  const unfocusedStyles = await getIndicatorStyles(target);
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES && !(await isFocused(target)); pressCount++) {
    await page.keyboard.press(key);
    expect(await isFocused(page.locator("body")), `${key} left the page before ${target}`).toBe(false);
  }
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
  await expect
    .poll(() => getIndicatorStyles(target), `${target} has a focus indicator`)
    .not.toEqual(unfocusedStyles);
}

async function pressButton(page: Page, name: string, key: "Tab" | "Shift+Tab" = "Tab") {
  await tabTo(getButton(page, name), key);
  await page.keyboard.press("Enter");
}

async function checkOption(option: Locator) {
  await tabTo(option);
  await option.page().keyboard.press("Space");
  await expect(option).toBeChecked();
}

test("a new student gets from Welcome to Chat summary by keyboard alone", async ({ openApp }) => {
  const campus = await newCampus();
  const email = newAddress(campus);
  const [helper, page] = await Promise.all([newHelper(campus), openApp()]);
  const chat = chatWindow(page);

  await test.step("Welcome and Sign in", async () => {
    await expect(getHeading(page, "Porchlight")).toBeFocused();
    await pressButton(page, "Sign in with campus e-mail");
    await expect(page.getByRole("textbox", { name: "Campus e-mail" })).toBeFocused();
    await page.keyboard.insertText(email);
    await page.keyboard.press("Enter");

    await expect(getHeading(page, "Sign in")).toBeFocused();
    await tabTo(page.getByRole("textbox", { name: "Code or link" }));
    await page.keyboard.insertText((await mailTo(email)).oobCode);
    await page.keyboard.press("Enter");
  });

  await test.step("Profile setup", async () => {
    await expect(getHeading(page, "Step 1 of 3")).toBeFocused();
    const usernameOption = page.getByRole("radiogroup", { name: "Username" }).getByRole("radio").first();
    await checkOption(usernameOption);
    const username = await usernameOption.innerText();
    await pressButton(page, "Continue");

    await expect(getHeading(page, "Step 2 of 3")).toBeFocused();
    await checkOption(page.getByRole("checkbox", { name: "Homesick" }));
    await pressButton(page, "Continue");

    await expect(getHeading(page, "Step 3 of 3")).toBeFocused();
    await pressButton(page, "Agree and join");
    await expect(getHeading(page, username)).toBeFocused();
  });

  await test.step("Request chat and Waiting", async () => {
    await pressButton(page, "Request a chat");
    await expect(getHeading(page, "Request a chat")).toBeFocused();
    await checkOption(page.getByRole("radio", { name: "Homesick" }));
    await pressButton(page, "Find a peer");

    await expect(getHeading(page, "Finding a peer")).toBeFocused();
    await tabTo(getButton(page, "Cancel request"));
    const offer = await helper.until(({ activity }) => activity.offer);
    await helper.call("answerOffer", { requestId: offer.id, accept: true });
  });

  await test.step("Chat", async () => {
    await expect(getHeading(page, helper.user.username)).toBeFocused();
    await tabTo(chat.input);
    await page.keyboard.type("Hi");
    await page.keyboard.press("Enter");
    await expect.poll(() => messagesOf(helper)).toMatchObject([{ body: "Hi" }]);
    await expect(chat.input).toBeFocused();
    await pressButton(page, "Chat menu", "Shift+Tab");
    await pressButton(page, "End");
    await pressButton(page, "End chat");
  });

  await test.step("Chat summary", async () => {
    await expect(chat.summary).toBeFocused();
    await checkOption(page.getByRole("radio", { name: "Good, thumbs up" }));
    await pressButton(page, "Done");
    await expect(page).toHaveURL("/");
  });
});

test("a sheet traps the focus", async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, "Crisis lines");
  const firstControl = getButton(page, "Close");
  const lastControl = page.getByRole("dialog").getByRole("button").last();
  await expect(firstControl).toBeFocused();

  await page.keyboard.press("Shift+Tab");
  await expect(page.getByRole("dialog").locator(":focus")).toBeVisible();
  await tabTo(lastControl);
  await page.keyboard.press("Tab");
  await expect(firstControl).toBeFocused();
});

test("closing a sheet returns the focus to the control that opened it", async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, "Crisis lines");
  await expect(getButton(page, "Close")).toBeFocused();

  await page.keyboard.press("Enter");
  await expect(getButton(page, "Crisis lines")).toBeFocused();
});

test("a radio group is a single tab stop, at its checked option", async ({ openApp }) => {
  const page = await openApp(await newStudent(await newCampus()), { path: "/request?topic=sleep" });
  const checkedOption = page.getByRole("radio", { name: "Sleep" });
  await tabTo(checkedOption);

  await page.keyboard.press("Tab");
  await expect(page.getByRole("textbox", { name: "Add a note" })).toBeFocused();
  await page.keyboard.press("Shift+Tab");
  await expect(checkedOption).toBeFocused();
});
