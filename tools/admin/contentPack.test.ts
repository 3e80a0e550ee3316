import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import fc from "fast-check";
import { describe, expect, it, onTestFinished } from "vitest";
import { stringify } from "yaml";
import { readContentPack } from "./contentPack";

const article = `---
title: 1984
category: Sleep
topics: [sleep]
publishedAt: 2026-10-05
---

Before the rule.

---

After it.
`;

function read(files) {
  const folder = mkdtempSync(path.join(tmpdir(), "pack-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), text);
  }
  return readContentPack(folder);
}

const readArticle = (text) => read({ "articles/rest.md": text }).articles[0];

describe("an article", () => {
  it.each([
    ["as written", article],
    ["with a byte order mark", `\uFEFF${article}`],
    ["with Windows line ends", article.replaceAll("\n", "\r\n")],
    ["with blank lines above", `\n\n${article}`],
    ["with spaces after the fences", article.replace("---\nt", "--- \nt").replace("05\n---", "05\n---  ")],
    ["with a quoted date", article.replace("2026-10-05", '"2026-10-05"')],
  ])("reads the same %s", (_, text) => {
    expect(readArticle(text)).toEqual({
      id: "rest",
      title: "1984",
      category: "Sleep",
      summary: null,
      topics: ["sleep"],
      publishedAt: Date.UTC(2026, 9, 5, 12),
      bodyMarkdown: "Before the rule.\n\n---\n\nAfter it.",
    });
  });

  it("can be published at a moment", () => {
    const text = article.replace("2026-10-05", "2026-10-05T09:00:00-05:00");
    expect(readArticle(text).publishedAt).toBe(Date.UTC(2026, 9, 5, 14));
  });

  it.each(["05/10/2026", "2026-02-30", "2026-10-05T09:00:00"])("is refused with the date %s", (date) => {
    expect(() => readArticle(article.replace("2026-10-05", date))).toThrow(
      "articles/rest.md: publishedAt: Write a day as",
    );
  });

  it.each([
    ["no front matter", "# Rest", "between two lines of ---"],
    ["a body over the limit", article + "z".repeat(100_000), "up to 100 kB"],
    ["another encoding", Buffer.from(`${article}café`, "latin1"), "utf-8"],
  ])("is refused with %s", (_, text, message) => {
    expect(() => readArticle(text)).toThrow(message);
  });
});

describe("a list", () => {
  it("keeps the digits of any unquoted phone number", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\+?[0-9]{3,11}$/), (phone) => {
        const text = `- id: line\n  name: Line\n  kind: Emergency\n  pinned: yes\n  phone: ${phone}`;
        expect(read({ "resources.yaml": text }).resources).toMatchObject([
          { phone, kind: "emergency", pinned: true, campusId: null },
        ]);
      }),
      { seed: 1, numRuns: 30, examples: [["000"]] },
    );
  });

  it("stores only numbers and addresses that the app can open", () => {
    const resource = (fields) =>
      read({ "resources.yaml": stringify([{ id: "desk", name: "Desk", kind: "other", ...fields }]) })
        .resources[0];
    expect(resource({ url: "help.north.example" })).toMatchObject({
      url: "https://help.north.example/",
      phone: null,
    });
    expect(() => resource({ url: "javascript:alert(1)" })).toThrow("entry 1: url: Enter a web address");
    expect(() => resource({ phone: "555-0100 or 555-0101" })).toThrow("entry 1: phone: Enter one number");
  });

  it("reads no-break spaces, as copied from a web page", () => {
    const { topics } = read({ "topics.yaml": "- id:\u00a0a\n\u00a0\u00a0label: A # a comment" });
    expect(topics).toEqual([{ id: "a", label: "A", order: 0 }]);
  });

  it.each([
    ["- id: a\n  label: Room #4", 'Put "Room #4" in quotes'],
    ["- id: a\n\tlabel: A", "Indent with spaces"],
    ["", "topics.yaml: Expected a list"],
  ])("refuses %j rather than lose text", (text, message) => {
    expect(() => read({ "topics.yaml": text })).toThrow(message);
  });

  it("orders topics as the file does", () => {
    const { topics } = read({ "Topics.yml": "- { id: z, label: Z }\n- { id: a, label: A }" });
    expect(topics.map(({ id, order }) => `${order}${id}`)).toEqual(["0z", "1a"]);
  });
});

describe("a folder", () => {
  it("has all of its problems listed at once", () => {
    const attempt = () =>
      read({
        "topics.yaml": "- { id: a, label: A }\n- { id: a, label: B }\n- { id: b }",
        "prompts.yaml": stringify([{ id: "p", topic: "a", kind: "facilitator", text: "Well?" }]),
        "resources.yaml": "- id: r\n  name: one: two",
        "articles/draft.docx": "",
      });
    expect(attempt).toThrow('topics.yaml, entry 2: The id "a" is used twice.');
    expect(attempt).toThrow("topics.yaml, entry 3: label: Missing.");
    expect(attempt).toThrow('prompts.yaml, entry 1: Unrecognized key: "topic"');
    expect(attempt).toThrow(/resources.yaml: .* at line 2/);
    expect(attempt).toThrow("articles/draft.docx: Expected only");
  });

  it("is refused when it holds only notes and hidden files", () => {
    expect(() => read({ "README.md": "Notes", "articles/.DS_Store": "" })).toThrow("holds no content");
  });
});
