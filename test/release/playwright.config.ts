import { MINUTE_MS } from "@porchlight/domain/limits";
import { defineConfig } from "@playwright/test";
import browserTests from "../../playwright.config";

/** Builds what an operator would release and checks it. It needs no emulator. */
export default defineConfig({ ...browserTests, testDir: ".", globalSetup: [], timeout: 20 * MINUTE_MS });
