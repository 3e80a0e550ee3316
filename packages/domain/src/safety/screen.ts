import { findBuiltIn } from "./builtIn";
import { createTermFinder } from "./editorTerms";
import type { Keyword, Level } from "./keyword";
import { mask } from "./mask/mask";
import { fold, originalSpan } from "./text/fold";
import { splitWords } from "./text/words";

export type Verdict = {
  crisis: "none" | "concerning" | "emergency";
  withheld: boolean;
  /** The text with links, phone numbers, e-mail addresses and handles masked. */
  body: string;
  /** In reading order. `start` and `end` are offsets in `body`, and matches may overlap. */
  matches: { term: string; level: Level; start: number; end: number }[];
};

/** `readable` holds a campus's own phone numbers and addresses, which stay unmasked. */
export type Screen = (text: string, readable?: readonly string[]) => Verdict;

/** A screen of the built-in lists and the editors' terms. Build it once for each list, not for each message. */
export function createScreen(keywords: readonly Keyword[] = []): Screen {
  const findTerms = createTermFinder(keywords);

  return (text, readable = []) => {
    // Words are read before masking, so that a cry for help that looks like a link still counts.
    const folded = fold(text);
    const words = splitWords(folded.text);
    const listed = findTerms(folded.text, words);
    const builtIn = findBuiltIn(folded.text, words).filter(
      (hit) =>
        !listed.some(
          ({ level, start, end }) => level === hit.level && start === hit.start && end === hit.end,
        ),
    );

    const { body, locate } = mask(text, folded, readable);
    const matches = [...listed, ...builtIn]
      .sort((a, b) => a.start - b.start)
      .map((hit) => ({ term: hit.term, level: hit.level, ...locate(originalSpan(folded, hit)) }));
    const has = (level: Level): boolean => matches.some((match) => match.level === level);
    const crisis = (["emergency", "concerning"] as const).find(has) ?? "none";
    return { crisis, withheld: has("toxic"), body, matches };
  };
}
