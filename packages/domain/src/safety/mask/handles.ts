import { secretAt, type Secret } from "./secret";

const signed =
  /(?<![a-z\d@])(?:@+[\p{L}\d_]+(?:[.-][\p{L}\d_]+)*)+|(?<![^ (])\/?u\/[\w-]{3,}|(?<![\w.])[a-z][\w.]{1,31}#\d{4}\b/gu;
// The at sign also just means "at", and the number sign "number".
const notAHandle =
  /^@(?:[\d.-]{1,5}(?:[ap]m?|ish)?|home|work|school|night|noon|midnight|lunch|dinner|the|my|me|you|least|all|.)$|^(?:room|apt|unit|order|ticket|case|section)#/;

const service = String.raw`\b(?:insta(?:gram)?|ig|snap(?:chat)?|sc|discord|tiktok|twitter|telegram|kik|venmo|reddit|wechat|facebook|fb|gamertag|handle)`;
const account = "(?: (?:name|handle|id|tag|user|username))?";
const handle = String.raw`([a-z_]\w*(?:\.\w+)*)`;
const afterService = new RegExp(
  String.raw`${service}${account}(?: is|'s| es| at| ?[:=-]|,? it'?s|,? i'?m)? ?\b${handle}`,
  "g",
);
const labelled = new RegExp(String.raw`${service}${account} ?[:=] ?${handle}(?= ?$|[,.!])`, "g");

// "My insta is depressing" names nobody.
const describes =
  /(?:ing|ed|ful|less|ive|ous|ic|able|ible)\b|^(?:down|dead|gone|empty|private|quiet|broken|full|fine|okay|fake|open|trash|weird|back|slow|worse|better|silent|perfect|great|good|crazy|insane|cringe)\b/;

/** Handles with their sign, and names given with their service: "my snap is sam_04". */
export function findHandles(folded: string): Secret[] {
  const inSentence = [...folded.matchAll(afterService)].filter((match) => {
    const [whole, name = ""] = match;
    const endsMessage = match.index + whole.length === folded.length;
    const isOwn = folded.endsWith("my ", match.index);
    const isGivenAsName =
      isOwn && endsMessage && /(?: is|'s) $/.test(whole.slice(0, -name.length)) && !describes.test(name);
    return name.length > 3 && (/[\d_]/.test(name) || isGivenAsName);
  });
  return [
    ...[...folded.matchAll(signed)]
      .filter(([text]) => !notAHandle.test(text))
      .map((match) => secretAt(match, "handle")),
    ...[...inSentence, ...folded.matchAll(labelled)].map((match) =>
      secretAt(match, "handle", match[1]?.length),
    ),
  ];
}
