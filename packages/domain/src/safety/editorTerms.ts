import type { Keyword } from "./keyword";
import { ordinaryWords, shorthand } from "./lists/shorthand";
import { createState, type State } from "./match/graph";
import type { Hit } from "./match/hit";
import { readWords } from "./match/readings";
import { search } from "./match/search";
import { createVocabulary } from "./match/vocabulary";
import { fold } from "./text/fold";
import { splitWords, type Gap, type Word } from "./text/words";

type Step = Pick<Word, "text" | "gap">;

const withinSentence: Gap[] = ["space", "pause"];

/** A term as written and, where it holds a contraction, written out: "can't" also finds "cannot". */
function wordings(term: string): Step[][] {
  const written = splitWords(fold(term).text).map(({ text, gap }) => ({ text: text.replace(/'/g, ""), gap }));
  const writtenOut = written.flatMap((step) => {
    const long = shorthand.get(step.text)?.[0] ?? [];
    return long.length > 1 ? long.map((text) => ({ text, gap: step.gap })) : step;
  });
  // Alone, "ill" or "id" is more likely meant as the plain word.
  return written.length > 1 && writtenOut.length > written.length ? [written, writtenOut] : [written];
}

function extend(state: State, { text, gap }: Step): State {
  // A term runs past a full stop only where it has one itself, as in "st. john".
  if (gap === "stop") state.crosses = [...withinSentence, "stop"];
  const target = state.next.get(text)?.[0] ?? createState(withinSentence);
  state.next.set(text, [target]);
  return target;
}

/** Editors' terms are plain words in a trie. They count wherever they stand, whatever the context. */
export function createTermFinder(keywords: readonly Keyword[]): (folded: string, words: Word[]) => Hit[] {
  if (keywords.length === 0) return () => [];
  const root = createState(withinSentence);
  const byName = new Map(keywords.map((keyword) => [`${keyword.level} ${keyword.term}`, keyword]));
  const listed = [...ordinaryWords];
  for (const [name, { term }] of byName) {
    for (const steps of wordings(term)) {
      steps.reduce(extend, root).ends.push(name);
      listed.push(...steps.map(({ text }) => text));
    }
  }
  const vocabulary = createVocabulary(listed, "inflections");

  return (folded, words) =>
    search(root, readWords(folded, words, vocabulary)).flatMap(({ name, first, last }) => {
      const keyword = byName.get(name);
      return keyword ? { term: keyword.term, level: keyword.level, start: first.start, end: last.end } : [];
    });
}
