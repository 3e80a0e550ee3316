import type { Case, Review } from "@porchlight/domain/moderation";
import { isEmergency, needsCare } from "@porchlight/domain/review";
import { reasonLabels } from "@/features/report/reasons";
import type { Tone } from "@/theme/tokens";
import { counted, dotted } from "../wording";

type Tag = { label: string; tone: Tone };

const levelTags = {
  emergency: { label: "Emergency", tone: "alarm" },
  concerning: { label: "Concerning", tone: "action" },
  toxic: { label: "Toxic", tone: "muted" },
} satisfies Record<string, Tag>;

function urgency(review: Review): number {
  if (!review.open) return Number(review.sanction !== null);
  return 2 + Number(needsCare(review)) + Number(isEmergency(review));
}

/** The student who most needs a moderator comes first. */
export function reviewsByUrgency(item: Case): Review[] {
  return [...item.reviews].sort((a, b) => urgency(b) - urgency(a));
}

export function nameIn(item: Case, userId: string): string {
  return item.people.find((person) => person.userId === userId)?.username ?? "a moderator";
}

export function tagOf(review: Review): Tag {
  if (!review.open) {
    const shared = review.shared && "shared";
    if (review.sanction === "suspend") return { label: dotted("Suspended", shared), tone: "alarm" };
    if (review.sanction === "warn") return { label: dotted("Warned", shared), tone: "lamp" };
    return review.careSent
      ? { label: "Resources sent", tone: "live" }
      : { label: "Dismissed", tone: "muted" };
  }
  if (isEmergency(review)) return levelTags.emergency;
  const [reason] = review.reasons;
  if (!reason) return needsCare(review) ? levelTags.concerning : levelTags.toxic;
  return {
    label: dotted("Report", reasonLabels[reason].toLowerCase()),
    tone: reason === "spam" ? "muted" : "lamp",
  };
}

/** What an item's card in the queue says. */
export function summaryOf(item: Case, now: number): Tag & { names: string; counts: string } {
  const reviews = reviewsByUrgency(item).filter(({ open }) => open || item.state === "closed");
  const { label, tone } = reviews[0] ? tagOf(reviews[0]) : levelTags.concerning;
  return {
    tone,
    label: dotted(label, now < item.liveUntil && "chat is live"),
    names: reviews.map(({ userId }) => nameIn(item, userId)).join(" and "),
    counts: [
      item.reportCount && counted(item.reportCount, "report"),
      item.flagCount && counted(item.flagCount, "flag"),
    ]
      .filter(Boolean)
      .join(", "),
  };
}
