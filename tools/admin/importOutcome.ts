import { isDeepStrictEqual } from "node:util";

export type ImportOutcome = "added" | "updated" | "unchanged" | "edited" | "deleted";

type Versions = { incoming: object; stored: object | undefined; lastImported: object | undefined };

/** A stored document that is not as the last import left it holds an editor's work. */
export function importOutcome({ incoming, stored, lastImported }: Versions): ImportOutcome {
  if (isDeepStrictEqual(stored, incoming)) return "unchanged";
  if (isDeepStrictEqual(stored, lastImported)) return stored ? "updated" : "added";
  return stored ? "edited" : "deleted";
}
