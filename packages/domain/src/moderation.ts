import { z } from "zod";
import { sideSchema } from "./activity";
import { avatarIdSchema } from "./user";

const levelSchema = z.enum(["concerning", "emergency", "toxic"]);

const excerptLineSchema = z.object({
  id: z.string(),
  side: sideSchema,
  body: z.string(),
  delivery: z.enum(["delivered", "withheld", "unchecked", "not_sent"]),
  /** Where the matched words are in `body`. */
  marks: z.array(z.object({ start: z.number(), end: z.number() })),
  createdAt: z.number(),
});
export type ExcerptLine = z.infer<typeof excerptLineSchema>;

/** `flags/{id}`. Its excerpt ends with the flagged words and outlives the chat's archive. */
export const flagSchema = z.object({
  campusId: z.string(),
  /** The id of the chat or request. */
  caseId: z.string(),
  messageId: z.string(),
  source: z.enum(["message", "note", "worry"]),
  /** The student whom it is about. */
  userId: z.string(),
  level: levelSchema,
  matchedTerm: z.string().nullable(),
  excerpt: z.array(excerptLineSchema),
  createdAt: z.number(),
  reviewed: z.boolean(),
});
export type Flag = z.infer<typeof flagSchema>;

/** `cases/{id}`: one item of the moderator queue, for all flags and reports of one chat or request. */
export const caseSchema = z.object({
  id: z.string(),
  campusId: z.string(),
  topicId: z.string(),
  people: z.array(
    z.object({ userId: z.string(), side: sideSchema, username: z.string(), avatarId: avatarIdSchema }),
  ),
  /** The students whom its flags and reports are about. */
  subjectIds: z.array(z.string()),
  state: z.enum(["open", "closed"]),
  emergency: z.boolean(),
  levels: z.array(levelSchema),
  flagCount: z.number(),
  reportCount: z.number(),
  /** The chat is live until this time; 0 for a request or an ended chat. */
  liveUntil: z.number(),
  openedAt: z.number(),
});
export type Case = z.infer<typeof caseSchema>;
