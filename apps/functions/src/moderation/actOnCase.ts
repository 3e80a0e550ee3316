import { afterEnding } from "@porchlight/domain/chat";
import type { Case, CaseAction, Report, Sanction } from "@porchlight/domain/moderation";
import { Refusal } from "@porchlight/domain/refusal";
import { afterAction, allowedActions, reviewOf } from "@porchlight/domain/review";
import type { User } from "@porchlight/domain/user";
import type { DocumentReference } from "firebase-admin/firestore";
import { findStudent } from "../account/student";
import { saveChat } from "../chat/lifecycle";
import type { Handler } from "../handler";
import type { Change } from "../store/change";
import { asModerator, audit, loadCase } from "./moderator";
import { sendCare } from "./notices";
import { decideStanding, findMailbox } from "./standing";

type Target = { item: Case; userId: string; moderator: User };

async function reportsOn(
  { store }: Change,
  { item, userId }: Target,
  state: Report["state"],
): Promise<DocumentReference<Report>[]> {
  const { docs } = await store.reports.where("caseId", "==", item.id).select("reportedId", "state").get();
  return docs
    .filter((doc) => doc.get("reportedId") === userId && doc.get("state") === state)
    .map(({ id }) => store.reports.doc(id));
}

async function markFlagsReviewed(change: Change, { item, userId }: Target): Promise<void> {
  const { flags } = change.store;
  const { docs } = await flags.where("caseId", "==", item.id).select("userId", "reviewed").get();
  for (const doc of docs) {
    if (doc.get("userId") === userId && !doc.get("reviewed"))
      change.patch(flags.doc(doc.id), { reviewed: true });
  }
}

async function decide(change: Change, target: Target, action: Sanction | null): Promise<void> {
  const { item, userId, moderator } = target;
  const { campusId } = item;
  const [open] = await Promise.all([reportsOn(change, target, "open"), markFlagsReviewed(change, target)]);
  for (const ref of open) change.patch(ref, { state: action ? "actioned" : "dismissed", action });
  if (!action) return;
  await decideStanding(change, { campusId, userId }, action);
  if (open.length > 0) return;

  // Only a report can be shared with the university, so acting on a flag makes one.
  const ref = change.store.reports.doc();
  change.put(ref, {
    id: ref.id,
    campusId,
    caseId: item.id,
    source: "moderator",
    reporterId: moderator.authId,
    reportedId: userId,
    reason: reviewOf(item, userId).levels.includes("toxic") ? "toxic" : "other",
    details: null,
    excerpt: [],
    state: "actioned",
    action,
    sharedWithUniversity: false,
    createdAt: change.now,
  });
}

const steps: Record<CaseAction, (change: Change, target: Target) => Promise<void>> = {
  dismiss: (change, target) => decide(change, target, null),
  warn: (change, target) => decide(change, target, "warn"),
  suspend: (change, target) => decide(change, target, "suspend"),
  async share(change, target) {
    for (const ref of await reportsOn(change, target, "actioned"))
      change.patch(ref, { sharedWithUniversity: true });
  },
  async care(change, { userId }) {
    const mailbox = await findMailbox(change, userId);
    const student = mailbox && (await findStudent(change, mailbox.userId));
    if (!student) throw new Refusal("account_gone");
    sendCare(change, student);
  },
  async close_chat(change, { item }) {
    const [chat] = await change.read(change.store.chats.doc(item.id));
    if (chat) await saveChat(change, chat, afterEnding(chat, change.now, "closed_by_moderator"));
  },
};

/** Every flag, report and action writes the case, so of two that cross, only the first applies as it was meant. */
export const actOnCase: Handler<"actOnCase"> = (services, caller, { caseId, version, userId, action }) =>
  asModerator(services, caller, async (change, moderator) => {
    const item = await loadCase(change, moderator, caseId);
    const person = item.people.find((each) => each.userId === userId);
    if (!person) throw new Refusal("invalid");
    if (item.people.some((each) => each.userId === caller.uid)) throw new Refusal("own_case");
    if (item.version !== version) throw new Refusal("case_changed");
    if (!allowedActions(item, userId, change.now)[action]) throw new Refusal("case_settled");

    await steps[action](change, { item, userId, moderator });
    audit(change, moderator, { action, about: person.username, caseId });
    return change.put(change.store.cases.doc(caseId), afterAction(item, userId, action, change.now)).version;
  });
