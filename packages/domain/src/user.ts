import { z } from "zod";
import { limits } from "./limits";
import { documentIdSchema } from "./text";

export const avatarIds = [
  "fox",
  "bear",
  "sprout",
  "rabbit",
  "owl",
  "cat",
  "frog",
  "panda",
  "penguin",
  "koala",
  "whale",
  "bee",
  "mushroom",
  "cloud",
  "cactus",
  "moon",
] as const;
export const avatarIdSchema = z.enum(avatarIds);
export type AvatarId = z.infer<typeof avatarIdSchema>;

export const genderSchema = z.enum(["woman", "man", "nonbinary", "undisclosed"]);
export type Gender = z.infer<typeof genderSchema>;

export const languageNames = {
  en: "English",
  es: "Spanish",
  zh: "Mandarin",
  yue: "Cantonese",
  hi: "Hindi",
  ar: "Arabic",
  bn: "Bengali",
  fr: "French",
  de: "German",
  id: "Indonesian",
  it: "Italian",
  ja: "Japanese",
  ko: "Korean",
  ne: "Nepali",
  fa: "Persian",
  pl: "Polish",
  pt: "Portuguese",
  pa: "Punjabi",
  ru: "Russian",
  sw: "Swahili",
  tl: "Tagalog",
  ta: "Tamil",
  te: "Telugu",
  tr: "Turkish",
  uk: "Ukrainian",
  ur: "Urdu",
  vi: "Vietnamese",
} as const;
export type Language = keyof typeof languageNames;
export const languages = Object.keys(languageNames) as Language[];

export const roleSchema = z.enum(["student", "moderator", "editor"]);
export type AccountRole = z.infer<typeof roleSchema>;

/** What a student says about themselves in Profile setup. */
export const profileSchema = z.object({
  avatarId: avatarIdSchema,
  gender: genderSchema,
  languages: z
    .array(z.enum(languages))
    .min(1, "Pick at least one language.")
    .max(limits.languages, `Pick up to ${limits.languages} languages.`),
  topics: z
    .array(documentIdSchema)
    .min(1, "Pick at least one topic.")
    .max(limits.topics, `Pick up to ${limits.topics} topics.`),
});

/** With `savedArticles`, the only fields of a user document that its owner may write. */
export const preferencesSchema = profileSchema.extend({
  prefSameGender: z.boolean(),
  prefSameLanguage: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const userSchema = preferencesSchema.extend({
  authId: z.string(),
  campusId: z.string(),
  /** A keyed hash of the address, on which suspensions and blocks hang. */
  mailboxId: z.string(),
  role: roleSchema,
  username: z.string(),
  status: z.enum(["active", "warned", "suspended"]),
  helperAvailable: z.boolean(),
  /** The light has been on before, so the primer has been read. */
  primerRead: z.boolean(),
  /** Why the light went off, when the student did not switch it off. */
  lightOffReason: z.enum(["missed_offers", "permission"]).nullable(),
  pushToken: z.string().nullable(),
  pushPlatform: z.enum(["ios", "android"]).nullable(),
  helpingSeconds: z.number(),
  chatsHelped: z.number(),
  /** Article ids in the order that the owner saved them. */
  savedArticles: z.array(z.string()).optional(),
  createdAt: z.number(),
});
export type User = z.infer<typeof userSchema>;

const tombstoneSchema = z.object({
  status: z.literal("deleted"),
  campusId: z.string(),
  mailboxId: z.string(),
  /** Null once it has been freed. */
  username: z.string().nullable(),
  deletedAt: z.number(),
  /** The sign-in account, history and requests have gone too. */
  cleared: z.boolean(),
  dueAt: z.number(),
});
/** What deletion leaves of a user document, so that a late report, block or suspension still finds its mailbox. */
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** `users/{uid}`. */
export const userRecordSchema = z.discriminatedUnion("status", [userSchema, tombstoneSchema]);
export type UserRecord = z.infer<typeof userRecordSchema>;

export function unlessDeleted(record: UserRecord | undefined): User | undefined {
  return record?.status === "deleted" ? undefined : record;
}

/** One chat in a helper's own history, `users/{uid}/history/{chatId}`. It says nothing of the peer. */
export const historyEntrySchema = z.object({ topicId: z.string(), endedAt: z.number(), seconds: z.number() });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
