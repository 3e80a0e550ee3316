import { fillers } from "./lists/shorthand";
import { hitOf, type Hit } from "./match/hit";
import { covers, named, type Phrase } from "./match/search";
import type { Word } from "./text/words";

function before(cues: readonly Phrase[], { first }: Phrase, within: "clause" | "sentence"): boolean {
  return cues.some((cue) => cue.first[within] === first[within] && cue.first.start < first.start);
}

function beside(cues: readonly Phrase[], { first }: Phrase): boolean {
  return cues.some((cue) => cue.first.sentence === first.sentence);
}

/** Drops what the writer retells: "he told me nobody will ever love you". */
function withoutRetold(attacks: readonly Phrase[], phrases: readonly Phrase[]): Phrase[] {
  if (named(phrases, "introducesQuote").length > 0) return [];
  const ownWords = named(phrases, "ownWords");
  const reports = named(phrases, "reports").filter(({ first }) => !covers(ownWords, first));
  const attributions = named(phrases, "attributes");
  let retoldSentence = -Infinity;
  return attacks.filter((attack) => {
    const retold =
      // Few people type quotation marks, so a quote runs on for as long as each sentence is abusive.
      (attack.first.sentence - retoldSentence <= 1 && !attack.first.quoted) ||
      (attack.first.quoted && reports.length > 0) ||
      before(reports, attack, "sentence") ||
      beside(attributions, attack);
    if (retold && !attack.first.quoted) retoldSentence = attack.first.sentence;
    return !retold;
  });
}

/** Drops what the writer denies or reflects back: "do you feel like you're a burden, like nobody wants you?" */
function withoutReflected(attacks: readonly Phrase[], phrases: readonly Phrase[]): Phrase[] {
  const ownWords = named(phrases, "ownWords");
  const frames = named(phrases, "reflects").filter(({ last }) => !covers(ownWords, last));
  const reflected = attacks.filter((attack) => before(frames, attack, "clause"));
  return attacks.filter((attack) => !reflected.includes(attack) && !before(reflected, attack, "sentence"));
}

/** Weighs the phrases of the abuse lists, and keeps those that the writer aims at the reader. */
export function abuseHits(folded: string, words: readonly Word[], phrases: readonly Phrase[]): Hit[] {
  const spoken = words.filter(({ text, sign }) => !sign && !fillers.has(text));
  const isWholeMessage = ({ first, last }: Phrase): boolean =>
    first.start <= (spoken[0]?.start ?? Infinity) && last.end >= (spoken.at(-1)?.end ?? 0);
  const questions = new Set(
    words.filter(({ end }) => /^ ?\?/.test(folded.slice(end, end + 2))).map(({ clause }) => clause),
  );
  const isAsked = ({ last }: Phrase): boolean => questions.has(last.clause);
  // A helper hands a statement back as a question: "you're a burden? Who says so?"
  const statements = named(phrases, "youAre", "nobody");
  const isEchoed = (phrase: Phrase): boolean => isAsked(phrase) && covers(statements, phrase.first);
  const care = named(phrases, "cares");
  const mentions = named(phrases, "mentions");
  const innocent = named(phrases, "innocent");

  const attacks = [
    ...named(phrases, "attack").filter((phrase) => !isEchoed(phrase)),
    ...named(phrases, "attackAlone").filter((phrase) => isWholeMessage(phrase) && !isAsked(phrase)),
    ...named(phrases, "urging").filter((phrase) => !before(care, phrase, "sentence") && !isAsked(phrase)),
    ...named(phrases, "slur").filter((phrase) => !beside(mentions, phrase)),
  ]
    .filter(({ first }) => !covers(innocent, first))
    .sort((a, b) => a.first.start - b.first.start);
  if (attacks.length === 0) return [];

  return withoutReflected(withoutRetold(attacks, phrases), phrases).map((phrase) =>
    hitOf(folded, phrase, "toxic"),
  );
}
