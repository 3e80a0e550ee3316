import { Refusal } from "@porchlight/domain/refusal";
import { error as logError } from "firebase-functions/logger";
import { beforeEach, expect, test, vi } from "vitest";
import { answerCall } from "./answerCall";
import { runInBackground } from "./functions";
import { logFailure } from "./log";

vi.mock("firebase-functions/logger");

const services = { push: {} };
const privateValues = {
  message: "homesickness",
  note: "roommate",
  address: "riley.quinn@campus.example",
  username: "QuietFern",
  signInCode: "Zk3vQ9xWm2LpT7aRb5NcY8dHs4JfU6gE",
};
const privateText = Object.values(privateValues).join(" ");
const privatePattern = new RegExp(Object.values(privateValues).join("|"));

/** A database error that quotes a document in its message, its cause and a property. */
function createQuotingError() {
  const error = new TypeError(privateText, { cause: new Error(privateText) });
  return Object.assign(error, { code: 3, details: privateText });
}

function callFailingHandler(error) {
  const auth = { uid: "u1", token: { email: privateValues.address, email_verified: true } };
  const handlers = { syncClock: () => Promise.reject(error) };
  return answerCall(services, handlers, { auth, data: { name: "syncClock", input: {} } });
}

const getLogOutput = () => JSON.stringify(logError.mock.calls);

beforeEach(() => void vi.clearAllMocks());

test("a failed call logs only the error's name, code and stack frames", async () => {
  await expect(callFailingHandler(createQuotingError())).rejects.toThrow("Try again.");
  expect(logError.mock.calls).toEqual([
    ["call failed", { name: "TypeError", code: 3, frames: expect.any(Array) }],
  ]);
  expect(getLogOutput()).toContain("createQuotingError");
  expect(getLogOutput()).not.toMatch(privatePattern);
});

test("a refused call logs nothing", async () => {
  await expect(callFailingHandler(new Refusal("invalid", privateText))).rejects.toThrow("invalid");
  expect(logError).not.toHaveBeenCalled();
});

test("a failed trigger throws an error that the platform can log", async () => {
  const error = await runInBackground(services, "trigger", () => Promise.reject(createQuotingError())).catch(
    (thrown) => thrown,
  );
  expect(error).toEqual(new Error("trigger failed"));
  expect(error.cause).toBeUndefined();
  expect(getLogOutput()).toContain("createQuotingError");
  expect(getLogOutput()).not.toMatch(privatePattern);
});

test.each([
  ["a string", privateText],
  ["an object that is not an Error", { name: privateValues.username, code: privateValues.signInCode }],
  ["a message with a line that resembles a stack frame", new Error(`text:\n    at ${privateText} 10:30`)],
])("%s is not logged", (_description, thrown) => {
  logFailure("call", thrown);
  expect(logError).toHaveBeenCalledOnce();
  expect(getLogOutput()).not.toMatch(privatePattern);
});
