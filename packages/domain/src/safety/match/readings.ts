import { fillers, shorthand } from "../lists/shorthand";
import type { Word } from "../text/words";
import { LONGEST_WORD, respell, unjoin } from "./spelling";
import type { Vocabulary } from "./vocabulary";

/** One way to read the text from a given word on. */
export type Reading = {
  symbols: readonly string[];
  /** How many typed words it takes up. */
  length: number;
  /** A phrase may pass over a filler, and may begin inside a contraction: at the "not" of "don't". */
  kind?: "filler" | "contraction";
};

const MOST_PIECES = 4;

function readingsOfSpelling(spelling: string, length: number): Reading[] {
  const readings: Reading[] = [
    { symbols: [spelling], length, kind: fillers.has(spelling) ? "filler" : undefined },
  ];
  for (const symbols of shorthand.get(spelling) ?? [])
    readings.push({ symbols, length, kind: "contraction" });
  return readings;
}

function readWord({ text, sign }: Word, vocabulary: Vocabulary): Reading[] {
  if (sign) return [{ symbols: [text], length: 1, kind: "filler" }, ...readingsOfSpelling(text, 1).slice(1)];
  const bare = text.replace(/'/g, "");
  const spellings = new Set(respell(bare, vocabulary));
  // A listed word can be a form of another, but is never taken for a slip: "tried" is not "tired".
  if (spellings.size === 0 || vocabulary.forgives === "inflections") {
    for (const word of vocabulary.variants.get(bare) ?? []) spellings.add(word);
  }
  const pieces = spellings.size === 0 ? unjoin(bare, vocabulary) : undefined;
  if (bare !== text) spellings.add(shorthand.has(bare) ? bare : text.replace(/'s$/, ""));
  if (/^\d+$/.test(bare)) spellings.add("<number>");

  const readings = [...spellings].flatMap((spelling) => readingsOfSpelling(spelling, 1));
  if (pieces)
    readings.push({ symbols: pieces.flatMap((piece) => shorthand.get(piece)?.[0] ?? piece), length: 1 });
  return readings;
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
    if (!/^(?:[-._]|[!*]+)$/.test(glue)) break;
    joined += glue.replace(/[-._]/, "");
  }
  return glued;
}

/** For each word, every reading in a vocabulary that starts there. */
export function readWords(folded: string, words: readonly Word[], vocabulary: Vocabulary): Reading[][] {
  const seen = new Map<string, Reading[]>();
  function once(key: string, read: () => Reading[]): Reading[] {
    const readings = seen.get(key) ?? read();
    seen.set(key, readings);
    return readings;
  }

  return words.map((word, at) => {
    const readings = once(word.text, () => readWord(word, vocabulary)).concat(
      readLetters(words, at, vocabulary),
    );
    for (const [typed, length] of gluedSpellings(folded, words, at)) {
      const read = (): Reading[] =>
        respell(typed, vocabulary).flatMap((found) => readingsOfSpelling(found, length));
      readings.push(...once(`${typed} ${length}`, read));
    }
    return readings;
  });
}
