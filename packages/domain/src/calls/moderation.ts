import { z } from "zod";
import { activitySchema } from "../activity";
import { reportFormSchema } from "../report";
import { documentIdSchema } from "../text";
import { takes } from "./contract";

export const moderationCalls = {
  /** Ends the chat if it is live. Repeating the same report changes nothing. */
  reportChat: takes(reportFormSchema.extend({ chatId: documentIdSchema })).gives(),
  acknowledgeNotice: takes(z.object({ notice: activitySchema.shape.notices.element })).gives(),
};
