import { expect, test } from "vitest";
import { breathAt } from "./breath";

test("a minute holds six breaths, each four seconds in and six out", () => {
  const minute = Array.from({ length: 60 }, (_, second) => breathAt(second));
  const oneBreath = "in4 in3 in2 in1 out6 out5 out4 out3 out2 out1".split(" ");
  expect(minute.map(({ step, secondsLeft }) => step + secondsLeft)).toEqual(Array(6).fill(oneBreath).flat());
  expect([minute[9].number, minute[10].number, minute[59].number]).toEqual([1, 2, 6]);
  expect(breathAt(60)).toBeNull();
});

test("a clock that was set back reads as the start", () => {
  expect(breathAt(-1)).toEqual(breathAt(0));
});
