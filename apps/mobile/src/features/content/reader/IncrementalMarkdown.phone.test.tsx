import { expect, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { IncrementalMarkdown } from "./IncrementalMarkdown";
import { splitMarkdown } from "./splitMarkdown";

const longParagraph = "word ".repeat(1000).trim();

test("a long body mounts its first section before its last", async () => {
  render(<IncrementalMarkdown markdown={`First\n\n${longParagraph}\n\nLast`} />);

  expect(screen.getByText("First")).toBeOnTheScreen();
  expect(screen.queryByText("Last")).toBeNull();
  expect(await screen.findByText("Last", {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test.each([
  ["list", `1. ${longParagraph}\n\n2. Second`],
  ["code block", `~~~\n${longParagraph}\n\n# Comment\n~~~`],
  ["quote", `> ${longParagraph}\n>\n> Second`],
  ["table", `| ${longParagraph} |\n| - |\n| Cell |`],
])("a long %s stays in one section", (_blockType, block) => {
  expect(splitMarkdown(`${block}\n\nLast`)).toEqual([`${block}\n\n`, "Last\n"]);
});

test("a body with reference links is not split", () => {
  const markdown = `[Help][line]\n\n${longParagraph}\n\nLast\n\n[line]: tel:988`;

  expect(splitMarkdown(markdown)).toEqual([markdown]);
});
