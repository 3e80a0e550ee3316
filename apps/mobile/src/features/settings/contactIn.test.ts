import { expect, test } from "vitest";
import { contactIn } from "./contactIn";

const mail = { kind: "mail", address: "care+peer@lakeview.example" };

test.each([
  ["care+peer@lakeview.example", mail],
  ["Student Wellbeing <care+peer@lakeview.example>", mail],
  ["Write to mailto:care+peer@lakeview.example.", mail],
  ["See https://lakeview.example/help, any time", { kind: "web", url: "https://lakeview.example/help" }],
  ["(202) 555-0142", { kind: "call", number: "(202) 555-0142" }],
  ["Room 214, Old Main", null],
  ["javascript:alert(1)", null],
  ["", null],
])("%j", (line, contact) => {
  expect(contactIn(line)).toEqual(contact);
});
