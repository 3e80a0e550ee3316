import { crisisContacts } from "@porchlight/domain/crisisContacts";
import { expect, test } from "vitest";
import { contactLabel, contactsOfLine, crisisSummary } from "./crisisWords";

test("each country's strip names its own numbers", () => {
  expect(Object.values(crisisContacts).map(crisisSummary)).toEqual([
    "Call 911, or call or text 988",
    "Call 911, or call or text 988",
    "Call 999, or Samaritans at 116 123",
    "Call 112, or Samaritans at 116 123",
    "Call 000, or Lifeline at 13 11 14",
  ]);
});

test("every way to reach a line gets a label, with the word to text", () => {
  expect(crisisContacts.US.lines.flatMap(contactsOfLine).map(contactLabel)).toEqual([
    "Call 988",
    "Text 988",
    "Open website",
    "Text HOME to 741741",
  ]);
});
