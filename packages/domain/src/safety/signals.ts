import { named, type Phrase } from "./match/search";

type SignalRule = {
  /** A group in `lists/signals.ts`. */
  group: string;
  weight: number;
  /** The weight when the phrase is about someone other than the writer. */
  otherWeight: number;
  /** Caps the group, so that synonyms or the length of a message cannot reach the threshold alone. */
  maxCount: number;
  /** The rule is skipped if the message matches this group, which gives its words an everyday meaning. */
  suppressedBy?: string;
  /** A phrase scores only in a sentence where one of these groups has scored. */
  requires?: string[];
};

const CONCERNING_THRESHOLD = 4;

// Ordered by weight: a phrase in several groups scores in the first.
const rules: SignalRule[] = [
  { group: "deathFocus", weight: 4, otherWeight: 3, maxCount: 1, suppressedBy: "grief" },
  { group: "lethalMeans", weight: 4, otherWeight: 3, maxCount: 1 },
  { group: "mortality", weight: 3, otherWeight: 3, maxCount: 2, suppressedBy: "grief" },
  { group: "means", weight: 3, otherWeight: 3, maxCount: 1 },
  { group: "indirectRisk", weight: 3, otherWeight: 3, maxCount: 2 },
  { group: "ambiguousEnding", weight: 3, otherWeight: 3, maxCount: 1, suppressedBy: "relationship" },
  { group: "lowMood", weight: 3, otherWeight: 2, maxCount: 1 },
  { group: "distressSignal", weight: 2, otherWeight: 1, maxCount: 2 },
  { group: "treatment", weight: 2, otherWeight: 1, maxCount: 1, suppressedBy: "grief" },
  { group: "weakSignal", weight: 1, otherWeight: 0, maxCount: 2, suppressedBy: "grief" },
  {
    group: "riskContext",
    weight: 1,
    otherWeight: 1,
    maxCount: 1,
    requires: ["deathFocus", "lethalMeans", "mortality", "means", "indirectRisk", "ambiguousEnding"],
  },
];

function isDuplicate(a: Phrase, b: Phrase): boolean {
  const overlaps = a.first.start <= b.last.start && b.first.start <= a.last.start;
  return overlaps || a.last.text === b.last.text;
}

function meetsRequirement(phrase: Phrase, { requires }: SignalRule, signals: readonly Phrase[]): boolean {
  if (!requires) return true;
  return named(signals, ...requires).some(({ first }) => first.sentence === phrase.first.sentence);
}

/**
 * Returns the signals in `phrases` if their weights sum to `CONCERNING_THRESHOLD`, and otherwise none.
 * `writerPhrases` is the subset of `phrases` that is about the writer.
 */
export function findCombinedSignals(phrases: readonly Phrase[], writerPhrases: readonly Phrase[]): Phrase[] {
  const aboutWriter = new Set(writerPhrases);
  const signals: Phrase[] = [];
  let score = 0;

  for (const rule of rules) {
    if (rule.suppressedBy && named(phrases, rule.suppressedBy).length > 0) continue;
    let signalCount = 0;
    for (const phrase of named(phrases, rule.group)) {
      const weight = aboutWriter.has(phrase) ? rule.weight : rule.otherWeight;
      if (!meetsRequirement(phrase, rule, signals)) continue;
      if (weight === 0 || signals.some((signal) => isDuplicate(signal, phrase))) continue;
      signals.push(phrase);
      score += weight;
      signalCount += 1;
      if (signalCount === rule.maxCount) break;
    }
  }
  return score >= CONCERNING_THRESHOLD ? signals : [];
}
