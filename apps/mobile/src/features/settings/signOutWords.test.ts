import { expect, test } from "vitest";
import { signOutWords } from "./signOutWords";

test("offline, it promises nothing that needs the server", () => {
  const busy = { lit: true, waiting: true, chatting: false };
  expect(signOutWords({ ...busy, online: true })).toMatch(/light will go off.*will be canceled/);
  expect(signOutWords({ ...busy, online: false })).not.toMatch(/light will go off|will be canceled/);
});

test("it mentions only what applies", () => {
  expect(signOutWords({ online: true, lit: false, waiting: false, chatting: false })).not.toMatch(
    /light|request|chat/,
  );
});

test("a report that is still queued is the first thing said", () => {
  expect(signOutWords({ online: false, lit: true, unsent: true })).toMatch(/^A report .* would be lost/);
});
