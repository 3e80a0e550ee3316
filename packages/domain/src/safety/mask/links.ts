import { find } from "linkifyjs";
import { secretAt, type Secret } from "./secret";

// Hundreds of ordinary words are also top-level domains, so "tired.so" and "home.today" read as links.
// With nothing else to mark it as one, a name counts only if its ending is unlikely to start a sentence.
const usualEnding =
  /\.(?:com|net|org|edu|gov|mil|int|info|mobi|aero|coop|museum|biz|app|dev|xyz|xxx|site|blog|shop|wiki|onion|[a-z]{2}|[^a-z.]+)$/;
const wordEnding =
  /\.(?:ah|al|am|as|at|aw|bb|be|bf|by|do|es|gf|hm|id|im|in|is|it|la|ma|me|mm|mr|ms|my|ni|no|pa|pm|ps|py|se|si|so|st|su|to|ug|us|va|ve|ye)$/;

// What linkifyjs leaves alone: other schemes, hosts with no known ending, and IP addresses.
const otherLinks =
  /\b[a-z]{2,12}:\/\/[^ ]*[^ .,;:!?'")\]>]|(?:\bwww\.|(?<![^ ])\/\/)[a-z\d][^ ]*[a-z\d/]|(?<![\d.])(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)\.){3}\d{1,3}(?!\.?\d)(?:[:/][^ ]*[a-z\d/])?/g;

// Addresses spelled out to get past a filter: "sam at gmail dot com", "example (.) com".
const dot = String.raw`(?: dot | ?[[(] ?(?:dot|\.) ?[\])] ?| \.| \. (?=com|edu))`;
const name = String.raw`(?<![\w.+-])[\w.+-]{1,64}`;
const ending = String.raw`(?:com|net|org|edu|io|gg)\b`;
const provider = "(?:gmail|hotmail|yahoo|outlook|icloud|protonmail)";
const spelledLink = new RegExp(String.raw`${name}(?<!\b(?:the|a))${dot}${ending}`, "g");
const spelledEmail = new RegExp(
  String.raw`\bmailto:[^ ]*\w|${name}(?:` +
    [
      String.raw`(?: ?[[(]at[\])] ?| @ |@ ?)[\w.-]{1,64}(?:${dot}|\.)${ending}`,
      String.raw` at [\w.-]{1,64}${dot}${ending}`,
      String.raw` (?:at |@)${provider}\.com\b`,
      // linkifyjs wants an ending that it knows, which a mistyped address lacks.
      String.raw`@(?:[a-z][a-z\d-]{0,62}\.){1,5}[a-z]{2,24}\b`,
      String.raw`@${provider}\b`,
    ].join("|") +
    ")",
  "g",
);

const announcesLink = /\b(?:(?:(?:web)?site|blog|link|url|portfolio)(?: is| at| is at|:)|check out|me at) $/;

function isMissingSpace(link: string, before: string, after: string): boolean {
  // These words make no sentence by themselves.
  if (after === "" && /\.(?:me|us|in|it|to|at|be|es|pro|tech|design|online)$/.test(link)) return false;
  if (announcesLink.test(before.slice(-20))) return false;
  if (/^www\.|:\/\/|^mailto:|\.(?:com?|org|net|edu|gov|ac)\.|\/./.test(link)) return false;
  const host = link.replace(/[/?#:].*/, "");
  return !usualEnding.test(host) || wordEnding.test(host) || /^[bm]\.(?:sc|ba|tech)$/.test(host);
}

export function findLinks(folded: string): Secret[] {
  if (!/[.:@/][^ ]|@| \. |dot\b/.test(folded)) return [];
  // Chinese, Japanese and Korean run straight into a link. A space in place of the letter keeps the offsets.
  const spaced = folded.replace(
    /[\u1100-\u11ff\u3000-\u9fff](?=[a-z])|(?<=[a-z])[\u1100-\u11ff\u3000-\u9fff]/g,
    " ",
  );
  return [
    ...find(spaced)
      .filter(
        ({ type, value, start, end }) =>
          type === "email" || !isMissingSpace(value, folded.slice(0, start), folded.slice(end)),
      )
      .map(({ type, start, end }): Secret => ({ kind: type === "email" ? "email" : "link", start, end })),
    ...[...folded.matchAll(spelledEmail)].map((match) => secretAt(match, "email")),
    ...[...spaced.matchAll(otherLinks), ...folded.matchAll(spelledLink)].map((match) =>
      secretAt(match, "link"),
    ),
  ];
}
