import { limits } from "@porchlight/domain/limits";
import { type ChatRequest, helperKeys, suits } from "@porchlight/domain/matching";
import type { User } from "@porchlight/domain/user";
import { findStudent } from "../account/student";
import type { Services } from "../services";
import { attempt } from "../store/attempt";
import type { Change } from "../store/change";
import { collectionsOf } from "../store/collections";
import { eachDocument } from "../store/pages";
import { areKeptApart } from "./blocks";
import { rankedHelperIds } from "./candidates";
import { refreshRoster } from "./roster";
import { setDeadline } from "../deadlines/setDeadline";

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
  for await (const helperId of rankedHelperIds(services.db, request)) {
    if (request.declinedBy.includes(helperId)) continue;
    const { result } = await attempt(services, (change) => claim(change, request, helperId));
    if (result !== "unsuited") return result === "offered" ? helperId : null;
  }
  return null;
}

/** Tries the waiting requests that a newly free helper suits, oldest first, until the helper is taken. */
export async function serveWaiting(services: Services, helper: User): Promise<void> {
  const store = collectionsOf(services.db);
  const waiting = store.requests
    .where("campusId", "==", helper.campusId)
    .where("state", "==", "pending")
    .where("topicId", "in", helper.topics)
    .orderBy("createdAt");
  const keys = helperKeys(helper);
  for await (const doc of eachDocument(waiting, 10)) {
    if (!suits(doc.data(), helper.authId, keys)) continue;
    if ((await offerNext(services, doc.data())) === helper.authId) return;
    const entry = await store.roster.doc(helper.authId).get();
    if (!entry.data()?.keys.length) return;
  }
}
