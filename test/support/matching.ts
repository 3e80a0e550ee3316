import { loadStudent } from "@porchlight/functions/account/student";
import { withdraw } from "@porchlight/functions/account/withdraw";
import { commit } from "@porchlight/functions/commit";
import { settleDue } from "@porchlight/functions/deadlines/settleDue";
import { attempt } from "@porchlight/functions/store/attempt";
import { collectionsOf } from "@porchlight/functions/store/collections";
import { moveBack } from "../../dev/timeTravel";
import { services } from "./services";

export const store = collectionsOf(services.db);

export async function storedRequest({ id }: { id: string }) {
  return (await store.requests.doc(id).get()).data()!;
}

/** What the server holds now, which a student's listener may not have heard yet. */
export async function storedActivity({ uid }: { uid: string }) {
  return (await store.activity.doc(uid).get()).data()!;
}

/** The uid of whoever holds the request's offer. A call has finished matching by the time it answers. */
export async function holderOf(request: { id: string }) {
  const { state, offeredTo } = await storedRequest(request);
  return state === "offered" ? offeredTo : null;
}

/** As if `ms` had passed for a student's lease, recent chats and recent requests. */
export async function ageRoster({ uid }: { uid: string }, ms: number, server = services) {
  await attempt(server, async (change) => moveBack((await change.read(store.roster.doc(uid)))[0]!, ms));
  await settleDue(server);
}

/** What a moderator's suspension does to matching, without the report that would lead to it. */
export function suspend({ uid }: { uid: string }, server = services) {
  return commit(server, async (change) => {
    const student = await loadStudent(change, uid);
    student.user.status = "suspended";
    student.activity.barred = true;
    await withdraw(change, student);
  });
}
