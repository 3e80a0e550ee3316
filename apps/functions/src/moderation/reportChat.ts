import { afterEnding, type Chat, otherSide, uidOn } from "@porchlight/domain/chat";
import type { ExcerptLine } from "@porchlight/domain/moderation";
import { Refusal } from "@porchlight/domain/refusal";
import { keepsApart } from "@porchlight/domain/report";
import { loadChatter } from "../account/student";
import { noteOnSummary } from "../chat/afterwards";
import { loadOwnChat, saveChat } from "../chat/lifecycle";
import { commit } from "../commit";
import type { Handler } from "../handler";
import { keepApart } from "../matching/blocks";
import { screenText } from "../safety/screenText";
import { chatAsSubject, openCase } from "./cases";
import { excerptOf } from "./excerpt";

const LINES_BEFORE_REPORT = 100;

/** What is reported may be the request's note. */
function noteOf({ id, note, startedAt }: Chat): ExcerptLine[] {
  return note
    ? [{ id, side: "seeker", body: note, delivery: "delivered", marks: [], createdAt: startedAt }]
    : [];
}

export const reportChat: Handler<"reportChat"> = (services, { uid }, { chatId, reason, details: typed }) =>
  commit(services, async (change) => {
    const { store, now } = change;
    const [{ chat, side }] = await Promise.all([loadOwnChat(change, uid, chatId), loadChatter(change, uid)]);
    // Masked like a message, since no moderator may see an address.
    const { body: details } = await screenText(services.db, chat.campusId, typed);
    const ref = store.reports.doc(`${chatId}_${side}`);
    const [earlier] = await change.read(ref);
    if (earlier?.reason === reason && (earlier.details ?? "") === details) return;
    if (earlier) throw new Refusal("already_reported");

    const reportedId = uidOn(chat, otherSide(side));
    change.put(ref, {
      id: ref.id,
      campusId: chat.campusId,
      caseId: chatId,
      source: "student",
      reporterId: uid,
      reportedId,
      reason,
      details: details || null,
      excerpt: [...noteOf(chat), ...(await excerptOf(store, chat, LINES_BEFORE_REPORT))],
      state: "open",
      action: null,
      sharedWithUniversity: false,
      createdAt: now,
    });
    await saveChat(change, chat, afterEnding(chat, now));
    await openCase(change, chatAsSubject(chat, now), { userId: reportedId, reason });
    await noteOnSummary(change, uid, chatId, { reported: true });

    if (!keepsApart(reason)) return;
    await keepApart(change, chat);
    await noteOnSummary(change, uid, chatId, { blocked: true });
  });
