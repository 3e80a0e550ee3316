import { z } from "zod";
import { activitySchema } from "../activity";
import type { WeekInsight } from "../insights";
import { caseActionSchema, type Standing } from "../moderation";
import { reportFormSchema } from "../report";
import { resourceFormSchema } from "../resourceForm";
import { attemptIdSchema, documentIdSchema } from "../text";
import { takes } from "./contract";

const inCase = z.object({ caseId: documentIdSchema });
const ofResource = z.object({ id: documentIdSchema });
const placeSchema = z.object({ decidedAt: z.number(), userId: documentIdSchema });

export type StudentsPage = { students: Standing[]; next: z.infer<typeof placeSchema> | null };

export const moderationCalls = {
  /** Ends the chat if it is live. Repeating the same report changes nothing. */
  reportChat: takes(reportFormSchema.extend({ chatId: documentIdSchema })).gives(),
  acknowledgeNotice: takes(z.object({ notice: activitySchema.shape.notices.element })).gives(),

  // The rest are for moderators, on their own campus.

  /** Refused unless the case is still at the `version` that the moderator saw. Gives the next one. */
  actOnCase: takes(
    inCase.extend({ version: z.int(), userId: documentIdSchema, action: caseActionSchema }),
  ).gives<number>(),
  caseStandings: takes(inCase).gives<Standing[]>(),
  listStudents: takes(
    z.object({ suspended: z.boolean(), after: placeSchema.nullish() }),
  ).gives<StudentsPage>(),
  reinstateStudent: takes(z.object({ userId: documentIdSchema })).gives(),
  addResource: takes(z.object({ id: attemptIdSchema, form: resourceFormSchema })).gives(),
  editResource: takes(ofResource.extend({ form: resourceFormSchema })).gives(),
  pinResource: takes(ofResource.extend({ pinned: z.boolean() })).gives(),
  removeResource: takes(ofResource).gives(),
  campusInsights: takes(z.object({})).gives<WeekInsight[]>(),
};
