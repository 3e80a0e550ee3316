import { limits } from "@porchlight/domain/limits";
import { type ChatRequest, helperKeys, suits } from "@porchlight/domain/matching";
import type { User } from "@porchlight/domain/user";
import { chunk, uniq } from "es-toolkit";
import { findStudent } from "../account/student";
import { setDeadline } from "../deadlines/setDeadline";
import type { Services } from "../services";
import { attempt } from "../store/attempt";
import type { Change } from "../store/change";
import { collectionsOf } from "../store/collections";
import { eachDocument } from "../store/pages";
import { areKeptApart } from "./blocks";
import { findRankedHelperIds } from "./candidates";
import { refreshRoster } from "./roster";

const MOST_IN_ONE_FILTER = 30;

/** The index only suggests a helper: their own documents decide, in the write that claims them. */
async function claim(
  change: Change,
  { id, seekerId }: ChatRequest,
  helperId: string,
): Promise<"offered" | "unsuited" | "gone"> {
  const { store, services, now } = change;
  const [[request, seeker], helper] = await Promise.all([
    change.read(store.requests.doc(id), store.activity.doc(seekerId)),
    findStudent(change, helperId),
  ]);
  if (request?.state !== "pending" || now >= request.expiresAt || !seeker?.request) return "gone";
  if (!helper) return "unsuited";
  refreshRoster(change, helper.user, helper.activity, helper.roster);
  if (!suits(request, helperId, helper.roster.keys)) return "unsuited";
  if (await areKeptApart(change, request.seekerMailboxId, helper.user.mailboxId)) return "unsuited";

  const expiresAt = Math.min(now + limits.offerMs, request.expiresAt);
  Object.assign(request, {
    state: "offered",
    offeredTo: helperId,
    offerExpiresAt: expiresAt,
  } satisfies Partial<ChatRequest>);
  setDeadline(change, request, expiresAt);
  seeker.request.askingUntil = expiresAt;
  helper.activity.offer = { id, topicId: request.topicId, note: request.note, expiresAt };
  change.afterWrite.push(() => services.push.send(helperId, { kind: "offer", id, expiresAt }));
  return "offered";
}

/** Offers a pending request to the best helper, and returns who that was. */
export async function offerNext(services: Services, request: ChatRequest): Promise<string | null> {
  if (request.state !== "pending") return null;
  for await (const helperId of findRankedHelperIds(services.db, request)) {
    if (request.declinedBy.includes(helperId)) continue;
    const { result } = await attempt(services, (change) => claim(change, request, helperId));
    if (result !== "unsuited") return result === "offered" ? helperId : null;
  }
  return null;
}

/**
 * Tries the waiting requests that newly free helpers suit, oldest first, until those helpers are taken.
 * The two whom a chat frees share one pass, or a newer request could take the only one who suits an older.
 */
export async function serveWaiting(services: Services, campusId: string, helpers: User[]): Promise<void> {
  const store = collectionsOf(services.db);
  const waiting = store.requests
    .where("campusId", "==", campusId)
    .where("state", "==", "pending")
    .orderBy("createdAt");
  const free = new Map(helpers.map((helper) => [helper.authId, helperKeys(helper)]));

  for (const topics of chunk(uniq(helpers.flatMap((helper) => helper.topics)), MOST_IN_ONE_FILTER)) {
    for await (const doc of eachDocument(waiting.where("topicId", "in", topics), 10)) {
      const request = doc.data();
      const suited = [...free].filter(([uid, keys]) => suits(request, uid, keys));
      if (suited.length === 0) continue;
      const chosen = await offerNext(services, request);
      for (const [uid] of suited) {
        if (uid === chosen || !(await store.roster.doc(uid).get()).data()?.keys.length) free.delete(uid);
      }
      if (free.size === 0) return;
    }
  }
}
