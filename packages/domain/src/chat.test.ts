import fc from "fast-check";
import { expect, test } from "vitest";
import {
  afterDeadlines,
  afterEnding,
  afterExtendAnswer,
  cardAudience,
  type Chat,
  chatDueAt,
  chatViewFor,
  sides,
  summaryAhead,
  summaryFor,
} from "./chat";
import { limits, MINUTE_MS } from "./limits";
import { Refusal } from "./refusal";

const seat = (id, cards = []) => ({ id, username: "QuietOtter", avatarId: "fox", cards });
const fresh = {
  id: "chat",
  topicId: "homesick",
  note: null,
  seekerId: "seeker-uid",
  helperId: "helper-uid",
  seats: { seeker: seat("s"), helper: seat("h") },
  state: "active",
  startedAt: 0,
  endsAt: limits.chatMs,
  extensions: 0,
  extend: null,
  endedAt: null,
  seekerRating: "down",
  helperRating: "down",
  archived: false,
} as Chat;

const moves = fc.array(
  fc.record({
    side: fc.constantFrom(...sides),
    move: fc.constantFrom("ask", "ask", "ask", "agree", "agree", "decline", "timer", "end"),
    after: fc.constantFrom(0, 1, 30_000, 59_999, MINUTE_MS, 9 * MINUTE_MS),
  }),
  { maxLength: 30, size: "max" },
);

function play(chat, { side, move }, now) {
  try {
    if (move === "timer") return afterDeadlines(chat, now);
    return move === "end" ? afterEnding(chat, now) : afterExtendAnswer(chat, side, move, now);
  } catch (error) {
    if (error instanceof Refusal) return chat;
    throw error;
  }
}

test("time grows only when both agree within a minute, twice at most, and an ending is final", () => {
  let extended = 0;
  fc.assert(
    fc.property(moves, (all) => {
      let [chat, now] = [fresh, 0];
      for (const each of all) {
        const next = play(chat, each, (now += each.after));
        if (chat.endedAt !== null) expect(next).toBe(chat);
        if (next.endsAt !== chat.endsAt) {
          extended++;
          expect(chat.extend).toMatchObject({
            outcome: "pending",
            by: sides.find((side) => side !== each.side),
          });
          expect(["ask", "agree"]).toContain(each.move);
          expect(now).toBeLessThan(chatDueAt(chat));
        }
        if (next.state === "extend_pending") expect(chatDueAt(next)).toBeLessThanOrEqual(now + MINUTE_MS);
        expect(next.extensions).toBeLessThanOrEqual(2);
        expect(next.endsAt).toBe((20 + 10 * next.extensions) * MINUTE_MS);
        expect(next.endedAt ?? 0).toBeLessThanOrEqual(Math.min(now, next.endsAt));
        chat = next;
      }
    }),
    { seed: 4, numRuns: 300 },
  );
  expect(extended).toBeGreaterThan(50);
});

test("a device that leaves offline works out the same summary as the server", () => {
  for (const now of [0, 90_000, limits.chatMs, limits.chatMs + 5000]) {
    const ended = afterEnding(fresh, now);
    expect(summaryAhead(chatViewFor(fresh, "helper"), now)).toEqual(
      summaryFor(ended, "helper", Number(ended.endedAt)),
    );
  }
});

test.each(sides)("the %s's views hold no uid and no rating", (side) => {
  expect(JSON.stringify([chatViewFor(fresh, side), summaryFor(fresh, side, 1)])).not.toMatch(/uid|down/);
});

test("a card is left out only where its like, or a graver one, was just shown", () => {
  const card = (level, at = 1, about = "seeker") => ({ level, about, at });
  const after = (shown) => ({ ...fresh, seats: { seeker: seat("s", [shown]), helper: seat("h") } });
  expect(cardAudience(fresh, card("concerning"))).toEqual(["seeker"]);
  expect(cardAudience(after(card("concerning")), card("concerning"))).toEqual([]);
  expect(cardAudience(after(card("emergency")), card("concerning"))).toEqual([]);
  expect(cardAudience(after(card("concerning")), card("emergency"))).toEqual(sides);
  expect(cardAudience(after(card("emergency")), card("emergency", 1, "helper"))).toEqual(sides);
  expect(cardAudience(after(card("concerning", 0)), card("concerning", limits.cardGapMs))).toEqual([
    "seeker",
  ]);
});
