import { limits } from "@porchlight/domain/limits";
import { checkScreen, expect, test } from "../support/browser";
import { chatWindow, connectionNoise } from "../support/chatWindow";
import { moderatedChat, queueOf } from "../support/moderation";
import { standIns } from "../support/services";
import { askForChat, newStudent, pushesTo, say } from "../support/students";

const atDesk = { path: "/moderation", viewport: { width: 1280, height: 800 } };

test(
  "an emergency keyword brings both students a card and the moderator a flag",
  { tag: "@accept-08" },
  async ({ openApp, allowConsole }) => {
    const { seeker, helper, moderator, chatId } = await moderatedChat();
    const [first, second, desk] = await Promise.all([
      openApp(seeker),
      openApp(helper),
      openApp(moderator, atDesk),
    ]);
    const [seeking, helping] = [chatWindow(first), chatWindow(second)];
    const press = (name) => desk.getByRole("button", { name, exact: true }).click();
    await expect(desk.getByText("Nothing is waiting")).toBeVisible();

    // As if the moderator were working in another window.
    await desk.evaluate(() => {
      document.hasFocus = () => false;
      globalThis.Notification = new Proxy(Notification, {
        construct: (Real, given) => (globalThis.raised = new Real(...given)),
      });
    });

    await helping.send("How has this week been?");
    await expect(seeking.bubble("How has this week been?")).toBeVisible();
    await seeking.send("some nights I want to kill myself");
    for (const { cards } of [seeking, helping])
      await expect(cards.getByRole("button", { name: /Call 911/ })).toBeVisible();
    const card = desk.getByRole("radio", {
      name: new RegExp(`Emergency · chat is live.*${seeker.user.username}`),
    });
    await expect(card).toContainText("1 flag");
    await expect
      .poll(() => desk.evaluate(() => globalThis.raised?.title))
      .toBe("An urgent item needs review");
    await expect(desk.getByText("How has this week been?")).toBeVisible();
    await expect(desk.getByText(/kill myself$/).last()).toHaveCSS("text-decoration-line", "underline");
    await expect(desk.getByText("No warnings")).toBeVisible();
    await checkScreen(desk, "moderation-emergency");

    await test.step("a flag that arrives mid-decision stops the dismissal", async () => {
      allowConsole(/status of 400/);
      await press("Dismiss");
      await say(seeker, "I am going to end my life");
      await press("Dismiss emergency");
      await expect(desk.getByText("Nothing was done")).toBeVisible();
      await expect(card).toContainText("2 flags");
      await press("I have");
    });

    await press("Send crisis resources");
    await expect(first.getByRole("dialog", { name: "Checking in on you" })).toContainText("Call 988");
    await checkScreen(first, "notice-care");
    await seeking.button("Back to the chat").click();
    await seeker.until(({ activity }) => activity.notices.length === 0);
    await expect(second.getByRole("dialog")).toBeHidden();

    await standIns.tapPush(moderator.uid, (await pushesTo(moderator))[0]);
    await expect(desk).toHaveURL(`/moderation/item/${chatId}`);
    await press("Close chat");
    await press("Close it now");
    for (const { summary } of [seeking, helping]) await expect(summary).toBeVisible();
    await press("Mark handled");
    await press("Done");
    await expect(desk.getByText("Nothing is waiting")).toBeVisible();
  },
);

test(
  "a reported student who is suspended can neither request nor accept a chat",
  { tag: "@accept-11" },
  async ({ openApp }) => {
    const { campus, seeker, helper, moderator } = await moderatedChat();
    await say(helper, "which dorm are you in? text me 202-555-0143");
    await say(seeker, "I’d rather not say");
    await say(helper, "wow, you’re pathetic");
    const [reporter, reported, desk] = await Promise.all([
      openApp(seeker),
      openApp(helper),
      openApp(moderator, atDesk),
    ]);
    const reporting = chatWindow(reporter);
    const press = (name, role = "button") => desk.getByRole(role, { name, exact: true }).click();

    await reporting.choose("Report");
    await reporter.getByRole("radio", { name: "Harassment" }).click();
    await reporter.getByRole("textbox", { name: "Details" }).fill("They kept asking where I live.");
    await expect(reporter.getByText(`30 / ${limits.reportDetailsLength}`)).toBeVisible();
    await checkScreen(reporter, "report");
    await reporting.button("Send report and end chat").click();
    await expect(reporter.getByText("Report sent.")).toBeVisible();
    await expect(reporting.summary).toBeVisible();
    await expect(chatWindow(reported).summary).toBeVisible();

    await expect(desk.getByText("They kept asking where I live.")).toBeVisible();
    await press("I have");
    const shared = desk.getByRole("checkbox", { name: "Mark shared with university" });
    await expect(shared).toBeDisabled();
    await checkScreen(desk, "moderation-queue");
    await press("Suspend");
    await press("Suspend student");
    await shared.click();
    await press("Mark shared");
    await expect(shared).toBeChecked();

    await expect(reported.getByText("Chats are paused for your account")).toBeVisible();
    await expect(reported.getByText("Need help right now?")).toBeVisible();
    await expect(reported.getByRole("button", { name: "Request a chat" })).toBeHidden();
    await expect(reported.getByRole("switch")).toBeHidden();
    await checkScreen(reported, "notice-suspended");
    const { id: requestId } = await askForChat(await newStudent(campus));
    await expect(askForChat(helper)).rejects.toMatchObject({ reason: "suspended" });
    await expect(helper.call("answerOffer", { requestId, accept: true })).rejects.toMatchObject({
      reason: "suspended",
    });
    expect((await pushesTo(helper)).map(({ id }) => id)).not.toContain(requestId);

    await press("Students", "tab");
    await expect(desk.getByText("Nobody has a warning")).toBeVisible();
    await checkScreen(desk, "moderation-students");
    await press(`Reinstate ${helper.user.username}`);
    await press("Reinstate student");
    await expect(desk.getByText("Nobody is suspended")).toBeVisible();
    await expect(reported.getByRole("button", { name: "Request a chat" })).toBeVisible();
  },
);

test("a report from the summary made offline is sent on reconnecting", async ({ openApp, allowConsole }) => {
  allowConsole(...connectionNoise);
  const { seeker, helper, moderator, chatId } = await moderatedChat();
  await seeker.call("endChat", { chatId });
  const { page, button, summary } = chatWindow(await openApp(helper));
  await button("Report").click();
  await page.getByRole("radio", { name: "Self-harm concern" }).click();
  await page.context().setOffline(true);
  await button("Send report").click();
  await expect(page.getByText("Report saved.")).toBeVisible();
  await expect(summary).toBeVisible();
  expect(await queueOf(moderator)).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(() => queueOf(moderator)).toMatchObject([{ emergency: true, subjectIds: [seeker.uid] }]);
});
