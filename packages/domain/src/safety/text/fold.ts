export type Span = { start: number; end: number };

/** Text in one spelling, with the place in the original of each of its code units. */
export type Folded = { text: string; starts: number[]; ends: number[] };

const invisible = /[\p{Cf}\p{Variation_Selector}\u115f\u1160\u3164]/u;
// Accents, Hebrew and Arabic vowel points and the Arabic stretching stroke are optional in writing.
// The marks of other scripts tell words apart, so they stay.
const optionalMarks = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\u20d0-\u20f0]|\u0640/g;

const alphabet = "abcdefghijklmnopqrstuvwxyz";
const digits = "0123456789";

// NFKC would cover most of these, but it has crashed Hermes.
const styledRanges: [first: number, last: number, plain: string][] = [
  [0x1d400, 0x1d6a3, alphabet],
  [0x24b6, 0x24e9, alphabet],
  [0x1f130, 0x1f149, alphabet],
  [0x1d7ce, 0x1d7ff, digits],
  [0x660, 0x669, digits],
  [0x6f0, 0x6f9, digits],
  [0x966, 0x96f, digits],
];

function foldCharacter(character: string): string {
  const code = character.codePointAt(0) ?? 0;
  if (code <= 0x20) return " ";
  if (code < 0x80) return character === "`" ? "'" : character.toLowerCase();
  if (code >= 0x4e00 && code <= 0x9fff) return character;
  if (code >= 0xff01 && code <= 0xff5e) return foldCharacter(String.fromCharCode(code - 0xfee0));
  if (invisible.test(character)) return "";
  if (/\s/.test(character)) return " ";
  if ("‘’‛ʼ´′".includes(character)) return "'";
  if ("“”„«»「」".includes(character)) return '"';
  if ("‐‑‒–−".includes(character)) return "-";
  for (const [first, last, plain] of styledRanges) {
    if (code >= first && code <= last) return plain.charAt((code - first) % plain.length);
  }
  // Going through upper case unites ß with ss, and ς with σ.
  return character.toLowerCase().toUpperCase().toLowerCase().normalize("NFD").replace(optionalMarks, "");
}

/** Removes every difference of case, accent, width and spacing. */
export function fold(original: string): Folded {
  const pieces: string[] = [];
  const starts: number[] = [];
  const ends: number[] = [];
  let end = 0;
  let previous = " ";
  for (const character of original) {
    end += character.length;
    const piece = foldCharacter(character);
    if (piece === "" || (piece === " " && previous === " ")) continue;
    pieces.push(piece);
    previous = piece;
    for (let unit = 0; unit < piece.length; unit++) {
      starts.push(end - character.length);
      ends.push(end);
    }
  }
  return { text: pieces.join("").trimEnd(), starts, ends };
}

export function originalSpan({ starts, ends }: Folded, { start, end }: Span): Span {
  return { start: starts[start] ?? 0, end: ends[end - 1] ?? 0 };
}
