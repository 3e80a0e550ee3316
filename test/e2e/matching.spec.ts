import { limits } from "@porchlight/domain/limits";
import { skipAhead } from "../../dev/timeTravel";
import { checkScreen, expect, test } from "../support/browser";
import { holderOf, suspend } from "../support/matching";
import { services, standIns } from "../support/services";
import { askForChat, newCampus, newHelper, newStudent, pushesTo, startChat } from "../support/students";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const heading = (page, name) => page.getByRole("heading", { name });
const noteField = (page) => page.getByRole("textbox", { name: "Add a note (optional)" });

test("a helper turns their light on, is pushed the offer and accepts it @accept-03", async ({ openApp }) => {
  const campus = await newCampus();
  const [a, b] = await Promise.all([newStudent(campus), newStudent(campus)]);
  const [helper, seeker] = [await openApp(a), await openApp(b)];

  const light = helper.getByRole("switch", { name: "Available to help" });
  await light.click();
  await expect(helper.getByRole("dialog").getByText("Leaving is fine")).toBeVisible();
  await checkScreen(helper, "primer");
  await button(helper, "Turn my light on").click();
  await expect(light).toBeChecked();
  await checkScreen(helper, "home");
  await helper.getByRole("tab", { name: "Resources" }).click();

  await button(seeker, "Request a chat").click();
  await seeker.getByRole("radio", { name: "Homesick" }).click();
  await noteField(seeker).fill("First term away and weekends feel so long.");
  await expect(seeker.getByText("42 / 140")).toBeVisible();
  await checkScreen(seeker, "request");
  await button(seeker, "Find a peer").click();
  await expect(heading(seeker, "Looking for a light on")).toBeVisible();
  await button(seeker, "Back").click();
  await expect(seeker.getByRole("button", { name: "Finding you a peer" })).toBeVisible();

  const offer = helper.getByRole("main");
  await expect(offer).toContainText("Someone would like to talk");
  await expect(offer).toContainText("Homesick");
  await expect(offer).toContainText("“First term away and weekends feel so long.”");
  await expect(offer).not.toContainText(b.user.username);
  await expect(offer.getByRole("timer")).toHaveText(/^\d\dseconds$/);
  const { id, expiresAt } = await a.until(({ activity }) => activity.offer);
  const push = { kind: "offer", id, expiresAt };
  await expect.poll(() => standIns.pushLog(a.uid)).toEqual({ sent: [push], handled: [push] });
  await checkScreen(helper, "offer");

  await button(helper, "Accept").click();
  for (const page of [helper, seeker]) await expect(page).toHaveURL("/chat");
});

test("with no shared language no offer is sent, and the request expires @accept-04", async ({ openApp }) => {
  const campus = await newCampus();
  const [seeker, helper] = await Promise.all([
    newStudent(campus, { languages: ["ko"], prefSameLanguage: true }),
    newHelper(campus),
  ]);
  const page = await openApp(seeker, { path: "/request?topic=homesick" });
  await expect(page.getByRole("radio", { name: "Homesick" })).toBeChecked();
  await button(page, "Find a peer").click();
  await expect(heading(page, "Nobody is available yet")).toBeVisible();
  await checkScreen(page, "waiting");

  await page.getByRole("button", { name: "Breathe while you wait" }).click();
  await expect(heading(page, "Breathe in")).toBeVisible();
  await checkScreen(page, "breathing");
  await button(page, "Done").click();

  await skipAhead(services, seeker.uid, limits.requestMs / 2);
  await expect(page.getByText(/[5-7]:\d\d of 10:00/)).toBeVisible();
  await button(page, "Back").click();
  await skipAhead(services, seeker.uid, limits.requestMs / 2);
  await expect(heading(page, "No helper is free right now")).toBeVisible();
  expect(await pushesTo(helper)).toEqual([]);
  await checkScreen(page, "nobody-free");

  await button(page, "View Resources").click();
  await expect(page).toHaveURL("/resources");
  await page.getByRole("tab", { name: "Home" }).click();
  await checkScreen(page, "home-nobody-free");
  await button(page, "See options").click();
  await helper.call("renewLease", {});
  await button(page, "Try once without my preferences").click();
  await helper.until(({ activity }) => activity.offer);
  await button(page, "Cancel request").click();
  await expect(button(page, "Request a chat")).toBeEnabled();
});

test("a declined offer goes to the next helper and never returns @accept-05", async ({ openApp }) => {
  const campus = await newCampus();
  const [seeker, ...helpers] = await Promise.all([newStudent(campus), newHelper(campus), newHelper(campus)]);
  const devices = [];
  for (const helper of helpers) devices.push({ helper, page: await openApp(helper) });
  for (const { page } of devices) await expect(page.getByRole("switch")).toBeChecked();

  const request = await askForChat(seeker);
  const [first, second] = (await holderOf(request)) === helpers[0].uid ? devices : devices.toReversed();
  await button(first.page, "Decline").click();
  await expect(first.page).toHaveURL("/");
  await expect(button(second.page, "Accept")).toBeVisible();

  await skipAhead(services, second.helper.uid, limits.offerMs);
  await expect(heading(second.page, "This offer ran out")).toBeVisible();
  await checkScreen(second.page, "offer-over");
  expect(await holderOf(request)).toBeNull();
  expect(await pushesTo(first.helper)).toHaveLength(1);

  await first.page.getByRole("switch").click();
  await expect(first.page.getByRole("switch")).not.toBeChecked();
  await seeker.call("cancelRequest", { requestId: request.id });
  await askForChat(first.helper);
  const next = await askForChat(seeker, { note: "Next in line" });
  await button(second.page, "Decline").click();
  await expect(second.page.getByText("“Next in line”")).toBeVisible();
  await expect(button(second.page, "Accept")).toBeEnabled();
  await seeker.call("cancelRequest", { requestId: next.id });
  await expect(heading(second.page, "This request is no longer waiting")).toBeVisible();
  await button(second.page, "Done").click();
  await expect(second.page).toHaveURL("/");
});

test("a note that cannot be sent is kept, and crisis words bring the safety card", async ({
  openApp,
  allowConsole,
}) => {
  allowConsole(/ERR_INTERNET_DISCONNECTED|@firebase\/firestore/);
  const seeker = await newStudent(await newCampus());
  const page = await openApp(seeker);
  const [note, submit] = [noteField(page), button(page, "Find a peer")];
  const card = page.getByRole("group", { name: "Safety card" });
  await button(page, "Request a chat").click();
  await submit.click();
  await expect(page.getByRole("alert")).toHaveText("Pick a topic first.");
  await page.getByRole("radio", { name: "Sleep" }).click();

  await note.fill("z".repeat(141));
  await expect(page.getByRole("alert")).toHaveText("A note can be up to 140 characters.");
  await note.fill("you are a worthless idiot. I want to kill myself");
  await submit.click();
  await expect(card).toBeVisible();
  await checkScreen(page, "request-card");
  await button(page, "Close").click();
  await expect(page.getByRole("alert")).toContainText(["words that could hurt", "Change your note first."]);
  await expect(note).toHaveValue("you are a worthless idiot. I want to kill myself");
  await note.fill("I want to kill myself");

  await page.context().setOffline(true);
  await expect(submit).toBeDisabled();
  await expect(page.getByRole("main")).toContainText("You’re offline");
  await expect(card).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, "Request a chat")).toBeDisabled();
  await expect(page.getByRole("main")).toContainText("You can request a chat once you’re connected.");
  await checkScreen(page, "home-offline");

  await page.context().setOffline(false);
  await button(page, "Request a chat").click();
  await expect(note).toHaveValue("I want to kill myself");
  await page.getByRole("radio", { name: "Sleep" }).click();
  await note.press("Enter");
  await expect(page).toHaveURL("/waiting");
  await expect(card).toBeInViewport();
  await checkScreen(page, "waiting-card");

  await suspend(seeker);
  await expect(page).toHaveURL("/");
  await expect(page.getByRole("button", { name: "Need help right now?" })).toBeVisible();
  await expect(button(page, "Request a chat").or(page.getByRole("switch"))).toHaveCount(0);
  await checkScreen(page, "home-suspended");
});

test("a restart returns to the chat or its summary, which an offer does not displace", async ({
  openApp,
}) => {
  const campus = await newCampus();
  const [seeker, helper] = await Promise.all([newStudent(campus), newStudent(campus)]);
  const { id: chatId } = await startChat(seeker, helper);
  const page = await openApp(helper);
  await expect(page).toHaveURL("/chat");
  await button(page, "Back").click();
  await expect(page.getByRole("button", { name: "Return to your chat" })).toBeVisible();

  await seeker.call("endChat", { chatId });
  await expect(page).toHaveURL("/summary");
  await askForChat(seeker);
  await page.goto("/");
  const banner = page.getByRole("button", { name: "An offer is waiting" });
  await expect(page).toHaveURL("/summary");
  await banner.click();
  await button(page, "Accept").click();
  await expect(page).toHaveURL("/chat");
  await button(page, "Back").click();
  await expect(page.getByRole("button", { name: "Return to your chat" })).toBeVisible();
});
