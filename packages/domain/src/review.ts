import type { Case, CaseAction, Flag, Review } from "./moderation";
import type { ReportReason } from "./report";
import type { UserRecord } from "./user";

export type CaseSubject = Pick<Case, "id" | "campusId" | "topicId" | "people" | "liveUntil">;

/** A flag or a report about one student. */
export type Evidence = { userId: string } & ({ level: Flag["level"] } | { reason: ReportReason });

export function mayModerate(user: UserRecord): boolean {
  return (user.status === "active" || user.status === "warned") && user.role === "moderator";
}

export function blankCase(subject: CaseSubject): Case {
  return {
    ...subject,
    reviews: [],
    version: 0,
    flagCount: 0,
    reportCount: 0,
    openedAt: 0,
    state: "closed",
    closedAt: null,
    emergency: false,
    holds: [],
    subjectIds: [],
  };
}

/** Empty for a peer about whom nothing has come in. */
export function reviewOf(item: Case, userId: string): Review {
  const blank = {
    userId,
    open: false,
    levels: [],
    reasons: [],
    careSent: false,
    sanction: null,
    shared: false,
  };
  return item.reviews.find((review) => review.userId === userId) ?? blank;
}

/** A self-harm report ends the chat and so leaves that student alone, which makes it an emergency. */
export function isEmergency({ levels, reasons }: Review): boolean {
  return levels.includes("emergency") || reasons.includes("self_harm");
}

export function needsCare(review: Review): boolean {
  return isEmergency(review) || review.levels.includes("concerning");
}

function withReview(item: Case, review: Review, now: number): Case {
  const reviews = [...item.reviews.filter(({ userId }) => userId !== review.userId), review];
  const open = reviews.filter((each) => each.open);
  const counts = { reports: item.reportCount, flags: item.flagCount };
  return {
    ...item,
    reviews,
    version: item.version + 1,
    emergency: open.some(isEmergency),
    holds: (["reports", "flags"] as const).filter((kind) => counts[kind] > 0),
    subjectIds: reviews.map(({ userId }) => userId),
    ...(open.length > 0
      ? { state: "open", openedAt: item.state === "open" ? item.openedAt : now, closedAt: null }
      : { state: "closed", closedAt: item.closedAt ?? now }),
  };
}

export function afterEvidence(item: Case, evidence: Evidence, now: number): Case {
  const earlier = reviewOf(item, evidence.userId);
  const review = earlier.open ? earlier : { ...earlier, open: true, levels: [], reasons: [] };
  const isFlag = "level" in evidence;
  const news = {
    ...review,
    levels: isFlag ? [evidence.level] : [],
    reasons: isFlag ? [] : [evidence.reason],
  };
  return withReview(
    { ...item, flagCount: item.flagCount + Number(isFlag), reportCount: item.reportCount + Number(!isFlag) },
    {
      ...review,
      levels: [...new Set([...review.levels, ...news.levels])],
      reasons: [...new Set([...review.reasons, ...news.reasons])],
      // A new sign of crisis can be answered anew.
      careSent: earlier.open && earlier.careSent && !needsCare(news),
    },
    now,
  );
}

/** What a moderator can do about one student. A decision can later be made firmer, but never repeated. */
export function allowedActions(item: Case, userId: string, now: number): Record<CaseAction, boolean> {
  const review = reviewOf(item, userId);
  return {
    dismiss: review.open,
    warn: review.open || review.sanction === null,
    suspend: review.open || review.sanction !== "suspend",
    share: review.sanction !== null && !review.shared,
    care: needsCare(review) && !review.careSent,
    close_chat: now < item.liveUntil,
  };
}

const effects: Record<Exclude<CaseAction, "close_chat">, Partial<Review>> = {
  dismiss: { open: false },
  warn: { open: false, sanction: "warn", shared: false },
  suspend: { open: false, sanction: "suspend", shared: false },
  share: { shared: true },
  care: { careSent: true },
};

export function afterAction(item: Case, userId: string, action: CaseAction, now: number): Case {
  if (action === "close_chat") return { ...item, liveUntil: 0, version: item.version + 1 };
  return withReview(item, { ...reviewOf(item, userId), ...effects[action] }, now);
}
