import { fillers, shorthand } from "../lists/shorthand";
import type { Gap, Word } from "../text/words";
import { LONGEST_WORD, respell, unjoin } from "./spelling";
import type { Vocabulary } from "./vocabulary";

/** One way to read the text from a given word on. */
type Reading = {
  symbols: readonly string[];
  length: number;
  /** A phrase may pass over a filler, and may begin inside a contraction: at the "not" of "don't". */
  kind?: "filler" | "contraction";
};

/** A typed word, or one piece of words typed without their spaces, with the readings that start there. */
export type Cell = { word: Word; gap: Gap; readings: Reading[] };

const MOST_PIECES = 4;

function readingsOfSpelling(spelling: string, length: number): Reading[] {
  const readings: Reading[] = [
    { symbols: [spelling], length, kind: fillers.has(spelling) ? "filler" : undefined },
  ];
  for (const symbols of shorthand.get(spelling) ?? [])
    readings.push({ symbols, length, kind: "contraction" });
  return readings;
}

type OwnReadings = { whole: Reading[]; pieces?: string[] };

function readWord({ text, sign }: Word, vocabulary: Vocabulary): OwnReadings {
  if (sign)
    return {
      whole: [{ symbols: [text], length: 1, kind: "filler" }, ...readingsOfSpelling(text, 1).slice(1)],
    };
  const bare = text.replace(/'/g, "");
  const spellings = new Set(respell(bare, vocabulary));
  // A listed word can be a form of another, but is never taken for a slip: "tried" is not "tired".
  if (spellings.size === 0 || vocabulary.forgives === "inflections") {
    for (const word of vocabulary.variants.get(bare) ?? []) spellings.add(word);
  }
  const pieces = spellings.size === 0 ? unjoin(bare, vocabulary) : undefined;
  if (bare !== text) spellings.add(shorthand.has(bare) ? bare : text.replace(/'s$/, ""));
  if (/^(?:[3-9]|\d{2,3})\d{3}(?:mg)?$/.test(bare)) spellings.add("<largeDose>");
  else if (/^\d+$/.test(bare)) spellings.add("<number>");
  return { whole: ["<any>", ...spellings].flatMap((spelling) => readingsOfSpelling(spelling, 1)), pieces };
}

/** Words spelled a letter at a time: "d i e", "k.y.s". */
function readLetters(words: readonly Word[], from: number, vocabulary: Vocabulary): Reading[] {
  const readings: Reading[] = [];
  let joined = "";
  for (let at = from; words[at]?.text.length === 1; at++) {
    joined += words[at]?.text;
    if (!vocabulary.prefixes.has(joined)) break;
    if (at > from && vocabulary.words.has(joined))
      readings.push(...readingsOfSpelling(joined, joined.length));
  }
  return readings;
}

/** The longer words that a word may begin when only signs part it from the next: "k!ll", "f**k", "over-dose". */
function gluedSpellings(folded: string, words: readonly Word[], from: number): [string, number][] {
  const glued: [string, number][] = [];
  let joined = "";
  for (let length = 1; length <= MOST_PIECES && joined.length < LONGEST_WORD; length++) {
    const word = words[from + length - 1];
    if (!word) break;
    joined += word.text;
    if (length > 1) glued.push([joined, length]);
    if (folded[word.end] === " ") break;
    const glue = folded.slice(word.end, words[from + length]?.start);
    if (length === 1 && glue.startsWith("**")) glued.push([joined + glue.replace(/[^*].*/, ""), length]);
    if (glue === "-" || glue === "." || glue === "_") continue;
    if (!/^[!*]+$/.test(glue)) break;
    joined += glue;
  }
  return glued;
}

function once<Value>(seen: Map<string, Value>, key: string, read: () => Value): Value {
  const value = seen.get(key) ?? read();
  seen.set(key, value);
  return value;
}

/** Every way to read the words in a vocabulary. */
export function readWords(folded: string, words: readonly Word[], vocabulary: Vocabulary): Cell[] {
  const seenWords = new Map<string, OwnReadings>();
  const seenGlued = new Map<string, string[]>();
  const cells: Cell[] = [];
  const firstCells = words.map((word, at) => {
    const { whole, pieces = [] } = once(seenWords, word.text, () => readWord(word, vocabulary));
    const readings = whole.concat(readLetters(words, at, vocabulary));
    for (const [typed, length] of gluedSpellings(folded, words, at)) {
      const spellings = once(seenGlued, typed, () =>
        respell(typed, vocabulary).filter((found) => found.length === typed.length),
      );
      for (const spelling of spellings) readings.push(...readingsOfSpelling(spelling, length));
    }
    const index = cells.length;
    const [firstPiece = [], ...otherPieces] = pieces.map((piece) => readingsOfSpelling(piece, 1));
    cells.push({ word, gap: word.gap, readings: firstPiece });
    for (const piece of otherPieces) cells.push({ word, gap: "space", readings: piece });
    return { index, readings };
  });

  // The lengths so far count typed words, and the search counts cells.
  firstCells.forEach(({ index, readings }, at) => {
    for (const { symbols, length, kind } of readings) {
      const end = firstCells[at + length]?.index ?? cells.length;
      cells[index]?.readings.push({ symbols, length: end - index, kind });
    }
  });
  return cells;
}
