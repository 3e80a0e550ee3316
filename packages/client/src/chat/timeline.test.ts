import { createScreen } from "@porchlight/domain/safety/screen";
import { expect, test } from "vitest";
import { timelineOf } from "./timeline";

const chat = { id: "c", side: "helper", seat: "me", peer: { seat: "peer" } };
const screen = createScreen();
const line = (id, body, more = {}) => ({
  id,
  body,
  senderId: "peer",
  kind: "text",
  delivery: "delivered",
  createdAt: 10,
  ...more,
});
const unchecked = (id, body, more = {}) => line(id, body, { delivery: "unchecked", ...more });
const own = (id, text, more = {}) => ({
  id,
  text,
  chatId: "c",
  at: 5,
  stage: "queued",
  refusal: null,
  crisis: "none",
  ...more,
});

const shown = (source) =>
  timelineOf(chat, {
    lines: [],
    outgoing: [],
    calls: [],
    screen,
    stalled: false,
    openId: "c",
    ...source,
  }).map((entry) =>
    entry.kind === "card" ? `${entry.level} card about ${entry.about}` : `${entry.status}: ${entry.body}`,
  );

test("a message shows once, last while on its way and in its place once refused", () => {
  const outgoing = [
    own("a", "echoed"),
    own("b", "waiting"),
    own("r", "fast", { stage: "refused", refusal: "message_rate" }),
    own("x", "old", { chatId: "other" }),
  ];
  expect(shown({ lines: [line("a", "echoed", { senderId: "me" })], outgoing })).toEqual([
    "failed: fast",
    "delivered: echoed",
    "sending: waiting",
  ]);
});

test.each([
  [{}, { stalled: true }, "failed"],
  [{ stage: "held" }, { stalled: true }, "sending"],
  [{ stage: "held" }, { openId: null }, "missed"],
  [{ stage: "released" }, { openId: null }, "delivered"],
  [{ stage: "refused", refusal: "message_toxic" }, {}, "withheld"],
  [{ stage: "refused", refusal: "chat_over" }, {}, "missed"],
])("own %o with %o is %s", (message, source, status) => {
  expect(shown({ outgoing: [own("a", "hi", message)], ...source })).toEqual([`${status}: hi`]);
});

test("the peer's unchecked text is screened here, and hidden until it can be", () => {
  const lines = [
    unchecked("a", "you are a worthless idiot"),
    unchecked("b", "see evil.com"),
    unchecked("c", "I feel hopeless"),
  ];
  expect(shown({ lines })).toEqual([
    expect.stringMatching(/^delivered: see \[.+\]$/),
    "delivered: I feel hopeless",
  ]);
  expect(shown({ lines, screen: null })).toEqual([]);
});

test("local cards and the server's do not pile up", () => {
  const words = "I want to kill myself";
  const card = line("b.card", "", { kind: "safety", flagLevel: "emergency", about: "peer" });
  expect(shown({ lines: [unchecked("a", words), unchecked("b", words), card] })).toEqual([
    `delivered: ${words}`,
    "emergency card about seeker",
    `delivered: ${words}`,
  ]);
});

test("a card needs no server: for too long a text, and for a queued worry", () => {
  expect(shown({ outgoing: [own("a", `I feel hopeless. ${"so ".repeat(400)}`)] })).toEqual([
    "concerning card about helper",
  ]);
  expect(shown({ calls: [{ id: "w", chatId: "c", effect: { worriedAt: 1 }, done: false }] })).toEqual([
    "emergency card about seeker",
  ]);
});
