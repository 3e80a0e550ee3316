import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { parseSettings } from "./settings";

const example = parseEnv(readFileSync(new URL("../.env.example", import.meta.url), "utf8"));

test("the example file is complete, and leaves crash reports off", () => {
  expect(parseSettings(example)).toMatchObject({
    FIREBASE_PROJECT_ID: "demo-example",
    SENTRY_DSN: undefined,
  });
});

test("the app reads back what the build stored, and nothing else of the environment", () => {
  const stored = JSON.stringify(parseSettings({ ...example, DEPLOY_TOKEN: "secret" }));
  expect(stored).not.toContain("secret");
  expect(parseSettings(JSON.parse(stored))).toEqual(parseSettings(example));
});

test("names every setting that is missing or blank", () => {
  expect(() => parseSettings({ ...example, FIREBASE_API_KEY: " ", APP_ID: undefined })).toThrow(
    "Porchlight is not configured: FIREBASE_API_KEY is missing; APP_ID is missing.",
  );
});

test("forgives spaces, capitals and a closing slash in the address", () => {
  expect(parseSettings({ ...example, WEB_URL: " HTTPS://Talk.Campus.edu/ " }).WEB_URL).toBe(
    "https://talk.campus.edu",
  );
});

test.each([
  ["FIREBASE_PROJECT_ID", "My Project"],
  ["FUNCTIONS_REGION", "Iowa"],
  ["WEB_URL", "talk.campus.edu"],
  ["WEB_URL", "http://talk.campus.edu"],
  ["WEB_URL", "https://campus.edu/talk"],
  ["APP_ID", "porchlight"],
  ["SENTRY_DSN", "yes"],
])("refuses %s=%s", (name, value) => {
  expect(() => parseSettings({ ...example, [name]: value })).toThrow(`${name} must`);
});
