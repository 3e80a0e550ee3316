import type { Sanction, Standing } from "@porchlight/domain/moderation";
import { Refusal } from "@porchlight/domain/refusal";
import { unlessDeleted, type User } from "@porchlight/domain/user";
import { union } from "es-toolkit";
import { findStudent } from "../account/student";
import { withdraw } from "../account/withdraw";
import type { Change } from "../store/change";
import type { MailboxClaim } from "../store/collections";

/** The status that a mailbox's record gives its account, a new one included. */
export function statusOf({ suspended, warningUnread }: MailboxClaim): User["status"] {
  if (suspended) return "suspended";
  return warningUnread ? "warned" : "active";
}

/** Undefined once a deleted account has been forgotten. */
export async function findMailbox(change: Change, userId: string): Promise<MailboxClaim | undefined> {
  const [user] = await change.read(change.store.users.doc(userId));
  if (!user?.mailboxId) return undefined;
  const [mailbox] = await change.read(change.store.mailboxes.doc(user.mailboxId));
  return mailbox;
}

export async function standingOf(change: Change, userId: string, mailbox?: MailboxClaim): Promise<Standing> {
  const [user] = await change.read(change.store.users.doc(userId));
  return {
    userId,
    username: user?.username ?? null,
    avatarId: unlessDeleted(user)?.avatarId ?? null,
    deleted: !user || user.status === "deleted",
    suspended: mailbox?.suspended ?? false,
    warnedAt: mailbox?.warnedAt ?? [],
    decidedAt: mailbox?.listing?.decidedAt ?? null,
  };
}

/** Writes a decision on the student's mailbox, and on whichever account that mailbox has by now. */
export async function decideStanding(
  change: Change,
  { campusId, userId }: { campusId: string; userId: string },
  decision: Sanction | "reinstate",
): Promise<void> {
  const mailbox = await findMailbox(change, userId);
  if (!mailbox) throw new Refusal("account_gone");
  if (decision === "warn") {
    mailbox.warnedAt.push(change.now);
    mailbox.warningUnread = true;
  } else mailbox.suspended = decision === "suspend";
  const hasRecord = mailbox.suspended || mailbox.warnedAt.length > 0;
  mailbox.listing = hasRecord ? { campusId, decidedAt: change.now } : null;

  const student = await findStudent(change, mailbox.userId);
  if (!student) return;
  const { user, activity } = student;
  user.status = statusOf(mailbox);
  activity.barred = mailbox.suspended;
  // No alert goes with a warning: its timing would point at the chat that has just ended.
  if (decision === "warn") activity.notices = union(activity.notices, ["warning"]);
  if (decision !== "suspend") return;
  await withdraw(change, student);
  activity.summary = null;
}
