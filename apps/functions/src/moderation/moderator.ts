import type { AuditEntry, Case } from "@porchlight/domain/moderation";
import { Refusal } from "@porchlight/domain/refusal";
import { mayModerate } from "@porchlight/domain/review";
import type { User } from "@porchlight/domain/user";
import { commit } from "../commit";
import type { Caller } from "../handler";
import type { Services } from "../services";
import type { Change } from "../store/change";

/** Runs a step for a moderator. The role is read anew each time, so taking it away bites at once. */
export function asModerator<Result>(
  services: Services,
  { uid }: Caller,
  step: (change: Change, moderator: User) => Promise<Result>,
): Promise<Result> {
  return commit(services, async (change) => {
    const [user] = await change.read(change.store.users.doc(uid));
    if (!user || user.status === "deleted" || !mayModerate(user)) throw new Refusal("not_allowed");
    return step(change, user);
  });
}

/** Another campus's case gets the same answer as one that does not exist. */
export async function loadCase(change: Change, moderator: User, caseId: string): Promise<Case> {
  const [item] = await change.read(change.store.cases.doc(caseId));
  if (item?.campusId !== moderator.campusId) throw new Refusal("not_allowed");
  return item;
}

export function audit(
  change: Change,
  moderator: User,
  entry: Pick<AuditEntry, "action" | "about"> & { caseId?: string },
): void {
  const ref = change.store.auditLog.doc();
  change.put(ref, {
    caseId: null,
    ...entry,
    id: ref.id,
    campusId: moderator.campusId,
    moderatorId: moderator.authId,
    moderatorName: moderator.username,
    createdAt: change.now,
  });
}
