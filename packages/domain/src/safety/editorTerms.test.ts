import { describe, expect, test } from "vitest";
import { keywordSchema } from "./keyword";
import { createScreen } from "./screen";

const finds = (term, text) => createScreen([{ term, level: "toxic", language: "" }])(text).withheld;

test.each([
  ["purple exit", "the PURPLE   Exit."],
  ["purple exit", "purple-exit"],
  ["purple exit", "purpleexit"],
  ["purple exit", "purp1e exiiiit"],
  ["fade out", "I keep fading out"],
  ["can’t surface", "i cant surface"],
  ["can't surface", "I cannot surface"],
  ["zonk", "he called me a zonk"],
  ["zonk42", "ZONK42!"],
  ["überdosis", "UBERDOSIS"],
  ["умереть", "хочу УМЕРЕТЬ"],
  ["θάνατος", "ΘΑΝΑΤΟΣ"],
  ["انتحار", "أفكر في اِنتِحار"],
  ["आत्महत्या", "मैं आत्महत्या सोचता"],
  ["想死", "我真的想死了"],
  ["死にたい", "もう死にたいです"],
  ["อยากตาย", "ฉันอยากตายแล้ว"],
  ["자살", "자살을 생각해"],
  ["🪦", "me tomorrow🪦"],
  ["c++", "I love C++"],
  ["a.*b", "a.*b"],
  ["(unclosed", "an (unclosed one"],
  ["st. elmo", "at St. Elmo"],
])("the term %s finds %s", (term, text) => {
  expect(finds(term, text)).toBe(true);
});

test.each([
  ["ass", "my assignment, as usual"],
  ["rapist", "my therapist"],
  ["rat", "I rated it"],
  ["purple exit", "It was purple. Exit left"],
  ["자사", "자살"],
  ["c++", "I got a C"],
  ["a.*b", "a long climb"],
  ["cat|dog", "my cat"],
  ["<any>", "hello"],
])("the term %s leaves %s alone", (term, text) => {
  expect(finds(term, text)).toBe(false);
});

test("a match names the term as the editor wrote it", () => {
  const screen = createScreen([{ term: "Purple Exit", level: "emergency", language: "en" }]);
  expect(screen("a purple exit")).toMatchObject({
    crisis: "emergency",
    matches: [{ term: "Purple Exit", level: "emergency", start: 2, end: 13 }],
  });
});

describe("a keyword document", () => {
  test("may have stray case and spaces, and no language", () => {
    expect(keywordSchema.parse({ term: " Zonk ", level: " Toxic" })).toEqual({
      term: "Zonk",
      level: "toxic",
      language: "",
    });
  });

  test.each([
    { term: "zonk", level: "bad" },
    { term: " ", level: "toxic" },
    { term: ".*", level: "toxic" },
    { level: "toxic" },
  ])("is refused as %j", (document) => {
    expect(keywordSchema.safeParse(document).success).toBe(false);
  });
});
