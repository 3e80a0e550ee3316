import { MINUTE_MS } from "@porchlight/domain/limits";
import { checkScreen, expect, test } from "../support/browser";
import { chatPair, flagLevelsOn, readableBy, storedChat } from "../support/chatPair";
import { chatWindow, connectionNoise } from "../support/chatWindow";
import { withFunctionsDown } from "../support/outage";
import { say } from "../support/students";

test.beforeEach(({ allowConsole }) => allowConsole(...connectionNoise));

test("a dropped connection and a reload lose, double and reorder nothing", async ({ openApp }) => {
  const { seeker, helper, chatId } = await chatPair();
  const s = chatWindow(await openApp(seeker));
  const network = s.page.context();
  await s.send("hello");
  await expect(s.bubble("hello")).toContainText("Delivered");

  await test.step("the connection drops after the server has the message, and before its answer", async () => {
    let drop = () => {};
    const dropped = new Promise<void>((resolve) => (drop = resolve));
    await s.page.route(
      "**/sendMessage",
      async (route) => {
        await dropped;
        const { input } = route.request().postDataJSON().data;
        await seeker.call("sendMessage", input);
        await route.abort();
      },
      { times: 1 },
    );
    await s.send("first");
    await s.send("second");
    await network.setOffline(true);
    drop();
    await expect(s.page.getByText("Reconnecting…")).toBeVisible();
    await expect(s.input).toBeDisabled();
    await expect(s.bubble("second")).toContainText("Sending…");
    await expect.poll(() => readableBy(helper)).toEqual(["hello", "first"]);
    await checkScreen(s.page, "chat-offline");
    await network.setOffline(false);
    await expect(s.bubble("second")).toContainText("Delivered");
  });

  const queued = ["one", "two", "three", "four", "five"];
  await test.step("neither path works, and the app restarts with a full outbox", async () => {
    await s.page.route(/\/sendMessage$|documents:(batchGet|commit)/, (route) => route.abort());
    for (const text of queued) await s.send(text);
    await expect(s.bubble("five")).toContainText("Not sent yet");
    await s.bubble("five").getByRole("button", { name: "Retry" }).click();
    await checkScreen(s.page, "chat-failed");
    await s.page.goto("about:blank");
    await s.page.unrouteAll();
    await s.page.goto("/");
    await expect(s.bubble("five")).toContainText("Delivered");
    expect(await readableBy(helper)).toEqual(["hello", "first", "second", ...queued]);
  });

  await test.step("crisis words that miss the end are not sent, and still bring the card and a flag", async () => {
    await s.page.route(/\/sendMessage$|documents:(batchGet|commit)/, (route) => route.abort());
    await s.send("I want to kill myself");
    await say(helper, "bye");
    await helper.call("endChat", { chatId });
    await expect(s.summary).toBeVisible();
    await expect(s.bubble("kill myself")).toContainText("Not sent. This chat has ended.");
    await expect(s.cards).toBeVisible();
    await s.page.unrouteAll();
    await expect.poll(() => flagLevelsOn(chatId)).toEqual(["emergency"]);
    expect((await readableBy(helper)).at(-1)).toBe("bye");
    await expect.poll(s.disk).not.toContain("kill myself");
  });
});

test("End works offline, and reaches the server after a restart", async ({ openApp }) => {
  const { seeker, helper, chatId } = await chatPair();
  const h = chatWindow(await openApp(helper));
  await expect(h.input).toBeEditable();
  await h.page.context().setOffline(true);
  await h.end();
  await h.page.getByRole("radio", { name: /thumbs up/ }).click();
  await h.page.goto("about:blank");
  expect((await storedChat(chatId)).state).toBe("active");

  await h.page.context().setOffline(false);
  await h.page.goto("/");
  await expect(h.summary).toBeVisible();
  await expect.poll(() => storedChat(chatId)).toMatchObject({ state: "ended", helperRating: "up" });
  expect(await readableBy(seeker)).toEqual([expect.stringContaining("glad you reached out")]);
});

test("with the functions down people still talk and leave, and the flags come later", async ({ openApp }) => {
  const { seeker, helper, chat, chatId } = await chatPair();
  const s = chatWindow(await openApp(seeker));
  await expect(s.input).toBeEditable();

  await withFunctionsDown(seeker, async () => {
    const h = chatWindow(
      await openApp(helper, { prepare: (page) => page.clock.setSystemTime(Date.now() + 25 * MINUTE_MS) }),
    );
    await h.expectCountdownTo(() => chat.endsAt);

    await s.send("are you there? call 415 555 0199");
    await expect(h.bubble("are you there?")).toBeVisible();
    await h.send("you are a worthless idiot");
    await h.send("I am here");
    await expect(h.bubble("idiot")).toContainText("This wasn’t sent");
    await expect(s.bubble("I am here")).toBeVisible();
    await s.send("I want to kill myself");
    await expect(s.cards).toHaveCount(1);
    await expect(h.cards).toContainText("You’re not their counselor");
    for (const student of [seeker, helper])
      expect(String(await readableBy(student))).not.toMatch(/0199|idiot/);

    await h.end();
    await expect(h.summary).toBeVisible();
    await expect(h.cards).toHaveCount(1);
    await expect(s.bubble("glad you reached out")).toBeVisible();
    await expect(s.page.getByText("seems to be away")).toBeVisible();
    expect(await flagLevelsOn(chatId)).toEqual([]);
    expect((await storedChat(chatId)).state).toBe("active");
  });

  await expect.poll(() => flagLevelsOn(chatId), { timeout: 60_000 }).toEqual(["emergency", "toxic"]);
  await expect(s.summary).toBeVisible();
});
