import type { ChatView } from "@porchlight/domain/activity";
import { EXTRA_MINUTES } from "./menuChoices";

/** What to tell this student about an ask for more time that has just closed. Who declined needs no telling. */
export function extendNews({
  extend,
  side,
  peer,
}: Pick<ChatView, "extend" | "side" | "peer">): string | null {
  const asked = extend?.by === side;
  switch (extend?.outcome) {
    case "agreed":
      return `You both agreed. ${EXTRA_MINUTES} minutes added.`;
    case "declined":
      return asked ? `${peer.username} can’t stay longer this time.` : null;
    case "timed_out":
      return asked
        ? "There was no answer in time. You can ask again."
        : `${peer.username}’s ask for more time ran out.`;
    default:
      return null;
  }
}
