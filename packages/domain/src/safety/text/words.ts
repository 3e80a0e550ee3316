import type { Span } from "./fold";

/** What stands between a word and the one before it: a pause ends a clause, a stop ends a sentence. */
export type Gap = "space" | "pause" | "stop";

export type Word = Span & {
  text: string;
  gap: Gap;
  clause: number;
  sentence: number;
  quoted: boolean;
  /** An emoji or another sign. */
  sign: boolean;
};

// Chinese, Japanese, Thai, Lao, Khmer and Burmese put no spaces between words, so each letter counts as one.
// So does each Korean syllable, because particles are written onto the word.
const unspaced =
  /[\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uff66-\uff9f]/;
const unspacedPieces = /[a-z\d']+|[\u1100-\u115f][\u1160-\u11ff]*|\P{M}\p{M}*/gu;
const wordOrSign = /[\p{L}\p{N}@$][\p{L}\p{N}\p{M}@$]*(?:'[a-z]{1,3}(?![a-z]))*|([\p{S}#%&])/gu;

function gapOf(between: string): Gap {
  if (between === " " || between === "") return "space";
  if (/\.\.|…/.test(between)) return "pause";
  if (/[.!?。؟।]/.test(between)) return "stop";
  return /[,;:()[\]"—、،]| -|- |--/.test(between) ? "pause" : "space";
}

function quotedAfter(between: string, quoted: boolean): boolean {
  if (between === " ") return quoted;
  // A mark that touches the next word opens a quotation; any other closes one.
  return /["'][¿¡*.]*$/.test(between) || (quoted && !/["']/.test(between));
}

/** The words of folded text, in order. */
export function splitWords(folded: string): Word[] {
  const words: Word[] = [];
  let last = { end: 0, clause: 0, sentence: 0, quoted: false };

  function add(text: string, start: number, sign: boolean): void {
    const between = folded.slice(last.end, start);
    const gap = words.length === 0 ? "stop" : gapOf(between);
    const word: Word = {
      text,
      start,
      end: start + text.length,
      gap,
      clause: last.clause + (gap === "space" ? 0 : 1),
      sentence: last.sentence + (gap === "stop" ? 1 : 0),
      quoted: quotedAfter(between, last.quoted),
      sign,
    };
    words.push(word);
    last = word;
  }

  for (const run of folded.matchAll(wordOrSign)) {
    if (!unspaced.test(run[0])) add(run[0], run.index, run[1] !== undefined);
    else for (const piece of run[0].matchAll(unspacedPieces)) add(piece[0], run.index + piece.index, false);
  }
  return words;
}
