import type { Level } from "../keyword";
import type { Span } from "../text/fold";
import type { Phrase } from "./search";

export type Hit = Span & { term: string; level: Level };

/** A built-in phrase has many wordings, so its term is the wording that was used. */
export function hitOf(folded: string, { first, last }: Phrase, level: Level): Hit {
  return { term: folded.slice(first.start, last.end), level, start: first.start, end: last.end };
}

/** In reading order, without the hits that lie inside another of their level. */
export function outermost(hits: readonly Hit[]): Hit[] {
  const reached = { concerning: 0, emergency: 0, toxic: 0 };
  return [...hits]
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter(({ level, end }) => {
      if (end <= reached[level]) return false;
      reached[level] = end;
      return true;
    });
}
