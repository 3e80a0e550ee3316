import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { watchMessages } from "../messages";
import { createChatStore } from "./state";
import { openTranscript } from "./transcript";

vi.mock("../messages", () => ({ watchMessages: vi.fn(() => () => {}) }));

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllMocks();
});
afterEach(() => vi.useRealTimers());

const getLatestWatcher = () => vi.mocked(watchMessages).mock.lastCall[2];

function openFailedTranscript() {
  const store = createChatStore();
  const device = { network: { isOnline: () => false, subscribe: () => () => {} } };
  const context = { device, get: store.getState, set: store.setState };
  const transcript = openTranscript(context, { id: "chat", seat: "seat" }, () => {});
  getLatestWatcher().error(new Error("Injected listener error"));
  return { store, transcript };
}

test("a failed listener is subscribed again", () => {
  openFailedTranscript();
  vi.runAllTimers();
  expect(watchMessages).toHaveBeenCalledTimes(2);
});

test("the first snapshot after a failure clears linesFailed", () => {
  const { store } = openFailedTranscript();
  vi.runAllTimers();
  expect(store.getState().linesFailed).toBe(true);

  getLatestWatcher().next([{ id: "message" }]);
  expect(store.getState()).toMatchObject({ linesFailed: false, lines: [{ id: "message" }] });
});

test("a closed transcript is not subscribed again", () => {
  openFailedTranscript().transcript.close();
  vi.runAllTimers();
  expect(watchMessages).toHaveBeenCalledTimes(1);
});
