import type { Span } from "../text/fold";

/** A stretch of folded text that would let one peer find the other. */
export type Secret = Span & { kind: "link" | "email" | "phone" | "handle" };

/** The secret at the end of a match: its last `length` characters, or all of it. */
export function secretAt(match: RegExpExecArray, kind: Secret["kind"], length = match[0].length): Secret {
  const end = match.index + match[0].length;
  return { kind, start: end - length, end };
}
