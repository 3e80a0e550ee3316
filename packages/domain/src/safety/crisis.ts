import { hitOf, type Hit } from "./match/hit";
import { covers, named, type Phrase } from "./match/search";

/**
 * Weighs the phrases of the crisis lists. A figure of speech counts for nothing. An emergency that is denied
 * or long past is still worth a private card.
 */
export function crisisHits(folded: string, phrases: readonly Phrase[]): Hit[] {
  const figures = named(phrases, "figurative");
  const distant = named(phrases, "distant");
  const meant = named(phrases, "emergency", "concerning").filter(({ last }) => !covers(figures, last));
  const urgent = named(meant, "emergency").filter(({ last }) => !covers(distant, last));
  const others = meant.filter(({ last }) => !covers(urgent, last));
  return [
    ...urgent.map((phrase) => hitOf(folded, phrase, "emergency")),
    ...others.map((phrase) => hitOf(folded, phrase, "concerning")),
  ];
}
