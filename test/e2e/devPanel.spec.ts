import { sampleCampuses } from "../../dev/samples";
import { checkScreen, expect, test } from "../support/browser";
import { messagesOf, newAddress, newCampus, newStudent, say } from "../support/students";

const desktop = { width: 1280, height: 800 };

test("the dev panel signs a newcomer in by the mailed link, and two tabs are two students", async ({
  openApp,
}) => {
  const address = newAddress(await newCampus());
  const first = await openApp(null, { devPanel: true, path: "/sign-in" });
  await first.getByRole("textbox").fill(address);
  await first.keyboard.press("Enter");
  await first.getByRole("button", { name: `Dev panel Mail for ${address}` }).click();
  await checkScreen(first, "dev-panel-mail");
  await first.getByRole("group", { name: address }).getByRole("button", { name: "Open link" }).click();
  await expect(first).toHaveURL(/oobCode=/);
  await first.getByRole("button", { name: /^Sign in/ }).click();
  await expect(first).toHaveURL("/setup");

  await newCampus(sampleCampuses[0]);
  const second = await first.context().newPage();
  await second.setViewportSize(desktop);
  await second.goto("/");
  await expect(second).toHaveURL("/welcome");
  await second.getByRole("button", { name: "Helper" }).click();
  await expect(second.getByRole("button", { name: "Have it help me" })).toBeVisible();

  for (const [tab, email] of [
    [first, address],
    [second, "helper@lakeview.example"],
  ]) {
    await tab.reload();
    await expect(tab.getByRole("heading", { level: 1 })).toBeVisible();
    await expect(tab).not.toHaveURL("/welcome");
    expect(await tab.evaluate(() => Object.values(sessionStorage).join())).toContain(email);
  }
});

test("the practice peer plays either side of a chat, and time can be skipped", async ({ openApp }) => {
  const student = await newStudent(await newCampus(), {
    gender: "man",
    languages: ["ko"],
    prefSameGender: true,
    prefSameLanguage: true,
  });
  const page = await openApp(student, { devPanel: true, viewport: desktop });
  const press = (name) => page.getByRole("button", { name }).click();

  await press("Have it help me");
  await expect(page.getByText("Its light is on")).toBeVisible();
  await student.call("requestChat", { attemptId: crypto.randomUUID(), topicId: "sleep" });
  const chat = await student.until(({ activity }) => activity.chat);
  expect(chat).toMatchObject({ side: "seeker", peer: { username: "PracticePeer" } });
  await expect
    .poll(() => messagesOf(student))
    .toMatchObject([{ body: expect.stringContaining("a script, not a person") }]);
  await say(student, "I can’t sleep");
  await expect.poll(() => messagesOf(student)).toHaveLength(3);
  await student.call("extendChat", { chatId: chat.id, answer: "ask", extensions: 0 });
  await student.until(({ activity }) => activity.chat.extensions === 1);
  await checkScreen(page, "dev-panel-chat");

  await press("Skip to the next deadline");
  expect(await student.until(({ activity }) => activity.summary)).toMatchObject({ ending: "time" });
  await student.call("dismissSummary", { chatId: chat.id });

  await press("Have it ask for help");
  await student.call("setAvailability", { available: true });
  const offer = await student.until(({ activity }) => activity.offer);
  await student.call("answerOffer", { requestId: offer.id, accept: true });
  await student.until(({ activity }) => activity.chat?.side === "helper");
  await expect
    .poll(() => messagesOf(student))
    .toMatchObject([{ body: expect.stringContaining("rough couple of weeks") }]);
});
