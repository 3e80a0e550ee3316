import { numberKey } from "./readable";
import { secretAt, type Secret } from "./secret";

const day = String.raw`(?:3[01]|[12]\d|0?[1-9])`;
const month = "(?:1[0-2]|0?[1-9])";
const year = String.raw`(?:1[7-9]\d|20[0-4])\d`;
const wholeYear = new RegExp(`^${year}$`);

// Figures with a shape of their own, unless they are part of a longer number.
const figures = new RegExp(
  String.raw`(?<![\d+]|\d[./-]|\) ?)(?:` +
    [
      String.raw`\d\d? ?[ap]m\b`,
      String.raw`\d\d?:\d\d(?::\d\d)?(?:-\d\d?(?::\d\d)?)?`,
      String.raw`(?:-?(?:${year}[./-]${month}[./-]${day}|(?:${day}[./-]${month}|${month}[./-]${day})[./-](?:${year}|\d\d))){1,2}`,
      String.raw`(?<!\d )(?:${day} ${month} ${year}|${month} ${day} ${year}|${year} ${month} ${day})(?! \d)`,
      String.raw`${year}[/-](?:${year}|\d\d)`,
      String.raw`[$€£¥₹] ?\d{1,9}(?:[,. ]\d{3}){0,3}(?:\.\d\d)?(?: ?- ?\d{1,6})?`,
      String.raw`\d{1,3}(?:,\d{3}){1,4}`,
      String.raw`(?:-?\d{1,3}\/\d{1,3}){1,2}(?! \d\d\b(?!\/))`,
      String.raw`(?:-?\d{1,6}\.\d\d?){1,2}|\d\.\d+`,
    ].join("|") +
    String.raw`)(?![./-]?\d)`,
  "g",
);

const digitRun =
  /(?:\(?\+ ?)?(?:\((?=[\d -]{1,7}\)))?\d(?:(?:[()./_*~·•—-]| ?[(-] ?|\) ?-? ?| [./] | )?\d)*/g;
const digitWord =
  "(?:zero|oh|one|two|three|four|five|six|seven|eight|nine|cero|uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve)";
const spokenRun = new RegExp(
  String.raw`\b(?:${digitWord}|\d{1,4})(?:[ -](?:${digitWord}|\d{1,4})\b){2,}`,
  "g",
);
const spokenDigit = new RegExp(String.raw`${digitWord}|\d`, "g");

const invitation =
  /\b(?:call|text|txt|ring|dial|phone|cell|mobile|tel|whatsapp|reach|hmu|(?:my|phone|cell) (?:number|num|#)|numero|llama(?:me)?|telefono|celular)(?:'s| me| us)?(?: (?:is|on|at|es|al))? ?:? ?$/;
const countedBefore =
  /\b(?:got|scored?|scores|grades?|marks|exams?|tests|quiz(?:zes)?|midterms|pages?|pp|chapters?|problems|questions|exercises|rooms?|sections?|ages|taking|chem|math|bio|cs|econ|psych?|phys(?:ics)?|calc|stats?|eng|hist)(?: (?:are|were|was|is|of|a|like|went|from|been|have))*[.:]? ?$/;
const countedAfter =
  /^ ?(?:[%€£]|(?:dollars|bucks|usd|euros|pounds|won|yen|words|pages|calories|steps|people|students|points|times|miles|years|[ap]m|(?:a|per) (?:month|year|semester))\b)/;

const CONTEXT = 40;
const FEWEST_DIGITS = 7;
// A few small countries have shorter numbers, which look like any other figure.
const FEWEST_DIGITS_WHEN_INVITED = 5;

function isPhone(run: string, before: string, after: string): boolean {
  const groups = run.match(/\d+/g) ?? [];
  const digits = groups.join("");
  if (digits.length < FEWEST_DIGITS_WHEN_INVITED) return false;
  if (run.includes("+") && digits.length >= FEWEST_DIGITS) return true;
  if (digits.length < 10 && countedAfter.test(after)) return false;
  if (invitation.test(before)) return true;

  const isRound = /^[1-9]\d{0,2}0{3,}$/.test(digits) || /^[1-9]\d{0,3}[05]0 ?- ?[1-9]\d{0,3}[05]0$/.test(run);
  const isYears = groups.every((group) => wholeYear.test(group));
  const isList =
    countedBefore.test(before) && (groups.every(({ length }) => length <= 3) || /^\d{4}\D+\d{4}$/.test(run));
  const isCounting =
    groups.length >= digits.length - 1 && ("12345678910".includes(digits) || "10987654321".includes(digits));
  if (isRound || isYears || isList || isCounting) return false;
  return digits.length >= FEWEST_DIGITS || (before === "" && after === "" && run.length > 5);
}

/** Whether a run is only readable numbers, with at most a small figure left over: "116 123 24 hours a day". */
function isReadable(run: string, numbers: ReadonlySet<string>): boolean {
  let rest = "";
  for (const group of run.match(/\+? ?\d+/g) ?? []) {
    rest = numbers.has(numberKey(rest + group)) ? "" : rest + group.trim();
    if (rest.length > CONTEXT) return false;
  }
  return rest.length <= 2;
}

export function findPhones(folded: string, readable: ReadonlySet<string>): Secret[] {
  const text = folded.replace(figures, (figure) => "=".repeat(figure.length));
  const typed = [...text.matchAll(digitRun)].filter(({ 0: run, index }) => {
    const before = text.slice(Math.max(0, index - CONTEXT), index);
    const after = text.slice(index + run.length, index + run.length + CONTEXT);
    return isPhone(run, before, after) && !isReadable(run, readable);
  });
  const spoken = [...text.matchAll(spokenRun)].filter(([run]) => {
    // Helpers count breaths aloud.
    const isCounting = /^(?:one two three four five|oh oh oh)|seven six five four/.test(run);
    const digits = run.match(spokenDigit) ?? [];
    return (
      digits.length >= FEWEST_DIGITS && digits.filter(({ length }) => length > 1).length > 1 && !isCounting
    );
  });
  return [...typed, ...spoken].map((match) => secretAt(match, "phone"));
}
