import { MarkdownIt } from "react-native-markdown-display";

/** Several screens of text. An article of the usual length is a single section. */
const MIN_SECTION_LENGTH = 4000;

// Skipping the inline rules makes this pass a small part of a full parse.
const blockParser = new MarkdownIt({ html: false });
blockParser.core.ruler.enableOnly(["normalize", "block"]);

/** Splits `markdown` between top-level blocks, into sections that render the same apart as together. */
export function splitMarkdown(markdown: string): string[] {
  if (markdown.length <= MIN_SECTION_LENGTH) return [markdown];
  const environment = {};
  const tokens = blockParser.parse(markdown, environment);
  // A reference link and its definition must be parsed together.
  if ("references" in environment) return [markdown];

  const blockStartLines = new Set(tokens.filter(({ level }) => level === 0).map(({ map }) => map?.[0]));
  const sections: string[] = [];
  let section = "";
  for (const [lineIndex, line] of markdown.split(/\r\n?|\n/).entries()) {
    if (section.length >= MIN_SECTION_LENGTH && blockStartLines.has(lineIndex)) {
      sections.push(section);
      section = "";
    }
    section += `${line}\n`;
  }
  return [...sections, section];
}
