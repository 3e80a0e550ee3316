import { checkScreen, expect, test } from "../support/browser";
import { connectionNoise } from "../support/chatWindow";
import { newCampus, newStudent } from "../support/students";

const chunkUrlPattern = /deferredChunk/;

async function openResourcesWithoutChunk(openApp) {
  return openApp(await newStudent(await newCampus()), {
    path: "/resources",
    prepare: (page) => page.route(chunkUrlPattern, (route) => route.abort()),
  });
}

test.beforeEach(({ allowConsole }) => allowConsole(...connectionNoise));

test("a screen whose chunk is unavailable offline still shows emergency help", async ({ openApp }) => {
  const page = await openResourcesWithoutChunk(openApp);
  await page.getByRole("tab", { name: "Resources" }).waitFor();

  await page.context().setOffline(true);

  await expect(page.getByText("You’re offline")).toBeVisible();
  await expect(page.getByRole("button", { name: "Need help right now?" })).toBeVisible();
  await checkScreen(page, "deferred-offline");
});

test("a failed chunk download is retried", async ({ openApp }) => {
  const page = await openResourcesWithoutChunk(openApp);
  await page.waitForEvent("requestfailed", (request) => chunkUrlPattern.test(request.url()));

  await page.unroute(chunkUrlPattern);

  await expect(page.getByRole("heading", { name: "Resources", exact: true })).toBeVisible();
});
