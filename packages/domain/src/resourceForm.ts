import { z } from "zod";
import { resourceKindSchema } from "./content";
import { limits } from "./limits";
import { lengthOf, tidyLine } from "./text";

const KEYPAD = "22233344455566677778889999";

/** Drops the unseen marks that come along with text copied from a page or an address book. */
function pasted(text: string): string {
  return tidyLine(text.replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, ""));
}

/** A number that can be dialed, still grouped as it was typed. Null if it is not exactly one number. */
export function parsePhone(typed: string): string | null {
  const [, main = "", extension] =
    /^(?:(?:tel|sms|phone|call|text)\b:? ?)?(.*?)(?:[ ,;.]*(?:extension|ext[.:=]?|x|#) ?(\d{1,6}))?[ .]*$/i.exec(
      pasted(typed).replace(/[\u2010-\u2015\u2212]/g, "-"),
    ) ?? [];
  const number = main
    .replace(/^\((\+\d+)\)/, "$1")
    // The 0 of "+44 (0)20" is only dialed without the country code.
    .replace(/^(\+\d+) ?\(0\) ?(?=\d)/, "$1 ")
    // "273-TALK (8255)" gives its ending twice.
    .replace(/([a-z]) ?\(\d+\)$/i, "$1");
  // Only a whole North American number may be spelled, so that "988 now" is never taken for one.
  const spelled = /^(\+?1[ .-]?)?\(?\d{3}\)?[ .-]?([a-z\d][.-]?){7}$/i.test(number);
  const dialed = spelled
    ? number.toUpperCase().replace(/[A-Z]/g, (letter) => KEYPAD.charAt(parseInt(letter, 36) - 10))
    : number;
  const digits = dialed.replace(/\D/g, "").length;
  const most = /^(\+|00|011)/.test(dialed) ? 15 : 11;
  if (!/^\+?[\d ().-]+$/.test(dialed) || digits < 3 || digits > most) return null;
  return extension ? `${dialed} ext. ${extension}` : dialed;
}

/** A number, or a word to send and its number: "HOME to 741741". */
export function splitTextLine(typed: string): { number: string; word?: string } {
  const [, word, number = typed] = /^(?:text )?(?:["“']?([\w-]+)["”']? )?to (.+)$/i.exec(typed) ?? [];
  return { number, word };
}

function parseTextLine(typed: string): string | null {
  const { word, number } = splitTextLine(typed);
  const parsed = parsePhone(number);
  return parsed && word ? `${word} to ${parsed}` : parsed;
}

/** A web address with its scheme. Null for any other scheme, and for an e-mail or street address. */
export function parseWebAddress(typed: string): string | null {
  const bare = pasted(typed).replace(/^[<"“]|[>"”.,]+$/g, "");
  const address = /^https?:\/\//i.test(bare) ? bare : `https://${bare}`;
  if (!/^https?:\/\/[^\s/@\\]+([/?#]\S*)?$/i.test(address)) return null;
  return z.url({ hostname: z.regexes.domain, normalize: true }).safeParse(address).data ?? null;
}

function line(label: string, most: number): z.ZodString {
  return z
    .string()
    .overwrite(tidyLine)
    .refine((text) => lengthOf(text) <= most, `${label} can be up to ${most} characters.`);
}

function optional(
  field: z.ZodString,
  parse: (typed: string) => string | null = String,
  message?: string,
): z.ZodType<string | null, string> {
  return field.transform((typed, { issues }) => {
    const parsed = typed ? parse(typed) : null;
    if (typed && !parsed) issues.push({ code: "custom", message, input: typed });
    return parsed;
  });
}

const number = line("A number", limits.resourceLineLength);
const notOneNumber =
  "Enter one number, such as (555) 010-0199 or 988. Anything else can go in the description.";

/** What a moderator types for one of their campus's Resources. */
export const resourceFormSchema = z
  .object({
    name: line("A name", limits.resourceLineLength).min(1, "Give it the name that students know it by."),
    kind: resourceKindSchema,
    description: optional(line("A description", limits.resourceDescriptionLength)),
    phone: optional(number, parsePhone, notOneNumber),
    text: optional(number, parseTextLine, notOneNumber),
    url: optional(
      line("A web address", limits.resourceUrlLength),
      parseWebAddress,
      "Enter a web address, such as health.example.edu. An e-mail or street address can go in the description.",
    ),
    hours: optional(line("Hours", limits.resourceLineLength)),
    pinned: z.boolean(),
  })
  .refine(({ phone, text, url }) => phone ?? text ?? url, {
    path: ["phone"],
    error: "Add a phone number, a text number or a website, so that students can reach it.",
  });
export type ResourceForm = z.input<typeof resourceFormSchema>;
