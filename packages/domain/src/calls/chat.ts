import { z } from "zod";
import { ratingSchema } from "../activity";
import type { Keyword } from "../safety/keyword";
import { attemptIdSchema, documentIdSchema, tidyText } from "../text";
import { SCREENED_AT_MOST, type Screened, takes } from "./contract";

const inChat = z.object({ chatId: documentIdSchema });

/** What a device needs, beside the built-in lists, to screen text as the server would. */
export type ScreenLists = { keywords: Keyword[]; readable: string[] };

/** These run in a function of their own, which an operator can keep warm. */
export const sendCalls = {
  sendMessage: takes(
    inChat.extend({
      id: attemptIdSchema,
      text: z.string().max(SCREENED_AT_MOST).overwrite(tidyText).min(1, "Write something first."),
      /** It was held in an outage, so it has been paid for and has its place in the order. */
      held: z.boolean().nullish(),
    }),
  ).gives<Screened>(),
  /** Answers if the check is up. */
  probeCheck: takes(z.object({})).gives(),
  screenLists: takes(inChat).gives<ScreenLists>(),
};

export const chatCalls = {
  /** `extensions` is the count that the student saw, so that a repeated call cannot open another round. */
  extendChat: takes(
    inChat.extend({ answer: z.enum(["ask", "agree", "decline"]), extensions: z.int() }),
  ).gives(),
  endChat: takes(inChat).gives(),
  worryAboutPeer: takes(inChat).gives(),
  rateChat: takes(inChat.extend({ rating: ratingSchema })).gives(),
  blockPeer: takes(inChat).gives(),
  dismissSummary: takes(inChat).gives(),
};
