import { fold, originalSpan, type Folded, type Span } from "../text/fold";
import { findHandles } from "./handles";
import { findLinks } from "./links";
import { findPhones } from "./phones";
import { addressKey, readableContacts } from "./readable";
import type { Secret } from "./secret";

type Masked = {
  body: string;
  /** Where a stretch of the original stands in `body`. One that reaches into a mask takes in all of it. */
  locate: (span: Span) => Span;
};

// Only a text built as a chain of secrets needs more. It is hidden whole, which keeps the time bounded.
const MOST_PASSES = 2;

function label({ kind }: Secret): string {
  return `[${kind} hidden]`;
}

/** In order, with those that overlap joined. */
function findSecrets(folded: string, campusContacts: readonly string[]): Secret[] {
  const { numbers, addresses } = readableContacts(campusContacts);
  const found = [...findLinks(folded), ...findHandles(folded), ...findPhones(folded, numbers)];
  const secrets: Secret[] = [];
  for (const secret of found.sort((a, b) => a.start - b.start || b.end - a.end)) {
    const last = secrets.at(-1);
    if (last && secret.start < last.end) last.end = Math.max(last.end, secret.end);
    else secrets.push(secret);
  }
  return secrets.filter(({ start, end }) => !addresses.has(addressKey(folded.slice(start, end))));
}

/** Replaces each link, phone number, e-mail address and handle with the name of its kind. */
export function mask(text: string, folded: Folded, campusContacts: readonly string[], pass = 1): Masked {
  const secrets = findSecrets(folded.text, campusContacts);
  if (!secrets[0]) return { body: text, locate: (span) => span };
  if (pass > MOST_PASSES) {
    const whole = label(secrets[0]);
    return { body: whole, locate: () => ({ start: 0, end: whole.length }) };
  }

  let body = "";
  let copied = 0;
  const edits = secrets.map((secret) => {
    const from = originalSpan(folded, secret);
    body += text.slice(copied, from.start);
    const start = body.length;
    body += label(secret);
    copied = from.end;
    return { from, to: { start, end: body.length } };
  });
  body += text.slice(copied);
  edits.reverse();

  function moved(unit: number): Span {
    const edit = edits.find(({ from }) => from.start <= unit);
    if (edit && unit < edit.from.end) return edit.to;
    const start = edit ? unit - edit.from.end + edit.to.end : unit;
    return { start, end: start + 1 };
  }

  // Taking one secret out can lay bare another that was written up against it.
  const again = mask(body, fold(body), campusContacts, pass + 1);
  return {
    body: again.body,
    locate: ({ start, end }) => again.locate({ start: moved(start).start, end: moved(end - 1).end }),
  };
}
