import { emergencyPairs } from "./lists/plans";
import { hitOf, type Hit } from "./match/hit";
import { covers, named, type Phrase } from "./match/search";
import { findCombinedSignals } from "./signals";

function excludeSentences(phrases: readonly Phrase[], cues: readonly Phrase[]): Phrase[] {
  const sentences = new Set(cues.map(({ first }) => first.sentence));
  return phrases.filter(({ first }) => !sentences.has(first.sentence));
}

/** Removes each phrase whose last word lies inside one of `cues`. */
function excludeCovered(phrases: readonly Phrase[], cues: readonly Phrase[]): Phrase[] {
  return phrases.filter(({ last }) => !covers(cues, last));
}

/**
 * Keeps the phrases whose nearest preceding subject in the sentence is the writer ("I feel hopeless") or absent
 * ("so hopeless"), and removes the rest ("it sounds like you feel hopeless").
 */
function excludeOtherSubjects(phrases: readonly Phrase[]): Phrase[] {
  const subjects = new Map(named(phrases, "other", "writer").map((subject) => [subject.first, subject]));
  let subject: Phrase | undefined;
  return phrases.filter(({ first }) => {
    subject = subjects.get(first) ?? subject;
    return subject?.name !== "<other>" || subject.first.sentence !== first.sentence;
  });
}

/** Context-dependent phrases that are about the writer, current, and neither quoted nor situational. */
function findCurrentDistress(phrases: readonly Phrase[], writerPhrases: readonly Phrase[]): Phrase[] {
  const pastCues = excludeSentences(named(phrases, "longAgo"), named(phrases, "lasting"));
  const genericCues = excludeSentences(named(phrases, "generic"), named(phrases, "writer"));
  const isAboutRelationship = named(phrases, "couple").length > 0;
  const distress = [...named(writerPhrases, "distress"), ...named(phrases, "harmed")];
  return excludeCovered(
    [
      ...excludeSentences(distress, [...pastCues, ...genericCues, ...named(phrases, "quotedThought")]),
      ...excludeSentences(named(writerPhrases, "depression"), genericCues),
      ...(isAboutRelationship ? [] : named(phrases, "endingIt")),
    ],
    named(phrases, "situational"),
  );
}

/** Emergencies that are not denied or long past, and both groups of each complete `emergencyPairs` entry. */
function findEmergencies(phrases: readonly Phrase[]): Phrase[] {
  const deniedOrPast = named(phrases, "distant");
  const explicit = named(phrases, "explicitIntent");
  const stated = named(phrases, "emergency").filter(
    ({ last }) => !covers(deniedOrPast, last) || covers(explicit, last),
  );
  const completePairs = emergencyPairs.filter((pair) =>
    pair.every((group) => named(phrases, group).length > 0),
  );
  return [...stated, ...named(phrases, ...completePairs.flat())];
}

/**
 * Assigns a level to the phrases of the crisis lists, which must be in reading order. A figure of speech is
 * ignored. An emergency that is denied or long past becomes concerning.
 */
export function findCrisisHits(folded: string, phrases: readonly Phrase[]): Hit[] {
  const literal = excludeCovered(phrases, named(phrases, "figurative"));
  const writerPhrases = excludeOtherSubjects(literal);
  const emergencies = findEmergencies(literal);
  const stated = [
    ...named(literal, "emergency", "concerning"),
    ...findCurrentDistress(literal, writerPhrases),
  ];
  const concerning = stated.length > 0 ? stated : findCombinedSignals(literal, writerPhrases);
  return [
    ...emergencies.map((phrase) => hitOf(folded, phrase, "emergency")),
    ...excludeCovered(concerning, emergencies).map((phrase) => hitOf(folded, phrase, "concerning")),
  ];
}
