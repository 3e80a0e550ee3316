import { limits } from "@porchlight/domain/limits";
import { build } from "esbuild";
import { skipAhead } from "../../dev/timeTravel";
import { checkScreen, expect, test } from "../support/browser";
import { ageRoster, holderOf, store, storedRequest } from "../support/matching";
import { services, standIns } from "../support/services";
import { askForChat, newCampus, newHelper, newModerator, newStudent, pushesTo } from "../support/students";

/** Keeps the page's real notifications in `raised`, and lets a test put a headless page out of sight. */
const watchNotifications = (page) =>
  page.addInitScript(() => {
    window.raised = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        raised.push(this);
      }
      close() {
        this.takenBack = true;
        super.close();
      }
    };
    Object.defineProperty(document, "hidden", { get: () => window.outOfSight === true });
  });

const raisedIn = (page) =>
  page.evaluate(() => raised.map(({ title, body, takenBack = false }) => ({ title, body, takenBack })));

test("the browser adapter follows the permission, granted and denied", async ({ openApp }) => {
  const { outputFiles } = await build({
    entryPoints: ["apps/mobile/entry/push/devicePush.web.ts"],
    bundle: true,
    write: false,
    globalName: "adapter",
  });
  for (const [permissions, permission, titles] of [
    [["notifications"], "granted", ["Alerts are working", "Your chat is ready"]],
    [[], "denied", []],
  ]) {
    const page = await openApp(null, {
      permissions,
      path: "/bare",
      async prepare(bare) {
        await watchNotifications(bare);
        await bare.route("/bare", (route) =>
          route.fulfill({ contentType: "text/html", body: '<link rel="icon" href="data:,">' }),
        );
      },
    });
    await page.addScriptTag({ content: outputFiles[0].text });
    const seen = await page.evaluate(async () => {
      const push = adapter.createDevicePush();
      const taps = [];
      push.onTap((alert) => taps.push(alert));
      const registered = await push.register();
      push.announce({ kind: "offer", id: "in-sight" });
      push.announce({ kind: "test", id: "a" });
      window.outOfSight = true;
      push.announce({ kind: "matched", id: "b" });
      raised.at(-1)?.dispatchEvent(new Event("click"));
      const read = await push.permission();
      delete window.Notification;
      return { registered, read, taps, withoutSupport: await push.register() };
    });
    expect(seen).toEqual({
      registered: { permission, device: null },
      read: permission,
      taps: permission === "granted" ? [{ kind: "matched", id: "b" }] : [],
      withoutSupport: { permission: "unsupported", device: null },
    });
    expect((await raisedIn(page)).map(({ title }) => title)).toEqual(titles);
  }
});

test("the light stays off without permission, and goes off when it is taken away", async ({ openApp }) => {
  const student = await newStudent(await newCampus());
  const page = await openApp(student, { permissions: [] });
  const [light, warning] = [page.getByRole("switch"), page.getByText("You won't get match alerts")];
  await light.click();
  await page.getByRole("button", { name: "Turn my light on" }).click();
  await expect(warning).toBeVisible();
  await expect(light).not.toBeChecked();
  expect(student.user.helperAvailable).toBe(false);
  await checkScreen(page, "home-no-alerts");

  await page.context().grantPermissions(["notifications"]);
  await light.press("Space");
  await expect(light).toBeChecked();
  await expect(warning).toBeHidden();

  await page.context().clearPermissions();
  await expect(light).not.toBeChecked();
  await expect(warning).toBeVisible();
});

test("a hidden tab holds the lease and raises notifications, until three are missed", async ({ openApp }) => {
  const campus = await newCampus();
  const [seeker, helper] = await Promise.all([newStudent(campus), newHelper(campus)]);
  const listed = async () => (await store.roster.doc(helper.uid).get()).get("keys").length > 0;
  await ageRoster(helper, limits.leaseMs);
  const page = await openApp(helper, {
    prepare: (tab) => Promise.all([watchNotifications(tab), tab.clock.install()]),
  });
  await expect.poll(listed).toBe(true);
  await expect(page.getByText("Offers reach you only while Porchlight is open.")).toBeVisible();

  await page.evaluate(() => {
    window.outOfSight = true;
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await ageRoster(helper, limits.leaseMs);
  await page.clock.fastForward(limits.leaseMs / 3);
  await expect.poll(listed).toBe(true);

  const alert = {
    title: "Someone would like to talk",
    body: "Open Porchlight in the next minute if you’re free.",
  };
  for (let missed = 0; missed < limits.missedOffers; missed++) {
    const { id } = await askForChat(seeker, { note: "I miss my dog" });
    await expect.poll(async () => (await raisedIn(page))[missed]).toEqual({ ...alert, takenBack: false });
    await skipAhead(services, helper.uid, limits.offerMs);
    await expect.poll(async () => (await raisedIn(page))[missed]).toEqual({ ...alert, takenBack: true });
    await seeker.call("cancelRequest", { requestId: id });
  }
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByText("We switched your light off")).toBeVisible();
  await expect(page.getByRole("switch")).not.toBeChecked();
});

test("a tapped alert opens its offer, says when that is over, and takes a moderator to the queue", async ({
  openApp,
}) => {
  const campus = await newCampus();
  const [seeker, helper, moderator] = await Promise.all([
    newStudent(campus),
    newHelper(campus),
    newModerator(campus),
  ]);
  const tapLatest = async () => standIns.tapPush(helper.uid, (await pushesTo(helper)).at(-1));

  await seeker.call("cancelRequest", { requestId: (await askForChat(seeker)).id });
  await tapLatest();
  const page = await openApp(helper);
  await expect(page.getByRole("heading", { name: "This request is no longer waiting" })).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();

  // An open sheet must not hide the offer.
  await page.getByRole("button", { name: "Need help right now?" }).click();
  const request = await askForChat(seeker);
  await page.getByRole("button", { name: "Accept" }).click({ trial: true });
  await page.goBack();
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("button", { name: "An offer is waiting" })).toBeVisible();
  await tapLatest();
  await page.getByRole("button", { name: "Decline" }).click();
  await expect(page).toHaveURL("/");
  expect(await holderOf(request)).toBeNull();

  const desk = await openApp(moderator);
  await expect(desk.getByRole("button", { name: "Open the moderator queue" })).toBeVisible();
  await expect(desk.getByRole("button", { name: "Request a chat" }).or(desk.getByRole("switch"))).toHaveCount(
    0,
  );
  await checkScreen(desk, "home-moderator");
  await standIns.tapPush(moderator.uid, { kind: "emergency", id: request.id, expiresAt: Date.now() });
  await expect(desk).toHaveURL(/\/moderation/);
});

test("signing out switches the light off and cancels the request", async ({ openApp }) => {
  const student = await newHelper(await newCampus());
  const request = await askForChat(student);
  const page = await openApp(student, { path: "/settings" });
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page).toHaveURL("/welcome");
  await student.until(({ user }) => !user.helperAvailable);
  expect(await storedRequest(request)).toMatchObject({ state: "cancelled" });
});
