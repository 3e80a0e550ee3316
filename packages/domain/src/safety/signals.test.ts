import { expect, test } from "vitest";
import { createScreen } from "./screen";

const screen = createScreen();
const getCrisisLevel = (text) => screen(text).crisis;

test.each([
  "I've been so lonely and the pills are all I look at",
  "the rope is hidden",
  "I feel useless and nobody cares",
  "I have anxiety and depression and I'm always crying",
])("signals that sum to the threshold are concerning: %s", (text) => {
  expect(getCrisisLevel(text)).toBe("concerning");
});

test.each([
  "I've been so lonely",
  "I picked up the pills",
  "I feel useless",
  "I have anxiety and depression",
])("a signal below the threshold raises no card: %s", (text) => {
  expect(getCrisisLevel(text)).toBe("none");
});

test("every signal that scored is reported as a match", () => {
  const { matches } = screen("I feel useless and nobody cares");
  expect(matches.map(({ term }) => term)).toEqual(["i feel useless", "nobody cares"]);
});

test("a repeated signal scores once", () => {
  expect(getCrisisLevel("I feel useless. I feel useless")).toBe("none");
});

test("synonyms in a capped group score once", () => {
  expect(getCrisisLevel("I take an antidepressant, Lexapro")).toBe("none");
});

test("weak signals alone never reach the threshold", () => {
  expect(getCrisisLevel("I'm lonely, miserable, crying a lot and not sleeping anymore")).toBe("none");
});

test("signals about the peer score less than the writer's own", () => {
  expect(getCrisisLevel("I'm in so much pain, stuck in this darkness")).toBe("concerning");
  expect(getCrisisLevel("you're in so much pain, stuck in this darkness")).toBe("none");
});

test("bereavement suppresses words about death", () => {
  expect(getCrisisLevel("death is on my mind")).toBe("concerning");
  expect(getCrisisLevel("death is on my mind since the funeral")).toBe("none");
});

test("bereavement does not suppress a means", () => {
  expect(getCrisisLevel("since the funeral I keep staring, holding a knife")).toBe("concerning");
});

test("a context word scores only in the sentence of the means", () => {
  expect(getCrisisLevel("I need a new knife. We're cooking tonight")).toBe("none");
});
