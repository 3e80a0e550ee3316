import { expect, test } from "vitest";
import { relayFrom } from "./relay";

const relay = { url: "https://push.example", secret: "s3cret", iosBundleId: "edu.example.app" };

test.each(["", "/", "/api/push", "/api/push/ "])(
  "an address that ends in “%s” names the same relay",
  (ending) => {
    expect(relayFrom({ ...relay, url: relay.url + ending, secret: "s3cret\n" })).toEqual(relay);
  },
);

test("no address means no relay", () => {
  expect(relayFrom({ url: " ", secret: "", iosBundleId: "" })).toBeNull();
});

test.each([
  [{ url: "http://push.example" }, "PUSH_RELAY_URL_NOT_HTTPS"],
  [{ secret: "" }, "PUSH_RELAY_SECRET_MISSING"],
  [{ iosBundleId: "" }, "APP_ID_MISSING"],
])("%j is refused as %s", (wrong, cause) => {
  expect(() => relayFrom({ ...relay, ...wrong })).toThrow(cause);
});
