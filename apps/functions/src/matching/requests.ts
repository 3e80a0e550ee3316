import type { Activity } from "@porchlight/domain/activity";
import { limits, SECOND_MS } from "@porchlight/domain/limits";
import { type ChatRequest, isOpen } from "@porchlight/domain/matching";
import { findStudent } from "../account/student";
import { setDeadline } from "../deadlines/setDeadline";
import type { Change } from "../store/change";

type OfferOutcome = NonNullable<Activity["lastOffer"]>["outcome"];

/** Leaves a request to be matched after this write, and again at its next deadline should that fail. */
export function leavePending(change: Change, request: ChatRequest): void {
  request.state = "pending";
  request.offeredTo = null;
  request.offerExpiresAt = null;
  setDeadline(change, request, Math.min(change.now + limits.rematchMs, request.expiresAt));
  change.rematch.requests.add(request);
}

async function closeOffer(change: Change, request: ChatRequest, outcome: OfferOutcome): Promise<void> {
  const helper = request.offeredTo ? await findStudent(change, request.offeredTo) : undefined;
  if (helper?.activity.offer?.id !== request.id) return;
  const { user, activity, roster } = helper;
  activity.offer = null;
  activity.lastOffer = { id: request.id, outcome };
  if (outcome === "cancelled") return;
  roster.missedOffers = outcome === "expired" ? roster.missedOffers + 1 : 0;
  if (roster.missedOffers >= limits.missedOffers) {
    user.helperAvailable = false;
    user.lightOffReason = "missed_offers";
  }
}

/** Ends the open offer, never to return to that helper, and moves on to the next. */
export async function takeOfferBack(
  change: Change,
  request: ChatRequest,
  outcome: Exclude<OfferOutcome, "accepted">,
): Promise<void> {
  if (request.state !== "offered" || !request.offeredTo) return;
  request.declinedBy.push(request.offeredTo);
  await closeOffer(change, request, outcome);
  leavePending(change, request);
}

export async function closeRequest(
  change: Change,
  request: ChatRequest,
  state: "matched" | "cancelled" | "expired",
): Promise<void> {
  if (!isOpen(request)) return;
  const matched = state === "matched";
  const [seeker] = await Promise.all([
    findStudent(change, request.seekerId),
    closeOffer(change, request, matched ? "accepted" : "cancelled"),
  ]);
  if (seeker?.activity.request?.id === request.id) {
    seeker.activity.request = state === "expired" ? { ...seeker.activity.request, state } : null;
  }
  request.state = state;
  request.dueAt = change.now + limits.closedRequestMs;

  const { id, campusId, topicId, createdAt } = request;
  const waitSeconds = matched ? Math.round((change.now - createdAt) / SECOND_MS) : 0;
  change.put(change.store.tallies.doc(id), {
    campusId,
    topicId,
    createdAt,
    matched: matched ? 1 : 0,
    waitSeconds,
    helpingSeconds: 0,
  });
}

/** Does whatever the clock has made due for a request. */
export async function settleRequest(change: Change, id: string): Promise<void> {
  const { store, now } = change;
  const [request] = await change.read(store.requests.doc(id));
  if (!request || now < request.dueAt) return;
  if (!isOpen(request)) {
    const [activity] = await change.read(store.activity.doc(request.seekerId));
    if (activity?.request?.id === id) activity.request = null;
    change.remove(store.requests.doc(id));
  } else if (now >= request.expiresAt) await closeRequest(change, request, "expired");
  else if (request.state === "offered") await takeOfferBack(change, request, "expired");
  else leavePending(change, request);
}

/** Takes a student's open offer from them, since they can no longer accept it. */
export async function dropOffer(change: Change, activity: Activity): Promise<void> {
  if (!activity.offer) return;
  const [request] = await change.read(change.store.requests.doc(activity.offer.id));
  if (request) await takeOfferBack(change, request, "cancelled");
  // If the offer moved on between the two reads, this edit makes the step conflict and run again.
  activity.offer = null;
}

/** Cancels a student's waiting request, or clears an expired one from view. */
export async function dropRequest(change: Change, activity: Activity): Promise<void> {
  if (!activity.request) return;
  const [request] = await change.read(change.store.requests.doc(activity.request.id));
  if (request) await closeRequest(change, request, "cancelled");
  activity.request = null;
}
