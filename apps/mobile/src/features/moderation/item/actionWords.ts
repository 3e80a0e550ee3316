import type { CaseAction, Review } from "@porchlight/domain/moderation";
import { isEmergency, needsCare } from "@porchlight/domain/review";
import type { Tone } from "@/theme/tokens";

export type Question = { title: string; message: string; confirmLabel: string; tone?: Tone };

/** What to ask before an action. Null for those that go ahead at one press. */
export function questionBefore(action: CaseAction, name: string, review: Review): Question | null {
  const caution = needsCare(review) ? " They may be in crisis, and saying so breaks no rule." : "";
  switch (action) {
    case "care":
      return null;
    case "dismiss":
      if (!isEmergency(review) || review.careSent) return null;
      return {
        title: "Dismiss this emergency?",
        message: `No moderator has sent ${name} crisis resources. Dismiss it only if it’s a false alarm, or help has reached them another way.`,
        confirmLabel: "Dismiss emergency",
        tone: "alarm",
      };
    case "warn":
      return {
        title: `Warn ${name}?`,
        message: `They’ll see a reminder of the rules when they next open Porchlight. It names no chat, time or person.${caution}`,
        confirmLabel: "Send warning",
        tone: "lamp",
      };
    case "suspend":
      return {
        title: `Suspend ${name}?`,
        message: `Their request, offer and chat close now, and they can’t chat until a moderator reinstates them. Content, Resources and emergency help stay open.${caution}`,
        confirmLabel: "Suspend student",
        tone: "alarm",
      };
    case "share":
      return {
        title: "Mark shared with university?",
        message: `This records that the university has the report on ${name}. Porchlight sends nothing outside this area, and the mark can’t be taken back.`,
        confirmLabel: "Mark shared",
      };
    case "close_chat":
      return {
        title: "Close this chat?",
        message:
          "It ends now for both students, and they’re told that a moderator closed it. Anyone leaning on their peer will be left alone.",
        confirmLabel: "Close it now",
        tone: "alarm",
      };
  }
}

export const confirmations: Record<CaseAction, string> = {
  dismiss: "Decision saved",
  warn: "Warning sent",
  suspend: "Student suspended",
  share: "Marked shared",
  care: "Crisis resources sent",
  close_chat: "Chat closed",
};
