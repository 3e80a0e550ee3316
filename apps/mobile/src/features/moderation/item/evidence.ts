import type { CaseFile } from "@porchlight/client/moderation";
import type { ExcerptLine, Flag } from "@porchlight/domain/moderation";

export type TranscriptLine = ExcerptLine & {
  isNote: boolean;
  /** No excerpt joins it to the line before, so messages may be missing between them. */
  afterGap: boolean;
};

/** The excerpts of all flags and reports as one transcript, each line once. */
export function transcriptOf({ item, flags, reports }: CaseFile): TranscriptLine[] {
  const noteIds = new Set([
    item.id,
    ...flags.filter(({ source }) => source === "note").map(({ messageId }) => messageId),
  ]);
  const lines = new Map<string, ExcerptLine>();
  const joined = new Set<string>();
  for (const { excerpt } of [...flags, ...reports]) {
    excerpt.forEach((line, at) => {
      const known = lines.get(line.id) ?? line;
      // A flag's own line has the marks and what became of it; any other copy has its true place in the chat.
      const [flagged, copy] = line.marks.length > 0 ? [line, known] : [known, line];
      lines.set(line.id, { ...flagged, createdAt: copy.createdAt });
      const before = excerpt[at - 1];
      if (before && !noteIds.has(before.id)) joined.add(line.id);
    });
  }
  return [...lines.values()]
    .map((line) => ({ ...line, isNote: noteIds.has(line.id) }))
    .sort((a, b) => Number(b.isNote) - Number(a.isNote) || a.createdAt - b.createdAt)
    .map((line, at, all) => ({ ...line, afterGap: all[at - 1]?.isNote === false && !joined.has(line.id) }));
}

/** A line cut into its marked and unmarked runs. Marks may overlap. */
export function runsOf({
  body,
  marks,
}: Pick<ExcerptLine, "body" | "marks">): { text: string; marked: boolean }[] {
  const isMarked = (at: number): boolean => marks.some(({ start, end }) => start <= at && at < end);
  const starts = [...new Set([0, ...marks.flatMap(({ start, end }) => [start, end])])]
    .filter((at) => at === 0 || (at < body.length && isMarked(at) !== isMarked(at - 1)))
    .sort((a, b) => a - b);
  return starts.map((start, at) => ({ text: body.slice(start, starts[at + 1]), marked: isMarked(start) }));
}

export type FlagGroup = { latest: Flag; count: number; terms: string[] };

/** Flags of one kind about one student, as one row. The newest comes first. */
export function groupFlags(flags: Flag[]): FlagGroup[] {
  const groups = new Map<string, FlagGroup>();
  for (const flag of [...flags].sort((a, b) => b.createdAt - a.createdAt)) {
    const key = [flag.userId, flag.level, flag.source].join();
    const group = groups.get(key) ?? { latest: flag, count: 0, terms: [] };
    group.count += 1;
    if (flag.matchedTerm && !group.terms.includes(flag.matchedTerm)) group.terms.push(flag.matchedTerm);
    groups.set(key, group);
  }
  return [...groups.values()];
}
