import { shorthand } from "../lists/shorthand";
import { inflections } from "../text/inflect";

type Forgiven = "inflections" | "typos";

/** The words of a list, indexed so that a look-up costs the same however long the list is. */
export type Vocabulary = {
  words: Set<string>;
  prefixes: Set<string>;
  /** Words by their letters without repeats: "kil" finds "kill". */
  squeezed: Map<string, string[]>;
  /** Words by their other accepted spellings. */
  variants: Map<string, string[]>;
  forgives: Forgiven;
};

export function squeeze(word: string): string {
  return word.replace(/(.)\1+/g, "$1");
}

/** Slips of the thumb: two neighbors swapped or, in a long word, an inner letter dropped. */
function typos(word: string): string[] {
  const slips = word.endsWith("ing") && word.length > 4 ? [word.slice(0, -1)] : [];
  for (let at = 1; at < word.length - 1 && word.length > 3; at++) {
    slips.push(word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2));
    if (word.length > 6) slips.push(word.slice(0, at) + word.slice(at + 1));
  }
  return slips;
}

export function addTo<Value>(index: Map<string, Value[]>, key: string, value: Value): void {
  const values = index.get(key);
  if (values) values.push(value);
  else index.set(key, [value]);
}

export function createVocabulary(listed: Iterable<string>, forgives: Forgiven): Vocabulary {
  const variantsOf = forgives === "typos" ? typos : inflections;
  const words = new Set(listed);
  const vocabulary: Vocabulary = {
    words,
    prefixes: new Set(),
    squeezed: new Map(),
    variants: new Map(),
    forgives,
  };
  for (const word of words) {
    for (const variant of new Set(variantsOf(word))) addTo(vocabulary.variants, variant, word);
  }
  for (const short of shorthand.keys()) words.add(short);
  for (const word of words) {
    addTo(vocabulary.squeezed, squeeze(word), word);
    for (let length = 1; length <= word.length; length++) vocabulary.prefixes.add(word.slice(0, length));
  }
  return vocabulary;
}
