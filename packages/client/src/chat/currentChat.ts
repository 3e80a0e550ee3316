import { type Activity, type ChatView, ratingSchema, type SummaryView } from "@porchlight/domain/activity";
import { summaryAhead } from "@porchlight/domain/chat";
import { z } from "zod";

/** What a queued call will bring about, which this device shows without waiting for the server. */
export const effectSchema = z
  .object({
    leftAt: z.number(),
    worriedAt: z.number(),
    dismissed: z.boolean(),
    rating: ratingSchema,
    blocked: z.boolean(),
    reported: z.boolean(),
  })
  .partial();
export type Effect = z.infer<typeof effectSchema>;

type Expected = { chatId: string; effect: Effect };

export type CurrentChat = { chat: ChatView | null; summary: SummaryView | null };

export function effectOn(chatId: string, calls: Expected[]): Effect {
  const effects = calls.filter((each) => each.chatId === chatId).map(({ effect }) => effect);
  // The latest choice stands, but the first leaving.
  return Object.assign({}, ...effects, {
    leftAt: effects.find(({ leftAt }) => leftAt !== undefined)?.leftAt,
  });
}

/**
 * The chat or summary as this device should see it: the server's word, then the calls that wait to reach it.
 * `timeUpId` names a chat whose time has run out, which the server may be in no state to say.
 */
export function currentChat(
  activity: Pick<Activity, "chat" | "summary">,
  calls: Expected[],
  timeUpId: string | null,
): CurrentChat {
  const { chat } = activity;
  const id = (chat ?? activity.summary)?.id ?? "";
  const { leftAt, worriedAt, dismissed, ...choices } = effectOn(id, calls);
  if (chat && leftAt === undefined && timeUpId !== id) return { chat, summary: null };

  const summary = chat ? summaryAhead(chat, leftAt ?? chat.endsAt) : activity.summary;
  if (!summary || dismissed) return { chat: null, summary: null };
  const cardShown = summary.cardShown || worriedAt !== undefined;
  return { chat: null, summary: { ...summary, ...choices, cardShown } };
}
