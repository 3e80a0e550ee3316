import type { ASTNode } from "react-native-markdown-display";

// In points, for body text at its normal size.
const LETTER = 8;
const PADDING = 28;
const WIDEST = 240;

type ColumnWidth = { least: number; share: number };

const measured = new WeakMap<ASTNode, ColumnWidth[]>();

function textOf({ content, children }: ASTNode): string {
  return children.length > 0 ? children.map(textOf).join("") : content;
}

/** Each column keeps room for its longest word, and the spare room goes to those with the most text. */
export function columnWidths(table: ASTNode): ColumnWidth[] {
  const known = measured.get(table);
  if (known) return known;
  const columns: ColumnWidth[] = [];
  for (const row of table.children.flatMap((section) => section.children)) {
    row.children.map(textOf).forEach((text, index) => {
      const longestWord = text.split(" ").reduce((most, word) => Math.max(most, word.length), 1);
      const { least = 0, share = 1 } = columns[index] ?? {};
      columns[index] = {
        least: Math.max(least, Math.min(WIDEST, longestWord * LETTER + PADDING)),
        share: Math.max(share, text.length),
      };
    });
  }
  measured.set(table, columns);
  return columns;
}
