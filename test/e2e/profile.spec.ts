import type { Page } from "@playwright/test";
import { DAY_MS, MINUTE_MS } from "@porchlight/domain/limits";
import { giveHistory } from "../../dev/history";
import { ageBy } from "../../dev/timeTravel";
import { checkScreen, expect, test } from "../support/browser";
import { chatPair } from "../support/chatPair";
import { chatWindow, connectionNoise } from "../support/chatWindow";
import { services } from "../support/services";
import { newCampus, newStudent, say, startChat } from "../support/students";

const total = (page: Page, name: string) => page.getByRole("group", { name, exact: true });
const picture = (page: Page, name: string) => page.getByRole("img", { name, exact: true });

test("a 15-minute chat adds 15 helping minutes and one chat", { tag: "@accept-10" }, async ({ openApp }) => {
  const campus = await newCampus();
  const [seeker, helper] = await Promise.all([
    newStudent(campus),
    newStudent(campus, { avatarId: "bear", topics: ["homesick", "sleep", "academic-stress"] }),
  ]);
  // Rounded one by one, these would make 48 minutes.
  const earlier = [630, 1170, 510, 690].map((seconds, index) => ({
    topicId: "sleep",
    agoMs: (index + 1 + Number(index > 1)) * 7 * DAY_MS,
    seconds,
  }));
  await giveHistory(services, helper.uid, earlier);
  const page = await openApp(helper, { path: "/profile" });
  const chat = chatWindow(page);
  await expect(total(page, "50 helping minutes")).toBeVisible();
  await expect(total(page, "4 chats helped")).toBeVisible();
  await expect(picture(page, "This week: no chats")).toBeVisible();
  await expect(picture(page, "1 hour: not yet")).toBeVisible();

  await startChat(seeker, helper);
  await expect(chat.input).toBeVisible();
  await ageBy(services, helper.uid, 15 * MINUTE_MS);
  await chat.end();
  await expect(page.getByText("+15 helping minutes")).toBeVisible();
  await expect(page.getByText("You’ve now helped in 5 chats, for 65 minutes in all.")).toBeVisible();
  await expect(page.getByRole("main")).toContainText("You’ve spent a whole hour listening.");
  await expect(chat.button("Take a break")).toBeHidden();
  await chat.button("Done").click();

  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(total(page, "65 helping minutes")).toBeVisible();
  await expect(total(page, "5 chats helped")).toBeVisible();
  await expect(picture(page, "This week: 15 minutes in 1 chat")).toBeVisible();
  await expect(page.getByRole("group", { name: "Minutes by week" }).getByRole("img")).toHaveCount(8);
  await expect(picture(page, "1 hour: reached")).toBeVisible();
  await checkScreen(page, "profile");

  await chat.button(/^Helping history/).click();
  await expect(total(page, "Homesick, Today, 15 minutes")).toBeVisible();
  await expect(page.getByText(seeker.user.username)).toBeHidden();
});

test("a helper is offered a break after a safety card, and the seeker's profile stays at 0", async ({
  openApp,
}) => {
  const { seeker, helper, chatId } = await chatPair();
  await say(seeker, "I want to kill myself");
  await seeker.call("endChat", { chatId });
  const page = await openApp(helper);
  await expect(page.getByText("You’ve now helped in 1 chat, for under a minute in all.")).toBeVisible();
  await checkScreen(page, "helper-wrap-up");
  await page.getByRole("button", { name: "Take a break" }).click();
  await expect(page.getByText("Your light is off, and stays off until you switch it on.")).toBeVisible();
  await helper.until(({ user }) => !user.helperAvailable);

  await seeker.call("dismissSummary", { chatId });
  const other = await openApp(seeker, { path: "/profile" });
  await expect(total(other, "0 helping minutes")).toBeVisible();
  await checkScreen(other, "profile-first");
  await other.getByRole("button", { name: "Find the switch on Home" }).click();
  await expect(other.getByRole("switch", { name: /Available to help/ })).toBeVisible();
});

test("history waits out being offline, then pages to its first chat", async ({ openApp, allowConsole }) => {
  allowConsole(...connectionNoise);
  const helper = await newStudent(await newCampus());
  const topics = ["homesick", "sleep", "academic-stress", "roommates"];
  const chats = Array.from({ length: 60 }, (_, index) => ({
    topicId: index === 59 ? "a-removed-topic" : String(topics[index % topics.length]),
    agoMs: index * 2 * DAY_MS,
    seconds: 30 + ((index * 437) % 1700),
  }));
  await giveHistory(services, helper.uid, chats);
  const page = await openApp(helper, { path: "/profile" });
  await expect(page.getByRole("group", { name: "Minutes by week" })).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole("button", { name: /^Helping history/ }).click();
  await expect(page.getByRole("main")).toContainText("You’re offline");
  await page.context().setOffline(false);
  await expect(total(page, "Homesick, Today, under a minute")).toBeVisible();
  await checkScreen(page, "history");

  await page.getByText("This list holds nothing").click();
  await expect(async () => {
    await page.keyboard.press("End");
    await expect(page.getByText("A removed topic")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(page.getByRole("progressbar")).toBeHidden();
});
