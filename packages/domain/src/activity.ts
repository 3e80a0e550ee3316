import { z } from "zod";
import { avatarIdSchema } from "./user";

export const crisisSchema = z.enum(["none", "concerning", "emergency"]);
export type Crisis = z.infer<typeof crisisSchema>;

export const sideSchema = z.enum(["seeker", "helper"]);
export type Side = z.infer<typeof sideSchema>;

export const ratingSchema = z.enum(["up", "down"]);
export type Rating = z.infer<typeof ratingSchema>;

const requestViewSchema = z.object({
  id: z.string(),
  topicId: z.string(),
  note: z.string().nullable(),
  /** An expired request stays until the student leaves it or asks again. */
  state: z.enum(["waiting", "expired"]),
  createdAt: z.number(),
  expiresAt: z.number(),
  /** Past this time nobody is being asked. A decline does not shorten it, so a pass never shows. */
  askingUntil: z.number(),
  crisis: crisisSchema,
  usedPreferences: z.boolean(),
});
export type RequestView = z.infer<typeof requestViewSchema>;

const offerViewSchema = z.object({
  id: z.string(),
  topicId: z.string(),
  note: z.string().nullable(),
  expiresAt: z.number(),
});
export type OfferView = z.infer<typeof offerViewSchema>;

const seatedSchema = z.object({
  id: z.string(),
  topicId: z.string(),
  side: sideSchema,
  seat: z.string(),
  peer: z.object({ seat: z.string(), username: z.string(), avatarId: avatarIdSchema }),
  startedAt: z.number(),
});
export type Seated = z.infer<typeof seatedSchema>;

const extendAskSchema = z.object({
  by: sideSchema,
  expiresAt: z.number(),
  outcome: z.enum(["pending", "agreed", "declined", "timed_out"]),
});
export type ExtendAsk = z.infer<typeof extendAskSchema>;

const chatViewSchema = seatedSchema.extend({
  note: z.string().nullable(),
  endsAt: z.number(),
  extensions: z.number(),
  /** The latest ask for more time. */
  extend: extendAskSchema.nullable(),
});
export type ChatView = z.infer<typeof chatViewSchema>;

const summaryViewSchema = seatedSchema.extend({
  endedAt: z.number(),
  /** A report, a suspension and a deletion all read as "left", like End. */
  ending: z.enum(["left", "time", "moderator"]),
  seconds: z.number(),
  cardShown: z.boolean(),
  rating: ratingSchema.nullable(),
  blocked: z.boolean(),
  reported: z.boolean(),
});
export type SummaryView = z.infer<typeof summaryViewSchema>;

/** `activity/{uid}`: all that a student may see of what is happening to them. Only the server writes it. */
export const activitySchema = z.object({
  request: requestViewSchema.nullable(),
  offer: offerViewSchema.nullable(),
  lastOffer: z
    .object({ id: z.string(), outcome: z.enum(["accepted", "declined", "expired", "cancelled"]) })
    .nullable(),
  chat: chatViewSchema.nullable(),
  summary: summaryViewSchema.nullable(),
  /** From a moderator, until acknowledged. A notice names no chat, time or source. */
  notices: z.array(z.enum(["warning", "care"])),
  /** Suspended or deleted. Kept here too, so that barring someone collides with whatever they are starting. */
  barred: z.boolean(),
});
export type Activity = z.infer<typeof activitySchema>;

export function blankActivity(): Activity {
  return {
    request: null,
    offer: null,
    lastOffer: null,
    chat: null,
    summary: null,
    notices: [],
    barred: false,
  };
}
