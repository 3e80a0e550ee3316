import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const onEmulators = {
  globalSetup: "test/support/setup/emulators.ts",
  // One file at a time: a test may pause the scheduler.
  fileParallelism: false,
  retry: process.env.CI ? 1 : 0,
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  test: {
    teardownTimeout: 60_000,
    projects: [
      {
        resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile/src", import.meta.url)) } },
        test: {
          name: "unit",
          include: ["{apps,packages,tools,dev,content}/**/*.test.ts", "test/{support,load}/**/*.test.ts"],
        },
      },
      { test: { name: "rules", include: ["test/rules/**/*.test.ts"], ...onEmulators } },
      {
        test: {
          name: "server",
          include: ["test/server/**/*.test.ts"],
          setupFiles: "test/support/setup/closeStudents.ts",
          ...onEmulators,
        },
      },
    ],
  },
});
