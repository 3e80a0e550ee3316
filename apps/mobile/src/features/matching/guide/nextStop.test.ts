import fc from "fast-check";
import { expect, test } from "vitest";
import { nextStop } from "./nextStop";

test.each([
  [{ path: "/article/sleep", offerId: "a" }, "navigate /offer"],
  [{ path: "/offer", offerId: "a" }, "stay /offer"],
  [{ path: "/offer", chatId: "a" }, "replace /chat"],
  [{ path: "/waiting", chatId: "a" }, "replace /chat"],
  [{ path: "/content", chatId: "a" }, "navigate /chat"],
  [{ path: "/summary", chatId: "a" }, "replace /chat"],
  [{ path: "/summary", previousPath: "/chat", chatId: "seen" }, "dismissTo /"],
  [{ path: "/chat", summaryId: "a", offerId: "b" }, "replace /summary"],
  [{ path: "/", summaryId: "a", offerId: "b" }, "navigate /summary"],
  [{ path: "/summary", summaryId: "a", offerId: "b" }, "stay /summary"],
  [{ path: "/resources", expiredId: "a" }, "navigate /waiting"],
])("%j leads to %s", (scene, expected) => {
  const { how, href } = nextStop(scene, new Set(["/chat/seen"]));
  expect(`${how ?? "stay"} ${href}`).toBe(expected);
});

const id = fc.constantFrom(undefined, undefined, "a", "b");
const scenes = fc.array(
  fc.record({
    path: fc.constantFrom("/", "/settings", "/summary", "/report"),
    chatId: id,
    summaryId: id,
    offerId: id,
    expiredId: id,
  }),
);

test("nothing displaces a report, no offer displaces a summary, and nobody is led back to what they left", () => {
  const property = fc.property(scenes, (story) => {
    const visited = new Set();
    for (const scene of story) {
      const stop = nextStop(scene, visited);
      if (!stop) continue;
      expect(scene.path).not.toBe("/report");
      if (scene.path === "/summary") expect(["/summary", "/chat"]).toContain(stop.href);
      else expect(visited).not.toContain(stop.key);
      visited.add(stop.key);
    }
  });
  fc.assert(property, { seed: 5 });
});
