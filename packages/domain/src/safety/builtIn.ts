import { abuseHits } from "./abuse";
import { crisisHits } from "./crisis";
import { abuseContext } from "./lists/abuseContext";
import { attacks } from "./lists/attacks";
import { concerning } from "./lists/concerning";
import { crisisContext } from "./lists/crisisContext";
import { deathWish } from "./lists/deathWish";
import { emergency } from "./lists/emergency";
import { hate } from "./lists/hate";
import { hints } from "./lists/hints";
import { fillers, ordinaryWords } from "./lists/shorthand";
import { spanishAbuse, spanishCrisis } from "./lists/spanish";
import { compile } from "./match/graph";
import { outermost, type Hit } from "./match/hit";
import { readWords } from "./match/readings";
import { search } from "./match/search";
import { createVocabulary } from "./match/vocabulary";
import type { Word } from "./text/words";

// "I want to... die" is one thought, while "fuck, you must be tired" is two.
const crisis = compile(
  [emergency, deathWish, concerning, hints, crisisContext, spanishCrisis],
  ["space", "pause"],
);
const abuse = compile([attacks, hate, abuseContext, spanishAbuse], ["space"]);
const vocabulary = createVocabulary([...crisis.words, ...abuse.words, ...fillers, ...ordinaryWords], "typos");

export function findBuiltIn(folded: string, words: readonly Word[]): Hit[] {
  const cells = readWords(folded, words, vocabulary);
  return outermost([
    ...crisisHits(folded, search(crisis.root, cells)),
    ...abuseHits(folded, words, search(abuse.root, cells)),
  ]);
}
