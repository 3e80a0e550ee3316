import { find } from "linkifyjs";
import type { Keyword, Level } from "./keyword";

export type Verdict = {
  crisis: "none" | "concerning" | "emergency";
  withheld: boolean;
  /** The text with links, phone numbers, e-mail addresses and handles masked. */
  body: string;
  /** `start` and `end` are offsets in `body`. */
  matches: { term: string; level: Level; start: number; end: number }[];
};

/** `readable` holds a campus's own phone numbers and addresses, which stay unmasked. */
export type Screen = (text: string, readable?: readonly string[]) => Verdict;

const builtIn: Keyword[] = [
  { term: "kill myself", level: "emergency", language: "en" },
  { term: "end my life", level: "emergency", language: "en" },
  { term: "hopeless", level: "concerning", language: "en" },
  { term: "hate myself", level: "concerning", language: "en" },
  { term: "kys", level: "toxic", language: "en" },
  { term: "fuck you", level: "toxic", language: "en" },
];

export function createScreen(keywords: readonly Keyword[] = []): Screen {
  const terms = new Map([...builtIn, ...keywords].map((keyword) => [keyword.term.toLowerCase(), keyword]));
  return (text, readable = []) => {
    const body = find(text)
      .filter((link) => !readable.includes(link.value))
      .reduce((rest, link) => rest.replace(link.value, "[link hidden]"), text)
      .replace(/\+?\(?\d(?:[ ().-]{0,2}\d){6,}/g, (run) => (readable.includes(run) ? run : "[phone hidden]"));
    const words = [...body.matchAll(/[\p{L}\p{N}]+/gu)];
    const matches = words.flatMap((first, at) =>
      words.slice(at, at + 6).flatMap((last) => {
        const end = last.index + last[0].length;
        const found = terms.get(body.slice(first.index, end).toLowerCase());
        return found ? [{ term: found.term, level: found.level, start: first.index, end }] : [];
      }),
    );
    const has = (level: Level): boolean => matches.some((match) => match.level === level);
    const crisis = has("emergency") ? "emergency" : has("concerning") ? "concerning" : "none";
    return { crisis, withheld: has("toxic"), body, matches };
  };
}
