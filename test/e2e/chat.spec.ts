import { MINUTE_MS } from "@porchlight/domain/limits";
import { FieldValue } from "firebase-admin/firestore";
import { ageBy } from "../../dev/timeTravel";
import { checkScreen, expect, test } from "../support/browser";
import { chatPair, flagLevelsOn, readableBy, storedChat } from "../support/chatPair";
import { chatWindow } from "../support/chatWindow";
import { services } from "../support/services";
import { askForChat, newStudent, say } from "../support/students";

test("two students talk, with prompts for the helper, and part kindly", async ({ openApp }) => {
  const { campus, seeker, helper, chatId } = await chatPair({ note: "Weekends feel so long." });
  const s = chatWindow(await openApp(seeker));
  const h = chatWindow(await openApp(helper));
  await expect(h.list).toContainText("“Weekends feel so long.”");
  await checkScreen(s.page, "chat-empty");

  await test.step("text shows as typed, and contacts are masked", async () => {
    const texts = [
      "👋🏽 مرحبا بك",
      "今日は寂しい",
      "<script>alert(1)</script>",
      "a".repeat(90),
      "hi. not sure how to start",
    ];
    for (const text of texts) await s.send(text);
    for (const text of texts) await expect(h.list.getByText(text, { exact: true })).toBeVisible();
    expect(await readableBy(helper)).toEqual(texts);
    await expect(s.bubble("not sure how")).toContainText("Delivered");
    await s.send("text me on 415 555 0199");
    await expect(h.bubble("text me on")).not.toContainText("0199");
  });

  await test.step("only the helper has prompts, and a chip adds to what is typed", async () => {
    await expect(s.page.getByRole("group", { name: /Suggested replies|Conversation idea/ })).toHaveCount(0);
    const idea = h.page.getByRole("group", { name: "Conversation idea" });
    const first = await idea.innerText();
    await h.button("Another idea").click();
    await expect(idea).not.toHaveText(first);
    const chip = h.page.getByRole("group", { name: "Suggested replies" }).getByRole("button").first();
    const reply = await chip.innerText();
    await h.input.fill("Hi.");
    await chip.click();
    await expect(h.input).toHaveValue(`Hi. ${reply}`);
    await h.button("Send").click();
    await expect(s.bubble(reply)).toBeVisible();
    await expect(h.input).toBeFocused();
  });

  await test.step("typing shows, and a draft survives a restart", async () => {
    await s.input.fill("sundays");
    await s.input.press("Shift+Enter");
    await s.input.pressSequentially("especially");
    const typing = h.page.getByRole("img", { name: /is typing/ });
    await expect(typing).toBeVisible();
    await checkScreen(h.page, "chat-helper");
    await expect(typing).toBeHidden();
    await s.page.reload();
    await expect(s.input).toHaveValue("sundays\nespecially");
  });

  await test.step("too long a message stays in the input", async () => {
    await s.send("😀".repeat(1001));
    await expect(s.page.getByText("1,001 / 1,000")).toBeVisible();
    await expect(s.page.getByRole("alert")).toContainText("up to 1,000 characters");
    await expect(s.input).toHaveValue("😀".repeat(1001));
    await checkScreen(s.page, "chat-too-long");
  });

  await test.step("Home leads back to the chat", async () => {
    await s.input.fill("never sent");
    await s.button("Back").click();
    await s.button(/Return to your chat/).click();
    await expect(s.input).toHaveValue("never sent");
  });

  await test.step("the helper says goodbye, and the summary takes choices", async () => {
    await h.choose("End");
    await checkScreen(h.page, "chat-end");
    await h.button("End chat").click();
    await expect(s.summary).toBeVisible();
    await expect(s.bubble("glad you reached out")).toBeVisible();
    await expect(s.page.getByText("Chat again later")).toBeVisible();
    await s.page.getByRole("radio", { name: /thumbs down/ }).click();
    await s.button("Don't match us again").click();
    await s.page.getByRole("dialog").getByRole("button", { name: "Don't match us again" }).click();
    await seeker.until(({ activity }) => activity.summary?.blocked);
    expect((await storedChat(chatId)).seekerRating).toBe("down");
    await checkScreen(h.page, "summary-helper");
    expect(await s.disk()).not.toMatch(/never sent|sundays|😀/);
    await s.button("Done").click();
    await expect(s.button(/Request a chat/)).toBeVisible();
    await seeker.until(({ activity }) => !activity.summary);
  });

  for (const path of ["/chat", "/summary"]) {
    await s.page.goto(path);
    await expect(s.button(/Request a chat/)).toBeVisible();
  }

  await test.step("a new offer waits until the summary is done", async () => {
    await askForChat(await newStudent(campus));
    await helper.until(({ activity }) => activity.offer);
    await h.page.getByRole("radio", { name: /thumbs up/ }).click();
    await helper.until(({ activity }) => activity.summary?.rating);
    await h.button("Done").click();
    await h.button("Accept").click();
    await expect(h.input).toBeEditable();
    await expect(h.bubble("")).toHaveCount(0);
  });
});

test(
  "toxic text never reaches the recipient, and cards reach whom they should",
  { tag: "@accept-09" },
  async ({ openApp }) => {
    const { campus, seeker, helper, chatId } = await chatPair();
    await services.db
      .collection("resources")
      .add({ campusId: campus.id, name: "Campus Safety", kind: "emergency", phone: "555-010-0100" });
    const s = chatWindow(await openApp(seeker));
    const h = chatWindow(await openApp(helper));

    await h.send("you are a worthless idiot");
    await expect(h.bubble("worthless idiot")).toContainText("This wasn’t sent, because");
    await expect(h.button("Retry")).toHaveCount(0);
    await h.send("Sorry. How have the last few days been?");
    await expect(s.bubble("last few days")).toBeVisible();
    await expect(s.page.getByText("idiot")).toHaveCount(0);
    expect(await readableBy(seeker)).toEqual(["Sorry. How have the last few days been?"]);

    await s.send("honestly I feel hopeless");
    await s.send("I feel so hopeless");
    await expect(h.bubble("so hopeless")).toBeVisible();
    await expect(s.cards).toHaveCount(1);
    await expect(s.cards).toContainText("Your peer can’t see this card.");
    for (const name of ["Call 988", "Text 988", "In danger now? Call 911", "Call Campus Safety"])
      await expect(s.button(name)).toBeVisible();
    await expect(h.cards).toHaveCount(0);
    expect(await flagLevelsOn(chatId)).toEqual(["concerning", "concerning", "toxic"]);
    await checkScreen(s.page, "chat-card");

    await h.choose("I'm worried about them");
    await h.button("Share crisis contacts").click();
    await expect(h.cards).toContainText("You’re not their counselor");
    await expect(s.cards).toHaveCount(2);
    expect(await flagLevelsOn(chatId)).toContain("emergency");
    await expect(h.input).toBeEditable();
    await checkScreen(h.page, "chat-card-helper");

    await s.end();
    await expect(s.summary).toBeVisible();
    await expect(s.cards).toHaveCount(1);
    await checkScreen(s.page, "summary-card");
  },
);

test("a reader who has scrolled back keeps their place, and a seeker left alone can move on", async ({
  openApp,
}) => {
  const { seeker, helper, chat, chatId } = await chatPair();
  const messages = services.db.collection(`chats/${chatId}/messages`);
  const batch = services.db.batch();
  const line = {
    kind: "text",
    audience: [chat.seat, chat.peer.seat],
    delivery: "delivered",
    flagLevel: "none",
  };
  for (let n = 100; n < 600; n++)
    batch.set(messages.doc(`line-${n}`), {
      ...line,
      senderId: chat.seat,
      body: `line ${n}`,
      createdAt: FieldValue.serverTimestamp(),
    });
  await batch.commit();
  await ageBy(services, seeker.uid, 2 * MINUTE_MS);

  const s = chatWindow(await openApp(seeker));
  const away = s.page.getByText(`${chat.peer.username} seems to be away`);
  await expect(away).toBeVisible();
  await checkScreen(s.page, "chat-away");
  await say(helper, "back again");
  await expect(away).toBeHidden();

  await s.list.hover();
  await s.page.mouse.wheel(0, -600);
  await expect(s.button("Latest")).toBeVisible();
  await s.bubble("line 578").hover();
  const before = await s.bubble("line 578").boundingBox();
  await say(helper, "one");
  await say(helper, "two");
  await expect(s.button("2 new messages")).toBeVisible();
  expect(await s.bubble("line 578").boundingBox()).toEqual(before);
  await s.button("2 new messages").click();
  await expect(s.bubble("two")).toBeInViewport();

  for (const { ref } of (await messages.where("senderId", "==", chat.peer.seat).get()).docs)
    await ref.update({ createdAt: new Date(Date.now() - 2 * MINUTE_MS) });
  await s.button("Find someone else").click();
  await expect(s.page).toHaveURL(/\/request\?topic=homesick/);
  await seeker.until(({ activity }) => !activity.chat && !activity.summary);
});
