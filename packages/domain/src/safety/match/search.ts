import type { Word } from "../text/words";
import type { State } from "./graph";
import type { Cell } from "./readings";

/** A phrase of the group `name`, from the word `first` to the word `last`. */
export type Phrase = { name: string; first: Word; last: Word };

const MOST_FILLERS = 3;
// Chat has little punctuation, so these words end the clause before them too, except in "nothing but".
const runOns = new Set(["and", "but", "because", "bc", "cuz", "though", "tho", "i", "i'm", "im", "pero"]);
const none: readonly never[] = [];

/** For each cell, whether only fillers stand before it in its clause. */
function clauseOpenings(cells: readonly Cell[]): boolean[] {
  let afterFillers = false;
  return cells.map(({ gap, readings }) => {
    const opens = gap !== "space" || afterFillers;
    afterFillers = opens && readings.some(({ kind }) => kind === "filler");
    return opens;
  });
}

/**
 * Finds every phrase of a graph. It works from the last word back, and each phrase found becomes one more
 * reading of its first word, so a group is matched once however many phrases are built on it.
 */
export function search(root: State, cells: readonly Cell[]): Phrase[] {
  const phrases: Phrase[] = [];
  const chart = cells.map(({ readings }) => readings.slice());
  const opensClause = clauseOpenings(cells);
  const endsClause = cells.map(
    ({ gap, word }, at) =>
      gap !== "space" || (runOns.has(word.text) && !cells[at - 1]?.word.text.startsWith("nothin")),
  );
  const clauseRoot = root.next.get("^")?.[0];
  let start = cells.length;

  function record(name: string, end: number): void {
    const found = chart[start];
    const first = cells[start]?.word;
    const last = cells[end - 1]?.word;
    const length = end - start;
    if (!found || !first || !last) return;
    if (found.some((reading) => reading.length === length && reading.symbols[0] === name)) return;
    found.push({ symbols: [name], length, kind: undefined });
    const isWholeWords = cells[start - 1]?.word !== first && cells[end]?.word !== last;
    if (isWholeWords) phrases.push({ name, first, last });
  }

  function follow(state: State, symbols: readonly string[], from: number, end: number): void {
    const targets = state.next.get(symbols[from] ?? "");
    if (!targets) return;
    for (const target of targets) {
      if (from + 1 < symbols.length) follow(target, symbols, from + 1, end);
      else arrive(target, end);
    }
  }

  function arrive(state: State, at: number): void {
    for (const name of state.ends) record(name, at);
    if (state.next.size > 0) goOn(state, at, state.skipsFillers ? MOST_FILLERS : 0);
  }

  function goOn(state: State, at: number, skips: number): void {
    const gap = cells[at]?.gap;
    if (endsClause[at] ?? true) for (const target of state.next.get("<end>") ?? none) arrive(target, at);
    if (!gap || !state.crosses.includes(gap)) return;
    for (const { symbols, length, kind } of chart[at] ?? none) {
      follow(state, symbols, 0, at + length);
      if (kind === "filler" && skips > 0) goOn(state, at + length, skips - 1);
    }
  }

  while (start-- > 0) {
    // The loop also visits the readings that `record` appends while it runs.
    for (const { symbols, length, kind } of chart[start] ?? none) {
      follow(root, symbols, 0, start + length);
      if (kind === "contraction") follow(root, symbols, 1, start + length);
      if (clauseRoot && opensClause[start]) follow(clauseRoot, symbols, 0, start + length);
    }
  }
  return phrases.reverse();
}

export function named(phrases: readonly Phrase[], ...groups: string[]): Phrase[] {
  const names = groups.map((group) => `<${group}>`);
  return phrases.filter(({ name }) => names.includes(name));
}

export function covers(phrases: readonly Phrase[], word: Word): boolean {
  return phrases.some(({ first, last }) => first.start <= word.start && word.start <= last.start);
}
