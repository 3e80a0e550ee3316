import { squeeze, type Vocabulary } from "./vocabulary";

export const LONGEST_WORD = 32;

// Digits, signs, and the Cyrillic and Greek letters that pass for Latin ones.
const disguises = "0134579@$!|аеорсухіѕјкмтαεικορτυν";
const disguised = "oieastgasiiaeopcyxisjkmtaeikoptuv";
const disguise = new RegExp(`[${disguises}]`, "g");

// "f***" fits many words, so stars are tried only on those that people censor, the likeliest first.
const oftenCensored = `fuck fucking fucked fucker shit bitch cunt dick cock pussy ass asshole slut whore kill
  killing killed die dead suicide suicidal rape raped harm cut cutting faggot fag nigger nigga retard retarded
  motherfucker`.split(/\s+/);

function undisguise(typed: string): string[] {
  const plain = typed.replace(disguise, (sign) => disguised.charAt(disguises.indexOf(sign)));
  if (plain === typed || !/[a-z]/.test(typed)) return [typed];
  // An upright stroke is an i or an l, and "k1ll", "ki11" and "k111" are all typed.
  const withL = (from: number): string =>
    plain.replace(/i/g, (letter, at: number) =>
      at >= from && "1!|".includes(typed.charAt(at)) ? "l" : letter,
    );
  return /[1!|]/.test(typed) ? [plain, withL(0), withL(typed.search(/[1!|]/) + 1)] : [plain];
}

function uncensor(typed: string, { words }: Vocabulary): string[] {
  const fits = (word: string): boolean =>
    word.length === typed.length &&
    word.split("").every((letter, at) => typed[at] === "*" || typed[at] === letter);
  const usual = oftenCensored.find(fits);
  if (usual) return [usual];
  return ["a", "e", "i", "o", "u"]
    .map((vowel) => typed.replace("*", vowel))
    .filter((word) => words.has(word));
}

function unstretch(typed: string, { squeezed }: Vocabulary): string[] {
  // One doubled letter inside a word usually makes another word: "rapped" is not "raped".
  if (!/(\D)\1\1|..(\D)\2$|([aiuy])\3/.test(typed)) return [];
  const runs = (word: string): string[] => word.match(/(.)\1*/g) ?? [];
  const typedRuns = runs(typed);
  return (squeezed.get(squeeze(typed)) ?? []).filter((word) =>
    runs(word).every((run, at) => typedRuns[at]?.startsWith(run)),
  );
}

/** The listed words that a typed one may be a disguised, censored or stretched spelling of. */
export function respell(typed: string, vocabulary: Vocabulary): string[] {
  if (vocabulary.words.has(typed)) return [typed];
  for (const plain of undisguise(typed)) {
    if (vocabulary.words.has(plain)) return [plain];
    const found = plain.includes("*") ? uncensor(plain, vocabulary) : unstretch(plain, vocabulary);
    if (found.length > 0) return found;
  }
  return [];
}

/** The fewest listed words that spell a word typed without its spaces, as in "iwanttodie". */
export function unjoin(typed: string, { words, prefixes }: Vocabulary): string[] | undefined {
  if (typed.length < 5 || typed.length > LONGEST_WORD) return undefined;
  const best: (string[] | undefined)[] = [[]];
  for (let start = 0; start < typed.length; start++) {
    const before = best[start];
    for (let end = start + 1; before && end <= typed.length; end++) {
      const piece = typed.slice(start, end);
      if (!prefixes.has(piece)) break;
      const isWord = words.has(piece) && (piece.length > 1 || "aiu".includes(piece));
      if (isWord && before.length + 1 < (best[end]?.length ?? Infinity)) best[end] = [...before, piece];
    }
  }
  return best[typed.length];
}
