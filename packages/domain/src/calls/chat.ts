import { z } from "zod";
import { ratingSchema } from "../activity";
import { attemptIdSchema, documentIdSchema, tidyText } from "../text";
import { SCREENED_AT_MOST, type Screened, takes } from "./contract";

const inChat = z.object({ chatId: documentIdSchema });

/** These run in a function of their own, which an operator can keep warm. */
export const sendCalls = {
  sendMessage: takes(
    inChat.extend({
      id: attemptIdSchema,
      text: z.string().max(SCREENED_AT_MOST).overwrite(tidyText).min(1, "Write something first."),
    }),
  ).gives<Screened>(),
  /** Answers if the check is up. */
  probeCheck: takes(z.object({})).gives(),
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
