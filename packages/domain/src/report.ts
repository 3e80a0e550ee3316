import { z } from "zod";
import { limits } from "./limits";
import { lengthOf, tidyText } from "./text";

export const reportReasonSchema = z.enum(
  ["harassment", "toxic", "self_harm", "spam", "other"],
  "Pick the reason that fits best.",
);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** What a student fills in. */
export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  details: z
    .string()
    .nullish()
    .transform((details) => tidyText(details ?? ""))
    .refine(
      (details) => lengthOf(details) <= limits.reportDetailsLength,
      `Details can be up to ${limits.reportDetailsLength} characters.`,
    ),
});

/** Worry for someone is no reason never to meet them again. */
export function keepsApart(reason?: ReportReason): boolean {
  return reason !== "self_harm";
}
