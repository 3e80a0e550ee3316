import type { Seated } from "@porchlight/domain/activity";
import type { ShownCard } from "@porchlight/domain/chat";

type Words = { title?: string; message?: string; footnote: string };

/** One card reads differently to the student whom it is about and to the one beside them. */
export function cardWords(
  { level, about }: Omit<ShownCard, "at">,
  { side, peer }: Pick<Seated, "side" | "peer">,
): Words {
  if (about === side)
    return {
      footnote:
        level === "concerning"
          ? "Your peer can’t see this card."
          : "Your peer sees these contacts too. You can keep talking.",
    };
  return {
    title: `${peer.username} may need more than a chat`,
    message:
      "Stay with them if you can. Ask if they’re safe right now, and encourage them to call or text a crisis line.",
    footnote: "You’re not their counselor, and this isn’t yours to fix. These lines are here for you too.",
  };
}
