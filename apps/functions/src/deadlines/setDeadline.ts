import type { Change } from "../store/change";

/** Sets a deadline that someone is watching, and asks to be woken for it. Others wait for the next sweep. */
export function setDeadline(change: Change, draft: { dueAt: number }, dueAt: number): void {
  if (draft.dueAt === dueAt) return;
  draft.dueAt = dueAt;
  change.afterWrite.push(() => change.services.scheduler.wakeAt(dueAt));
}
