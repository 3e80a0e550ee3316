import { hitOf, type Hit } from "./match/hit";
import { covers, named, type Phrase } from "./match/search";

/** "I feel hopeless" and "so hopeless" are the writer's own; "it sounds like you feel hopeless" is not. */
function ownDistress(phrases: readonly Phrase[]): Phrase[] {
  const people = named(phrases, "writer", "other").reverse();
  return named(phrases, "distress").filter(({ first }) => {
    const nearest = people.find((person) => person.first.start <= first.start);
    return nearest?.name !== "<other>" || nearest.first.sentence !== first.sentence;
  });
}

/** One dark word means little. In company it counts, unless the writer is telling of someone's death or illness. */
function tellingHints(phrases: readonly Phrase[]): Phrase[] {
  const different = new Set(named(phrases, "hint", "lowMood").map(({ last }) => last.text));
  return different.size > 1 && named(phrases, "grief").length === 0 ? named(phrases, "hint") : [];
}

/**
 * Weighs the phrases of the crisis lists. A figure of speech counts for nothing. An emergency that is denied
 * or long past is still worth a private card.
 */
export function crisisHits(folded: string, phrases: readonly Phrase[]): Hit[] {
  const figures = named(phrases, "figurative");
  const distant = named(phrases, "distant");
  const meant = phrases.filter(({ last }) => !covers(figures, last));
  const urgent = named(meant, "emergency").filter(({ last }) => !covers(distant, last));
  const stated = [...named(meant, "emergency", "concerning"), ...ownDistress(meant)];
  const concerning =
    stated.length > 0 ? stated.filter(({ last }) => !covers(urgent, last)) : tellingHints(meant);
  return [
    ...urgent.map((phrase) => hitOf(folded, phrase, "emergency")),
    ...concerning.map((phrase) => hitOf(folded, phrase, "concerning")),
  ];
}
