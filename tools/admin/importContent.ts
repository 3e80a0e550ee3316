import { isDeepStrictEqual } from "node:util";
import { type Firestore, Timestamp } from "firebase-admin/firestore";
import type { ContentPack } from "./contentPack";
import { type ImportOutcome, importOutcome } from "./importOutcome";
import { InputError } from "./inputError";

/** With its copy, a batch of the largest articles stays under Firestore's 10 MiB a request. */
const BATCH_SIZE = 40;

type Incoming = { path: string; fields: object };

type ImportOptions = {
  /** The paths, such as articles/the-roommate-talk, at which an editor's change may be undone. */
  overwrite?: string[];
  dryRun?: boolean;
};

/** Document paths by outcome. The `edited` and `deleted` were left as the editor had them. */
export type ImportReport = Record<ImportOutcome | "overwritten", string[]>;

function documentsOf(pack: ContentPack): Incoming[] {
  const articles = pack.articles.map((article) => ({
    ...article,
    publishedAt: Timestamp.fromMillis(article.publishedAt),
  }));
  return Object.entries({ ...pack, articles }).flatMap(([collection, items]) =>
    items.map(({ id, ...fields }) => ({ path: `${collection}/${id}`, fields })),
  );
}

async function danglingReferences(db: Firestore, pack: ContentPack): Promise<string[]> {
  const [topics, campuses] = await Promise.all([
    db.collection("topics").select().get(),
    db.collection("campuses").select().get(),
  ]);
  const known = {
    topic: new Set([...pack.topics, ...topics.docs].map(({ id }) => id)),
    campus: new Set(campuses.docs.map(({ id }) => id)),
  };
  const check = (path: string, kind: keyof typeof known, ids: (string | null)[]): string[] =>
    ids
      .filter((id) => id !== null && !known[kind].has(id))
      .map(
        (id) => `${path}: No ${kind} has the id "${id}". Known: ${[...known[kind]].join(", ") || "none"}.`,
      );

  return [
    ...pack.prompts.flatMap(({ id, topicId }) => check(`prompts/${id}`, "topic", [topicId])),
    ...pack.resources.flatMap(({ id, campusId }) => check(`resources/${id}`, "campus", [campusId])),
    ...pack.articles.flatMap(({ id, topics: ids }) => check(`articles/${id}`, "topic", ids)),
  ];
}

/** Writes a pack. `imports` keeps a copy of what was written, by which the next run tells an editor's change. */
export async function importContent(
  db: Firestore,
  pack: ContentPack,
  { overwrite = [], dryRun = false }: ImportOptions = {},
): Promise<ImportReport> {
  const documents = documentsOf(pack);
  const paths = documents.map(({ path }) => path);
  const problems = [
    ...overwrite
      .filter((path) => !paths.includes(path))
      .map(
        (path) => `Cannot overwrite "${path}": the folder has no such document. Name it as collection/id.`,
      ),
    ...(await danglingReferences(db, pack)),
  ];
  if (problems.length > 0) throw new InputError(...problems);

  const report: ImportReport = {
    added: [],
    updated: [],
    unchanged: [],
    overwritten: [],
    edited: [],
    deleted: [],
  };
  for (let start = 0; start < documents.length; start += BATCH_SIZE) {
    const batch = documents.slice(start, start + BATCH_SIZE).map(({ path, fields }) => ({
      fields,
      ref: db.doc(path),
      copyRef: db.collection("imports").doc(path.replace("/", ":")),
    }));
    // A transaction, so that an edit made during the import is not lost either.
    const results = await db.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(...batch.flatMap(({ ref, copyRef }) => [ref, copyRef]));
      const found = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
      return batch.map(({ fields, ref, copyRef }) => {
        const lastImported = found.get(copyRef.path);
        const outcome = importOutcome({ incoming: fields, stored: found.get(ref.path), lastImported });
        const editors = outcome === "edited" || outcome === "deleted";
        const kept = editors && !overwrite.includes(ref.path);
        if (!dryRun && !kept) {
          if (outcome !== "unchanged") transaction.set(ref, fields);
          if (!isDeepStrictEqual(lastImported, fields)) transaction.set(copyRef, fields);
        }
        return { path: ref.path, outcome: editors && !kept ? ("overwritten" as const) : outcome };
      });
    });
    for (const { path, outcome } of results) report[outcome].push(path);
  }
  return report;
}
