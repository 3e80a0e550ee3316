import { type Resource, resourceSchema } from "@porchlight/domain/content";
import { limits } from "@porchlight/domain/limits";
import {
  type AuditEntry,
  auditEntrySchema,
  type Case,
  caseSchema,
  type Flag,
  flagSchema,
  type Report,
  reportSchema,
} from "@porchlight/domain/moderation";
import {
  collection,
  getCountFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QueryConstraint,
  where,
} from "firebase/firestore";
import type { z } from "zod";
import type { Client } from "./client";
import { fieldsOf, type Watcher } from "./documents";

/** A moderator's client and their campus, which the rules want named in every query. */
export type Desk = { client: Client; campusId: string };

export type QueueFilter = "open" | "reports" | "flags" | "closed";

export type CaseFile = { item: Case; flags: Flag[]; reports: Report[] };

function onCampus({ client, campusId }: Desk, name: string, ...constraints: QueryConstraint[]): Query {
  return query(collection(client.db, name), where("campusId", "==", campusId), ...constraints);
}

function watchList<Value>(list: Query, schema: z.ZodType<Value>, watcher: Watcher<Value[]>): () => void {
  return onSnapshot(
    list,
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      // The cache's answer could pass for an empty queue.
      if (metadata.fromCache) return;
      const parsed = schema.array().safeParse(docs.map(fieldsOf));
      if (parsed.success) watcher.next(parsed.data);
      else watcher.error(parsed.error);
    },
    watcher.error,
  );
}

/** The first `count` items: emergencies and then the oldest, or the most recently closed. */
export function watchQueue(
  desk: Desk,
  filter: QueueFilter,
  count: number,
  watcher: Watcher<Case[]>,
): () => void {
  const order =
    filter === "closed"
      ? [where("state", "==", "closed"), orderBy("closedAt", "desc")]
      : [where("state", "==", "open"), orderBy("emergency", "desc"), orderBy("openedAt")];
  const kind = filter === "reports" || filter === "flags" ? [where("holds", "array-contains", filter)] : [];
  return watchList(onCampus(desk, "cases", ...kind, ...order, limit(count)), caseSchema, watcher);
}

export function watchEmergencies(desk: Desk, watcher: Watcher<Case[]>): () => void {
  const urgent = [where("state", "==", "open"), where("emergency", "==", true)];
  const newest = onCampus(
    desk,
    "cases",
    ...urgent,
    orderBy("openedAt", "desc"),
    limit(limits.moderationPage),
  );
  return watchList(newest, caseSchema, watcher);
}

/** Stops one past `limits.queueCount`, so that a long queue costs no more than a short one. */
export async function countOpenCases(desk: Desk): Promise<number> {
  const open = onCampus(desk, "cases", where("state", "==", "open"), limit(limits.queueCount + 1));
  return (await getCountFromServer(open)).data().count;
}

/** A case with its evidence, or null if this campus has none by that id. It never runs ahead of its evidence. */
export function watchCaseFile(
  desk: Desk,
  caseId: string,
  { next, error }: Watcher<CaseFile | null>,
): () => void {
  let parts: { cases?: Case[]; flags?: Flag[]; reports?: Report[] } = {};
  function hear(news: typeof parts): void {
    parts = { ...parts, ...news };
    const { cases, flags, reports } = parts;
    if (!cases || !flags || !reports) return;
    const [item] = cases;
    const filed = reports.filter(({ source }) => source === "student");
    if (!item) next(null);
    else if (flags.length >= item.flagCount && filed.length >= item.reportCount)
      next({ item, flags, reports });
  }
  const part = (name: string, field = "caseId"): Query => onCampus(desk, name, where(field, "==", caseId));
  const stops = [
    watchList(part("cases", "id"), caseSchema, { next: (cases) => hear({ cases }), error }),
    watchList(part("flags"), flagSchema, { next: (flags) => hear({ flags }), error }),
    watchList(part("reports"), reportSchema, { next: (reports) => hear({ reports }), error }),
  ];
  return () => stops.forEach((stop) => stop());
}

export function watchAuditLog(desk: Desk, count: number, watcher: Watcher<AuditEntry[]>): () => void {
  const newest = onCampus(desk, "auditLog", orderBy("createdAt", "desc"), limit(count));
  return watchList(newest, auditEntrySchema, watcher);
}

/** Leaves out any that an editor has mistyped in the console, as the students' list does. */
export function watchOwnResources(desk: Desk, { next, error }: Watcher<Resource[]>): () => void {
  return watchList(onCampus(desk, "resources"), resourceSchema.nullable().catch(null), {
    next: (resources) => next(resources.filter((resource) => resource !== null)),
    error,
  });
}
