import { articleSchema, promptSchema, resourceSchema, topicSchema } from "@porchlight/domain/content";
import { resourceFormSchema } from "@porchlight/domain/resourceForm";
import { documentIdSchema } from "@porchlight/domain/text";
import { z } from "zod";

// The app's own schemas, made strict: a misspelled field would otherwise be dropped without a word.

const id = z
  .string()
  .trim()
  .refine((text) => documentIdSchema.safeParse(text).success, "Use a short name with no slash.");

const publishedAt = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })], {
    error: "Write a day as 2026-10-05, or a moment as 2026-10-05T09:00:00-05:00.",
  })
  // Noon UTC falls on the same day in every country that the app serves.
  .transform((text) => Date.parse(text.includes("T") ? text : `${text}T12:00:00Z`));

export const packTopicSchema = z.strictObject({ id, label: topicSchema.shape.label });

export const packPromptSchema = z.strictObject({ ...promptSchema.shape, id });

/** A way to reach a resource is checked as it is in a moderator's form, where none is an empty field. */
function contact(field: "phone" | "text" | "url"): z.ZodType<string | null> {
  return resourceSchema.shape[field].transform((text) => text ?? "").pipe(resourceFormSchema.shape[field]);
}

export const packResourceSchema = z.strictObject({
  ...resourceSchema.shape,
  id,
  phone: contact("phone"),
  text: contact("text"),
  url: contact("url"),
});

export const packArticleSchema = z.strictObject({ ...articleSchema.shape, id, publishedAt });
