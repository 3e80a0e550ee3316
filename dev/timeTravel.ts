import { settleDue } from "@porchlight/functions/deadlines/settleDue";
import type { Services } from "@porchlight/functions/services";
import { attempt } from "@porchlight/functions/store/attempt";
import type { Change } from "@porchlight/functions/store/change";
import { compact, isPlainObject, uniq } from "es-toolkit";
import type { DocumentData } from "firebase-admin/firestore";

/** Moves every time in a document back: the fields named …At, …Until and …Times. */
export function moveBack(fields: DocumentData, ms: number): void {
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === "number" && value > 0 && /^at$|At$|Until$/.test(name)) fields[name] = value - ms;
    else if (Array.isArray(value) && name.endsWith("Times"))
      fields[name] = value.map((at: number) => at - ms);
    else if (Array.isArray(value) || isPlainObject(value)) moveBack(value, ms);
  }
}

/** The drafts of a student's request, offer and chat, and of everyone who shares them. */
async function surroundings(
  change: Change,
  uid: string,
): Promise<{ deadlines: number[]; all: DocumentData[] }> {
  const { store } = change;
  const [activity] = await change.read(store.activity.doc(uid));
  const requestIds = compact([activity?.request?.id, activity?.offer?.id]);
  const chatIds = compact([activity?.chat?.id, activity?.summary?.id]);
  const requests = compact(await change.read(...requestIds.map((id) => store.requests.doc(id))));
  const chats = compact(await change.read(...chatIds.map((id) => store.chats.doc(id))));
  const uids = uniq(
    compact([
      uid,
      ...requests.flatMap(({ state, seekerId, offeredTo }) =>
        state === "offered" ? [seekerId, offeredTo] : [],
      ),
      ...chats.flatMap(({ endedAt, seekerId, helperId }) => (endedAt === null ? [seekerId, helperId] : [])),
    ]),
  );
  const views = await change.read(
    ...uids.map((id) => store.activity.doc(id)),
    ...chats.flatMap(({ id, seekerId, helperId }) =>
      [seekerId, helperId].map((peer) => store.senders(id).doc(peer)),
    ),
  );
  const deadlines = [
    ...requests.map(({ state, expiresAt, dueAt }) => (state === "pending" ? expiresAt : dueAt)),
    ...chats.map(({ dueAt }) => dueAt),
  ];
  return { deadlines, all: [...requests, ...chats, ...compact(views)] };
}

async function skip(services: Services, uid: string, distance: (dueIn: number[]) => number): Promise<void> {
  await attempt(services, async (change) => {
    const { deadlines, all } = await surroundings(change, uid);
    const ms = distance(deadlines.map((at) => at - change.now));
    for (const draft of all) moveBack(draft, ms);
  });
}

/** As if `ms` had passed for a student's request, offer or chat, with no timer having fired yet. */
export function ageBy(services: Services, uid: string, ms: number): Promise<void> {
  return skip(services, uid, () => ms);
}

/** As if `ms` had passed for a student's request, offer or chat. */
export async function skipAhead(services: Services, uid: string, ms: number): Promise<void> {
  await ageBy(services, uid, ms);
  await settleDue(services);
}

export async function skipToNextDeadline(services: Services, uid: string): Promise<void> {
  await skip(services, uid, (dueIn) => (dueIn.length > 0 ? Math.max(0, Math.min(...dueIn)) : 0));
  await settleDue(services);
}
