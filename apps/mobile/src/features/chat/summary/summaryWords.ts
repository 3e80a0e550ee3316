import type { SummaryView } from "@porchlight/domain/activity";
import { minutesOf } from "@porchlight/domain/helpingTime";

const headlines: Record<SummaryView["ending"], string> = {
  left: "This chat has ended",
  time: "Time’s up for this chat",
  moderator: "A moderator closed this chat",
};

function lengthInWords(seconds: number): string {
  const minutes = minutesOf(seconds);
  if (minutes === 0) return "Under a minute";
  return minutes === 1 ? "1 minute" : `${minutes} minutes`;
}

export function summaryWords({
  ending,
  seconds,
  peer,
  side,
}: SummaryView): Record<"headline" | "detail" | "later", string> {
  return {
    headline: headlines[ending],
    detail: `${lengthInWords(seconds)} with ${peer.username}`,
    later:
      side === "seeker"
        ? "You can ask for another chat whenever you like. It may be with someone new."
        : "Thank you for listening. You can help again, or ask for a chat yourself, whenever you like.",
  };
}
