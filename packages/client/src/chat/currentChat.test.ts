import { expect, test } from "vitest";
import { currentChat } from "./currentChat";

const chat = { id: "c", startedAt: 0, endsAt: 1_200_000 };
const live = { chat, summary: null };
const queued = (...effects) => effects.map((effect) => ({ chatId: "c", effect }));

test("what is queued for an earlier chat leaves this one alone", () => {
  expect(currentChat(live, [{ chatId: "old", effect: { leftAt: 1 } }], "old").chat).toBe(chat);
});

test("a queued leaving gives the summary at once: the first leaving stands, and the last rating", () => {
  const calls = queued(
    { leftAt: 90_000 },
    { rating: "up" },
    { leftAt: 200_000, reported: true },
    { rating: "down" },
  );
  expect(currentChat(live, calls, null)).toMatchObject({
    chat: null,
    summary: { ending: "left", seconds: 90, rating: "down", reported: true },
  });
});

test("time runs out without the server", () => {
  expect(currentChat(live, [], "c").summary).toMatchObject({ ending: "time", seconds: 1200 });
});

test("the server's summary wins, until it is dismissed", () => {
  const ended = { chat: null, summary: { id: "c", seconds: 95, cardShown: true } };
  expect(currentChat(ended, queued({ leftAt: 90_000 }), null).summary).toEqual(ended.summary);
  expect(currentChat(ended, queued({ dismissed: true }), null)).toEqual({ chat: null, summary: null });
});
