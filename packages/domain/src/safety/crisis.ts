import { hitOf, type Hit } from "./match/hit";
import { covers, named, type Phrase } from "./match/search";

function outsideSentencesOf(cues: readonly Phrase[], phrases: readonly Phrase[]): Phrase[] {
  const sentences = new Set(cues.map(({ first }) => first.sentence));
  return phrases.filter(({ first }) => !sentences.has(first.sentence));
}

/** "I feel hopeless" and "so hopeless" are the writer's own; "it sounds like you feel hopeless" is not. */
function ownDistress(phrases: readonly Phrase[]): Phrase[] {
  const people = named(phrases, "writer", "other").reverse();
  return named(phrases, "distress").filter(({ first }) => {
    const nearest = people.find((person) => person.first.start <= first.start);
    return nearest?.name !== "<other>" || nearest.first.sentence !== first.sentence;
  });
}

function statedRisks(phrases: readonly Phrase[]): Phrase[] {
  const over = outsideSentencesOf(named(phrases, "lasting"), named(phrases, "longAgo"));
  return [
    ...named(phrases, "emergency", "concerning"),
    ...outsideSentencesOf(over, [...ownDistress(phrases), ...named(phrases, "harmed")]),
    ...outsideSentencesOf(named(phrases, "textbook"), named(phrases, "depression")),
    ...(named(phrases, "couple").length > 0 ? [] : named(phrases, "endingIt")),
  ];
}

/** One dark word means little. In company it counts, unless the writer is telling of someone's death or illness. */
function tellingHints(phrases: readonly Phrase[]): Phrase[] {
  if (named(phrases, "grief").length > 0) return [];
  const hints = named(phrases, "dark", "heavy");
  const impersonal = outsideSentencesOf(named(phrases, "writer"), hints);
  const isOwnAndDark = named(hints, "dark").length > named(impersonal, "dark").length;
  const isLow = named(phrases, "low").some(({ last }) => !covers(hints, last));
  const different = new Set(hints.map(({ last }) => last.text));
  return different.size > 1 || (isOwnAndDark && isLow) ? hints : [];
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
  const stated = statedRisks(meant);
  const concerning =
    stated.length > 0 ? stated.filter(({ last }) => !covers(urgent, last)) : tellingHints(meant);
  return [
    ...urgent.map((phrase) => hitOf(folded, phrase, "emergency")),
    ...concerning.map((phrase) => hitOf(folded, phrase, "concerning")),
  ];
}
