import { countrySchema } from "@porchlight/domain/crisisContacts";
import { parseMailbox } from "@porchlight/domain/mailbox";
import { documentIdSchema, tidyLine } from "@porchlight/domain/text";
import { z } from "zod";
import { InputError } from "./inputError";

const openMailDomains = new Set([
  "aol.com",
  "gmail.com",
  "hotmail.com",
  "icloud.com",
  "live.com",
  "outlook.com",
  "proton.me",
  "yahoo.com",
]);

const domainSchema = z
  .string()
  // Sign-in's own parser decides, so a saved domain is always one that an address can match.
  .refine((domain) => parseMailbox(`name@${domain}`)?.domain === domain && !domain.startsWith("www."), {
    error: ({ input }) => `"${input}" is not a mail domain. Give what follows the @ in a student's address.`,
  })
  .refine((domain) => !openMailDomains.has(domain), {
    error: ({ input }) => `Anyone can get an address at ${input}, so it cannot stand for a campus.`,
  });

function splitDomains(typed: string[]): string[] {
  const words = typed.flatMap((text) => text.toLowerCase().split(/[\s,;]+/));
  return [...new Set(words.filter(Boolean).map((word) => word.replace(/^@|\.$/g, "")))];
}

const campusInputSchema = z.object({
  id: z
    .string()
    .trim()
    .refine(
      (id) => documentIdSchema.safeParse(id).success,
      "Give the campus a short id, such as north-state.",
    ),
  name: z.string().overwrite(tidyLine).min(1, "The name is empty.").optional(),
  emailDomains: z
    .array(z.string())
    .overwrite(splitDomains)
    .pipe(z.array(domainSchema).min(1, "Give at least one mail domain."))
    .optional(),
  country: z
    .string()
    .overwrite((code) => code.trim().toUpperCase().replace(/^UK$/, "GB").replace(/^USA$/, "US"))
    .pipe(
      z.enum(countrySchema.options, {
        error: ({ input }) =>
          `The app has no crisis contacts for "${input}". Use one of ${countrySchema.options.join(", ")}.`,
      }),
    )
    .optional(),
  contact: z
    .string()
    .nullable()
    .transform((text) => tidyLine(text ?? "") || null)
    .optional(),
  active: z.boolean().optional(),
});

/** A field that is left out keeps its stored value. */
export type CampusInput = z.input<typeof campusInputSchema>;

export function parseCampusInput(input: CampusInput): z.output<typeof campusInputSchema> {
  const parsed = campusInputSchema.safeParse(input);
  if (!parsed.success) throw new InputError(...parsed.error.issues.map((issue) => issue.message));
  return parsed.data;
}
