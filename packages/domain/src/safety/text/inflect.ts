/** An English word's regular -s, -ed and -ing forms. */
export function inflections(word: string): string[] {
  if (!/^[a-z]{3,}$/.test(word)) return [];
  const stem = word.slice(0, -1);
  if (word.endsWith("ie")) return [`${word}s`, `${word}d`, `${word.slice(0, -2)}ying`];
  if (word.endsWith("e")) return [`${word}s`, `${word}d`, `${stem}ing`];
  if (/[^aeiou]y$/.test(word)) return [`${stem}ies`, `${stem}ied`, `${word}ing`];
  const plural = /(?:[sxz]|[cs]h)$/.test(word) ? `${word}es` : `${word}s`;
  // "rat" gives "ratted", never "rated".
  const base = /^[^aeiou]*[aeiou][^aeiouwxy]$/.test(word) ? word + word.slice(-1) : word;
  return [plural, `${base}ed`, `${base}ing`];
}
