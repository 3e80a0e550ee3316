import { expect, test } from "vitest";
import { routeOfLink } from "./routeOfLink";

test("a mailed link opens Sign in with its code", () => {
  const action = "https://app.example/__/auth/action?apiKey=k&mode=signIn&oobCode=Ab-c_9&lang=en";
  const path = `https://app.example/__/auth/links?link=${encodeURIComponent(action)}`;
  expect(routeOfLink({ path })).toBe("/sign-in?oobCode=Ab-c_9");
});

test.each(["porchlight://article/sleep", "when-campus-is-not-home-yet", "/"])("%s is left alone", (path) =>
  expect(routeOfLink({ path })).toBe(path),
);
