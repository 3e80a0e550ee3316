import { blankActivity } from "@porchlight/domain/activity";
import { expect, test } from "vitest";
import { isQuietMoment } from "./quietMoment";

test.each([
  ["/", {}, true],
  ["/profile", { request: { state: "expired" } }, true],
  ["/", { request: { state: "waiting" } }, false],
  ["/", { offer: {} }, false],
  ["/", { chat: {} }, false],
  ["/resources", {}, false],
  ["/summary", {}, false],
])("on %s with %j a warning may show: %s", (path, doing, quiet) => {
  expect(isQuietMoment({ ...blankActivity(), ...doing }, path)).toBe(quiet);
});
