import fc from "fast-check";
import { expect, test } from "vitest";
import { contactOfLink, isOpenableLink, linkOfContact } from "./links";

test.each(["https://a.example", " HTTP://a.example", "tel:988", "SMS:741741", "mailto:a@b.example"])(
  "%j opens",
  (url) => expect(isOpenableLink(url)).toBe(true),
);

test.each([
  "javascript:alert(1)//https://",
  "data:text/html,x",
  "file:///a",
  "intent://a",
  "//a.example",
  "/chat",
  "",
])("%j does not open", (url) => expect(isOpenableLink(url)).toBe(false));

test.each([
  ["116 123", "tel:116123"],
  ["000", "tel:000"],
  ["+1 (800) 555–0100", "tel:+18005550100"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["555.0100 ext. 12", "tel:5550100,12"],
  ["555-0100 X12 ", "tel:5550100,12"],
  ["800-555-HOPE", "tel:8005554673"],
  ["800-555-HOPE (4673)", "tel:8005554673"],
  ["555-0100 (after hours, press 2)", null],
  ["24/7 line: 555-0100", null],
])("%j is dialed as %s", (number, link) => expect(linkOfContact({ kind: "call", number })).toBe(link));

test("a text's word stays in its body", () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (word) => {
      const { searchParams } = new URL(linkOfContact({ kind: "text", number: "741 741", word }));
      expect([...searchParams]).toEqual([["body", word]]);
    }),
    { seed: 1 },
  );
});

test.each([
  ["https://a.example/b?c=d", { kind: "web", url: "https://a.example/b?c=d" }],
  [" www.a.example/help", { kind: "web", url: "https://www.a.example/help" }],
  ["TEL:%2B44%20116%20123", { kind: "call", number: "+44 116 123" }],
  ["sms:741741?&body=HOME", { kind: "text", number: "741741", word: "HOME" }],
  ["mailto:dean@a.example?subject=Hi", { kind: "mail", address: "dean@a.example" }],
  ["dean@a.example", { kind: "mail", address: "dean@a.example" }],
  ["javascript:alert(1)", null],
  ["javascript://a.example/%0aalert(1)", null],
  ["porchlight://chat", null],
  ["/settings", null],
  ["tel:", null],
])("the typed link %j reaches %j", (link, contact) => expect(contactOfLink(link)).toEqual(contact));

test("no typed link leads to a scheme that may not open", () => {
  const scheme = fc.constantFrom("", "tel:", "sms:", "mailto:", "javascript:", "data:", "file://", "//");
  fc.assert(
    fc.property(scheme, fc.oneof(fc.string(), fc.domain(), fc.webUrl()), (start, rest) => {
      const contact = contactOfLink(start + rest);
      const link = contact && linkOfContact(contact);
      expect(link === null || isOpenableLink(link)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
