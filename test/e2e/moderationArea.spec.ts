import seedTallies from "../../dev/seed/samples/tallies";
import { setRole } from "../../tools/admin/role";
import { checkScreen, expect, test } from "../support/browser";
import { fillQueue, moderatedChat } from "../support/moderation";
import { services } from "../support/services";
import { newCampus, newModerator, say } from "../support/students";

test("on a phone a moderator warns, and the student reads it once their chat is over", async ({
  openApp,
}) => {
  const { seeker, helper, moderator, chatId } = await moderatedChat();
  const phone = await openApp(moderator);
  const press = (name, role = "button") => phone.getByRole(role, { name, exact: true }).click();
  await press("Open the moderator queue");
  await expect(phone.getByText("Nothing is waiting")).toBeVisible();

  await say(seeker, "I miss my dog more than my parents");
  await say(helper, "wow, you're pathetic");
  await press(new RegExp(`Toxic.*${helper.user.username}`));
  await expect(phone.getByText("withheld, never delivered")).toBeVisible();
  await checkScreen(phone, "moderation-item");
  await press("Warn");
  await press("Send warning");
  await expect(phone.getByText("Warned once").filter({ visible: true })).toBeVisible();
  await press("Done");
  await press("Audit log", "tab");
  await expect(phone.getByText(`${moderator.user.username} warned ${helper.user.username}`)).toBeVisible();
  await checkScreen(phone, "moderation-audit");
  await press("Back");
  await expect(phone.getByText("Look after your campus")).toBeVisible();

  const warned = await openApp(helper);
  const warning = warned.getByRole("dialog", { name: "A warning from a moderator" });
  await expect(warned.getByText("I miss my dog").first()).toBeVisible();
  await expect(warning).toBeHidden();
  await seeker.call("endChat", { chatId });
  await expect(warned).toHaveURL("/summary");
  await helper.call("dismissSummary", { chatId });
  await expect(warning.getByText("Need help right now?")).toBeVisible();
  await expect(warning).not.toContainText(seeker.user.username);
  await checkScreen(warned, "notice-warning");
  await warning.getByRole("button", { name: "I understand" }).click();
  await expect(warning).toBeHidden();
  await helper.until(({ user }) => user.status === "active");
});

test("a long queue pages and works from the keyboard, until the role is taken away", async ({ openApp }) => {
  const campus = await newCampus();
  const [moderator] = await Promise.all([newModerator(campus), fillQueue(campus, 30)]);
  const desk = await openApp(moderator, { path: "/moderation", viewport: { width: 1280, height: 800 } });
  const cards = desk.getByRole("radiogroup", { name: "Items" }).getByRole("radio");
  await expect(desk.getByRole("radio", { name: "Open 30" })).toBeChecked();
  await expect(cards).toHaveCount(25);

  await cards.first().press("ArrowDown");
  await expect(cards.nth(1)).toBeChecked();
  await desk.keyboard.press("Tab");
  await expect(desk.getByRole("button", { name: "Show more" })).toBeFocused();
  await desk.keyboard.press("Enter");
  await expect(cards).toHaveCount(30);
  await cards.last().press("Enter");
  await desk.getByRole("button", { name: "Dismiss" }).press("Enter");
  await expect(desk.getByRole("radio", { name: "Open 29" })).toBeVisible();
  await desk.getByRole("button", { name: "Next item" }).press("Enter");
  await expect(cards.first()).toBeChecked();
  await expect(desk.getByText("No warnings")).toBeVisible();

  await setRole(services, moderator.email, "student");
  await expect(desk.getByText("This area is for campus moderators")).toBeVisible();
  await expect(desk.getByText("Transcript excerpt")).toBeHidden();
});

test("a moderator keeps the campus's resources and reads its insights", async ({ openApp }) => {
  const campus = await newCampus();
  const [moderator] = await Promise.all([newModerator(campus), seedTallies({ services }, campus.id)]);
  const page = await openApp(moderator, { path: "/moderation/resources" });
  const press = (name, role = "button") => page.getByRole(role, { name, exact: true }).click();
  const field = (name) => page.getByRole("textbox", { name, exact: true });

  await press("Add a resource");
  await field("Name").fill("Counseling Center");
  await field("Phone number").fill("Call 202–555–0143 x12");
  await field("Website").fill("care@example.edu");
  await press("Save resource");
  await expect(page.getByText("Enter a web address")).toBeVisible();
  await checkScreen(page, "moderation-resource-form");
  await press("Close");
  await press("Keep editing");
  await field("Website").fill("Care.example.edu");
  await press("Save resource");
  await expect(page.getByText("202-555-0143 ext. 12 · care.example.edu")).toBeVisible();
  await press("Pin Counseling Center");
  await expect(page.getByText("Counseling · Pinned")).toBeVisible();
  await press("Edit Counseling Center");
  await field("Hours").fill("Mon–Fri 9am–5pm");
  await field("Hours").press("Enter");
  await expect(page.getByText("Counseling · Pinned · Mon–Fri 9am–5pm")).toBeVisible();
  await checkScreen(page, "moderation-resources");
  await press("Remove Counseling Center");
  await press("Remove resource");
  await expect(page.getByText("No campus resources yet")).toBeVisible();

  await press("Insights", "tab");
  await expect(page.getByRole("group", { name: "Requests: 72" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Matched: 86%" })).toBeVisible();
  await checkScreen(page, "moderation-insights");
  await press("Earlier week");
  await expect(page.getByRole("group", { name: /: hidden$/ })).toHaveCount(4);
});
