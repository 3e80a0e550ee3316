import { createHash } from "node:crypto";
import { HOUR_MS, limits } from "@porchlight/domain/limits";
import { anyone, wantsOf } from "@porchlight/domain/matching";
import type { RefusalReason } from "@porchlight/domain/refusal";
import { lengthOf } from "@porchlight/domain/text";
import { loadChatter, loadStudent, type Student } from "../account/student";
import { settleChat } from "../chat/lifecycle";
import { commit } from "../commit";
import type { Handler } from "../handler";
import { flagNote } from "../moderation/flags";
import { screenText } from "../safety/screenText";
import type { Change } from "../store/change";
import { dropOffer, dropRequest, leavePending, settleRequest } from "./requests";

/** An id that repeats for the same parts, that nobody else can claim, and that shows no uid. */
function idFrom(...parts: (string | number)[]): string {
  return createHash("sha256").update(parts.join("|")).digest("hex").slice(0, 24);
}

async function reasonToWait(change: Change, { activity, roster }: Student): Promise<RefusalReason | null> {
  if (activity.request) await settleRequest(change, activity.request.id);
  if (activity.chat) await settleChat(change, activity.chat.id);
  if (activity.request?.state === "waiting") return "already_waiting";
  if (activity.chat) return "already_chatting";
  roster.requestTimes = roster.requestTimes.filter((at) => change.now < at + HOUR_MS);
  return roster.requestTimes.length < limits.requestsPerHour ? null : "request_rate";
}

export const requestChat: Handler<"requestChat"> = (
  services,
  { uid },
  { attemptId, topicId, note, skipPreferences },
) =>
  commit(services, async (change) => {
    const { store, now } = change;
    const id = idFrom(uid, attemptId);
    const [seeker, [repeated, topic, tally]] = await Promise.all([
      loadChatter(change, uid),
      change.read(store.requests.doc(id), store.topics.doc(topicId), store.tallies.doc(id)),
    ]);
    const { user, activity, roster } = seeker;
    const verdict = await screenText(services.db, user.campusId, note);
    const { crisis } = verdict;
    // A tally outlives its request, so an id never serves twice.
    if (repeated || tally) return { refusal: null, crisis };

    let refusal = await reasonToWait(change, seeker);
    if (!topic) refusal ??= "unknown_topic";
    // A retry sends the note as it was masked, which may have made it longer.
    if (lengthOf(note) > limits.noteLength && note !== activity.request?.note) refusal ??= "note_too_long";
    if (verdict.withheld) refusal ??= "note_toxic";
    // An hour's refused notes share one case, so that they cannot flood the queue.
    await flagNote(change, {
      caseId: refusal ? idFrom(uid, Math.floor(now / HOUR_MS)) : id,
      noteId: id,
      topicId,
      user,
      verdict,
    });
    if (refusal) return { refusal, crisis };

    // Someone who needs to talk comes before the offer that they hold.
    await dropOffer(change, activity);
    const wants = skipPreferences ? anyone : wantsOf(user);
    const shared = {
      id,
      topicId,
      note: verdict.body || null,
      createdAt: now,
      expiresAt: now + limits.requestMs,
    };
    const request = change.put(store.requests.doc(id), {
      ...shared,
      seekerId: uid,
      seekerMailboxId: user.mailboxId,
      campusId: user.campusId,
      wants,
      state: "pending",
      offeredTo: null,
      offerExpiresAt: null,
      declinedBy: [],
      hasCase: crisis !== "none",
      dueAt: now,
    });
    leavePending(change, request);
    roster.requestTimes.push(now);
    const usedPreferences = wants.gender !== null || wants.languages !== null;
    activity.request = { ...shared, state: "waiting", askingUntil: now, crisis, usedPreferences };
    return { refusal: null, crisis };
  });

export const cancelRequest: Handler<"cancelRequest"> = (services, { uid }, { requestId }) =>
  commit(services, async (change) => {
    const { activity } = await loadStudent(change, uid);
    if (activity.request?.id === requestId) await dropRequest(change, activity);
  });
