import { defineConfig } from "@playwright/test";
import { urlOf } from "./dev/addresses";
import { launchOptions } from "./test/support/chromium";
import { addresses } from "./test/support/stack";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/support/setup/webApp.ts",
  // One at a time: a test may pause the scheduler or take the functions down.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: urlOf(addresses, "app"),
    launchOptions,
    viewport: { width: 390, height: 844 },
    colorScheme: "dark",
    locale: "en-US",
    permissions: ["notifications"],
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
