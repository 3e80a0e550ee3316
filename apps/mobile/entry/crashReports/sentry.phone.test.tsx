import { afterAll, beforeAll, expect, jest, test } from "@jest/globals";
import { addBreadcrumb, close, flush } from "@sentry/react-native";
import { NativeModules } from "react-native";
import { startSentry } from "./sentry";

// A phone build links the native module, so the SDK must find it here too.
jest.mock("@sentry/react-native", () => {
  require("react-native").NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    disableNativeFramesTracking: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual("@sentry/react-native");
});

const privateText = "homesickness riley.quinn@campus.example QuietFern";
let reportError;

beforeAll(() => {
  globalThis.fetch = jest.fn(async () => ({ status: 200, headers: new Map() }));
  // In development the SDK asks Metro to symbolicate each report.
  globalThis.__DEV__ = false;
  reportError = startSentry("http://key@127.0.0.1/1", "1.0.0");
});
afterAll(() => close());

test("the native SDK, whose events are not scrubbed, is not started", async () => {
  await flush();
  expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

test("a report holds the error's type and code, and none of its text", async () => {
  addBreadcrumb({ message: privateText });
  reportError(Object.assign(new TypeError(privateText), { code: "auth/invalid-email" }));
  await flush();

  const envelopes = fetch.mock.calls
    .filter(([url]) => url.includes("/envelope/"))
    .map(([, { body }]) => body);
  expect(envelopes).toEqual([expect.stringContaining('"type":"TypeError","value":"auth/invalid-email"')]);
  for (const word of privateText.split(" ")) expect(envelopes[0]).not.toContain(word);
});
