// Letters that NFD leaves whole, and the underscore, which a regular expression takes for a letter.
const plainForms: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  _: "-",
};

/** Text without case, accents or apostrophes. */
export function plainText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|['‘’ʼßæœøłđıς_]/g, (character) => plainForms[character] ?? "");
}

/** The runs of letters and digits in plain text. */
export function wordsOf(text: string): string[] {
  return plainText(text).match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
}

/** The same for every way of typing a name: "Hard times", "hard-times " and "HARD_TIMES". */
export function nameKey(name: string): string {
  return wordsOf(name).join("") || name.trim();
}
