import fc from "fast-check";
import { expect, test } from "vitest";
import { findSignInCode } from "./signInCode";

const code = fc.stringMatching(/^[A-Za-z0-9_-]{54}$/);

const action = (oobCode) =>
  `https://campus.firebaseapp.com/__/auth/action?apiKey=key&mode=signIn&oobCode=${oobCode}&continueUrl=https%3A%2F%2Fapp.example%2Fsign-in&lang=en`;
const nested = (link) => `https://campus.firebaseapp.com/__/auth/links?link=${encodeURIComponent(link)}`;
const safeLinks = (link) =>
  `https://nam12.safelinks.protection.outlook.com/?url=${encodeURIComponent(link)}&data=05%7C02&reserved=0`;
const proofpoint2 = (link) => {
  const escaped = link.replace(
    /[^A-Za-z0-9./]/g,
    (sign) => `-${sign.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return `https://urldefense.proofpoint.com/v2/url?u=${escaped.replaceAll("/", "_")}&d=DwMFaQ&e=`;
};
const proofpoint3 = (link) => `https://urldefense.com/v3/__${link.replaceAll("%", "*")}__;JSUl!!Ab!cd$`;
const same = (link) => link;

test("finds the code however the link was nested and wrapped", () => {
  const wrappers = fc.tuple(
    fc.constantFrom(same, nested),
    fc.constantFrom(same, proofpoint2, proofpoint3),
    fc.constantFrom(same, safeLinks),
  );
  fc.assert(
    fc.property(code, wrappers, (oobCode, layers) => {
      expect(findSignInCode(layers.reduce((link, wrap) => wrap(link), action(oobCode)))).toBe(oobCode);
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test("a line break anywhere in a link or a code changes nothing", () => {
  fc.assert(
    fc.property(code, fc.constantFrom(same, action), fc.nat(), (oobCode, form, at) => {
      const text = form(oobCode);
      const cut = at % text.length;
      expect(findSignInCode(` ${text.slice(0, cut)}\r\n${text.slice(cut)}\n`)).toBe(oobCode);
    }),
    { seed: 7 },
  );
});

const sample = "Ab3_x-9QzAb3_x-9QzAb3_x-9Qz";

test.each([
  [`“${sample}”`, sample],
  [
    `Sign in: https://app.example/sign-in?mode=signIn&oobCode=${sample}\nIf this was not you, ignore it.`,
    sample,
  ],
  [action(sample).replaceAll("&", "&amp;"), sample],
  ["123456", null],
  ["https://app.example/sign-in", null],
  ["%E0%A4%A", null],
  ["", null],
])("%j gives %j", (pasted, expected) => {
  expect(findSignInCode(pasted)).toBe(expected);
});
