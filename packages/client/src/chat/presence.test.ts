import { onSnapshot, setDoc } from "firebase/firestore";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { openPresence } from "./presence";
import { createChatStore } from "./state";

const WRITE_LATENCY_MS = 400;

vi.mock("firebase/firestore", () => ({
  doc: vi.fn(),
  onSnapshot: vi.fn(),
  serverTimestamp: () => "server timestamp",
  setDoc: vi.fn(() => new Promise((resolve) => setTimeout(resolve, WRITE_LATENCY_MS))),
}));

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const chat = { id: "chat", seat: "own", peer: { seat: "peer" }, startedAt: 0 };

/** Delivers an own message between a typing mark's write and its acknowledgement. */
async function sendDuringTypingWrite() {
  const store = createChatStore();
  store.setState({ lines: [] });
  const client = { clock: { now: () => Date.now(), isSet: () => true } };
  const presence = openPresence({ client, get: store.getState, set: store.setState }, chat, {
    onChange() {},
  });
  vi.mocked(onSnapshot).mock.lastCall[2]({ data() {}, metadata: { fromCache: false } });

  presence.typed(true);
  presence.tick(chat);
  presence.typed(false);
  store.setState({ lines: [{ senderId: "own", createdAt: Date.now() + WRITE_LATENCY_MS / 2 }] });
  await vi.advanceTimersByTimeAsync(WRITE_LATENCY_MS);
  vi.mocked(setDoc).mockClear();
  return presence;
}

const getWrittenTypingMarks = () => vi.mocked(setDoc).mock.calls.map(([, fields]) => fields.typingAt);

test("typing again after a message that raced the typing mark writes a new mark", async () => {
  const presence = await sendDuringTypingWrite();
  presence.typed(true);
  presence.tick(chat);
  expect(getWrittenTypingMarks()).toEqual(["server timestamp"]);
});

test("pausing after a message that raced the typing mark clears the mark", async () => {
  const presence = await sendDuringTypingWrite();
  await vi.advanceTimersByTimeAsync(5000);
  presence.tick(chat);
  expect(getWrittenTypingMarks()).toEqual([null]);
});
