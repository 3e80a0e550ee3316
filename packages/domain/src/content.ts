import { z } from "zod";
import { countrySchema } from "./crisisContacts";
import { instantSchema } from "./instant";
import { limits } from "./limits";
import { bytesOf, tidyLine, tidyText } from "./text";

// Editors type these documents by hand, so case and spacing are forgiven and extra fields are optional.
const line = z.string().overwrite(tidyLine).min(1);
const optionalLine = z
  .string()
  .nullish()
  .transform((text) => tidyLine(text ?? "") || null);
const word = z.string().overwrite((text) => tidyLine(text).toLowerCase().replace(/[ -]/g, "_"));
const list = z
  .union([z.array(z.string()), z.string().transform((text) => text.split(","))])
  .nullish()
  .transform((items) => (items ?? []).map(tidyLine).filter(Boolean));
const yesOrNo = z
  .union([z.boolean(), z.string().trim().pipe(z.stringbool())])
  .nullish()
  .transform(Boolean);
const optionalCountry = optionalLine
  .transform((code) => code?.toUpperCase().replace(/^UK$/, "GB").replace(/^USA$/, "US") ?? null)
  .pipe(countrySchema.nullable());

export const topicSchema = z.object({ id: z.string(), label: line, order: z.number().catch(1000) });
export type Topic = z.infer<typeof topicSchema>;

export const promptSchema = z.object({
  id: z.string(),
  topicId: optionalLine,
  kind: word.pipe(z.enum(["facilitator", "suggested_reply"])),
  text: line,
  authorCredential: optionalLine,
});
export type Prompt = z.infer<typeof promptSchema>;

export const articleSchema = z.object({
  id: z.string(),
  title: line,
  category: line,
  summary: optionalLine,
  topics: list,
  bodyMarkdown: z
    .string()
    .overwrite(tidyText)
    // In a one-line field, a line break is typed as a backslash and an n.
    .overwrite((body) => (body.includes("\n") ? body : body.replaceAll("\\n", "\n").trim()))
    .min(1)
    .refine(
      (body) => bytesOf(body) <= limits.articleBodyBytes,
      `A body can be up to ${limits.articleBodyBytes / 1000} kB.`,
    ),
  publishedAt: instantSchema,
});
export type Article = z.infer<typeof articleSchema>;

export const resourceKindSchema = z.enum(["emergency", "counseling", "health", "other"]);

export const resourceSchema = z.object({
  id: z.string(),
  /** Null on a resource that all campuses share. */
  campusId: optionalLine,
  /** Keeps a shared resource to the campuses of one country. */
  country: optionalCountry,
  name: line,
  kind: word.pipe(resourceKindSchema),
  description: optionalLine,
  phone: optionalLine,
  /** A number that takes text messages. */
  text: optionalLine,
  url: optionalLine,
  hours: optionalLine,
  pinned: yesOrNo,
});
export type Resource = z.infer<typeof resourceSchema>;
