import { abuseHits } from "./abuse";
import { findCrisisHits } from "./crisis";
import { abuseContext } from "./lists/abuseContext";
import { attacks } from "./lists/attacks";
import { concerning } from "./lists/concerning";
import { crisisContext } from "./lists/crisisContext";
import { danger } from "./lists/danger";
import { deathWish } from "./lists/deathWish";
import { emergency } from "./lists/emergency";
import { hate } from "./lists/hate";
import { plans } from "./lists/plans";
import { fillers, ordinaryWords } from "./lists/shorthand";
import { signals } from "./lists/signals";
import { spanishAbuse, spanishCrisis } from "./lists/spanish";
import { warningSigns } from "./lists/warningSigns";
import { compile } from "./match/graph";
import { outermost, type Hit } from "./match/hit";
import { readWords } from "./match/readings";
import { search } from "./match/search";
import { createVocabulary } from "./match/vocabulary";
import type { Word } from "./text/words";

// "I want to... die" is one thought, while "fuck, you must be tired" is two.
const crisis = compile(
  [emergency, plans, danger, deathWish, warningSigns, concerning, signals, crisisContext, spanishCrisis],
  ["space", "pause"],
);
const abuse = compile([attacks, hate, abuseContext, spanishAbuse], ["space"]);
const vocabulary = createVocabulary([...crisis.words, ...abuse.words, ...fillers, ...ordinaryWords], "typos");

export function findBuiltIn(folded: string, words: readonly Word[]): Hit[] {
  const cells = readWords(folded, words, vocabulary);
  return outermost([
    ...findCrisisHits(folded, search(crisis.root, cells)),
    ...abuseHits(folded, words, search(abuse.root, cells)),
  ]);
}
