import { z } from "zod";
import { sideSchema } from "./activity";
import { reportReasonSchema } from "./report";
import { avatarIdSchema } from "./user";

const levelSchema = z.enum(["concerning", "emergency", "toxic"]);

const sanctionSchema = z.enum(["warn", "suspend"]);
export type Sanction = z.infer<typeof sanctionSchema>;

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

/** `reports/{id}`. A student's own, or the record of a moderator who acted on a flag. */
export const reportSchema = z.object({
  id: z.string(),
  campusId: z.string(),
  /** The id of the chat or request. */
  caseId: z.string(),
  source: z.enum(["student", "moderator"]),
  reporterId: z.string(),
  reportedId: z.string(),
  reason: reportReasonSchema,
  details: z.string().nullable(),
  excerpt: z.array(excerptLineSchema),
  state: z.enum(["open", "dismissed", "actioned"]),
  action: sanctionSchema.nullable(),
  sharedWithUniversity: z.boolean(),
  createdAt: z.number(),
});
export type Report = z.infer<typeof reportSchema>;

const personSchema = z.object({
  userId: z.string(),
  side: sideSchema,
  username: z.string(),
  avatarId: avatarIdSchema,
});

/** One student's part of a case. A chat can hold one student's crisis and the other's abuse, so each is decided alone. */
const reviewSchema = z.object({
  userId: z.string(),
  open: z.boolean(),
  /** What has come in since it last opened. */
  levels: z.array(levelSchema),
  reasons: z.array(reportReasonSchema),
  careSent: z.boolean(),
  sanction: sanctionSchema.nullable(),
  shared: z.boolean(),
});
export type Review = z.infer<typeof reviewSchema>;

/** `cases/{id}`: one item of the moderator queue, for all flags and reports of one chat or request. */
export const caseSchema = z.object({
  id: z.string(),
  campusId: z.string(),
  topicId: z.string(),
  people: z.array(personSchema),
  reviews: z.array(reviewSchema),
  /** Goes up with each flag, report and action. An action names the one that its moderator saw. */
  version: z.number(),
  flagCount: z.number(),
  reportCount: z.number(),
  /** The chat is live until this time; 0 for a request or an ended chat. */
  liveUntil: z.number(),
  openedAt: z.number(),

  // The rest follows from the above, and is stored for queries.
  state: z.enum(["open", "closed"]),
  closedAt: z.number().nullable(),
  emergency: z.boolean(),
  holds: z.array(z.enum(["reports", "flags"])),
  /** The students whom its flags, reports and actions are about. */
  subjectIds: z.array(z.string()),
});
export type Case = z.infer<typeof caseSchema>;

export const caseActionSchema = z.enum(["dismiss", "warn", "suspend", "share", "care", "close_chat"]);
export type CaseAction = z.infer<typeof caseActionSchema>;

/** What a moderator may know of a student's record, which follows their mailbox from account to account. */
export type Standing = {
  userId: string;
  /** Null once a deleted account's name has been freed. */
  username: string | null;
  avatarId: string | null;
  deleted: boolean;
  suspended: boolean;
  warnedAt: number[];
  /** The last warning, suspension or reinstatement. */
  decidedAt: number | null;
};

/** `auditLog/{id}`. Written in the same batch as what it records, and never changed. */
export const auditEntrySchema = z.object({
  id: z.string(),
  campusId: z.string(),
  moderatorId: z.string(),
  moderatorName: z.string(),
  action: z.enum([
    ...caseActionSchema.options,
    "reinstate",
    "add_resource",
    "edit_resource",
    "pin_resource",
    "unpin_resource",
    "remove_resource",
  ]),
  /** A student's username or a resource's name, as it was then. */
  about: z.string(),
  caseId: z.string().nullable(),
  createdAt: z.number(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
