import { expect, test } from "vitest";
import { createScreen } from "../screen";

const screen = createScreen();

test.each([
  "(415) 555-0134",
  "415.555.0134",
  "4155550134",
  "555-0134",
  "+44 (0)20 7946 0958",
  "06.39.98.12.34",
  "4 1 5 5 5 5 0 1 3 4",
  "４１５-５５５-０１３４",
  "415\u200b555\u200b0134",
  "five five five 013 4567",
  "988 415 555 0134",
])("hides a number: %s", (text) => {
  expect(screen(`try ${text}, ok?`).body).toBe("try [phone hidden], ok?");
});

test.each([
  "https://example.com/a_(b)?c=1",
  "EXAMPLE.COM",
  "discord.gg/abc",
  "t.me/sam",
  "example dot com",
  "203.0.113.9/sam",
  "chat.988lifeline.org.example.com",
  "https://chat.988lifeline.org/@sam",
])("hides a link: %s", (text) => {
  expect(screen(`try ${text}, ok?`).body).toBe("try [link hidden], ok?");
});

test.each(["sam+x@example.edu", "sam at gmail dot com", "sam (at) example (dot) edu", "sam@gmail"])(
  "hides an address: %s",
  (text) => {
    expect(screen(`try ${text}, ok?`).body).toBe("try [email hidden], ok?");
  },
);

test.each(["@sam.lee_", "sam#1234", "u/sam_lee"])("hides a handle: %s", (text) => {
  expect(screen(`try ${text}, ok?`).body).toBe("try [handle hidden], ok?");
});

test.each([
  "CHEM 101 at 10:30 on 12/03/2026",
  "2026-10-14",
  "the 2024-2025 year",
  "9:00-10:15",
  "I got 85 90 78 92",
  "3.5 3.7 3.9 4.0",
  "tuition is $52,000",
  "rent is 1200-1500",
  "I have 1000000 things to do",
  "so tired.So is she",
  "went home.Today was bad",
  "main.py crashed",
  "see you @5pm",
  "my insta is depressing",
  "count 1 2 3 4 5 6 7 8",
  "text HOME to 741741",
  "call 116 123",
  "call 13 11 14",
  "call 1-800-656-4673 24/7",
  "+1 (866) 488-7386",
  "try chat.988lifeline.org.",
])("keeps: %s", (text) => {
  expect(screen(text).body).toBe(text);
});

test.each([
  ["my snap is sam_04", "my snap is [handle hidden]"],
  ["my insta is samlee", "my insta is [handle hidden]"],
  ["ig: samlee", "ig: [handle hidden]"],
  ["text me at 55 01 34", "text me at [phone hidden]"],
  ["見てexample.comです", "見て[link hidden]です"],
])("hides only the secret in %s", (text, body) => {
  expect(screen(text).body).toBe(body);
});

test("a campus's own contacts stay readable in any format, and only there", () => {
  const readable = ["(415) 555-0100 ext. 2", "https://www.Example.edu/counseling/", "020 7946 0000"];
  const text = "call +1 415.555.0100 or +44 20 7946 0000, or see example.edu/counseling";
  expect(screen(text, readable).body).toBe(text);
  expect(screen(text).body).toBe("call [phone hidden] or [phone hidden], or see [link hidden]");
  expect(screen("example.edu/~sam or 415-555-0101", readable).body).toBe("[link hidden] or [phone hidden]");
});

test("a chain of secrets that each uncover the next is hidden whole", () => {
  expect(screen("死.co".repeat(250)).body).toBe("[link hidden]");
});
