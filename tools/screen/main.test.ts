import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execa } from "execa";
import { expect, onTestFinished, test } from "vitest";
import { parseKeywords } from "./input";

const keyword = { term: "purple exit", level: "emergency", language: "en" };

test(
  "the command answers each line, with added terms, and names what it cannot read",
  { timeout: 60_000 },
  async () => {
    const folder = mkdtempSync(join(tmpdir(), "screen-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const file = join(folder, "keywords.json");
    writeFileSync(file, `\ufeff${JSON.stringify([keyword, { term: "x", level: "loud" }])}`);

    const { stdout, stderr, exitCode } = await execa(
      "npm",
      ["run", "--silent", "screen", "--", "--keywords", file],
      {
        input: '\ufeff{"text":"the purple exit, 415-555-0134"}\r\n\r\noops\r\n{"text":"kys"}',
        reject: false,
      },
    );

    expect(stdout.split("\n").map((line) => JSON.parse(line))).toEqual([
      {
        crisis: "emergency",
        withheld: false,
        body: "the purple exit, [phone hidden]",
        terms: ["purple exit"],
      },
      { error: expect.stringContaining("line 3") },
      { crisis: "none", withheld: true, body: "kys", terms: ["kys"] },
    ]);
    expect(stderr).toContain("skipped entry 2: level");
    expect(exitCode).toBe(1);
  },
);

test.each([
  ["an indented array", JSON.stringify([keyword, keyword], null, 2)],
  ["JSON Lines", `${JSON.stringify(keyword)}\r\n\r\n${JSON.stringify(keyword)}\r\n`],
])("keywords are read from %s", (_, source) => {
  expect(parseKeywords(source)).toEqual({ keywords: [keyword, keyword], skipped: [] });
});
