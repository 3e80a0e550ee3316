import { z } from "zod";
import { fold } from "./text/fold";
import { splitWords } from "./text/words";

const tidy = z.string().trim().toLowerCase();

/** A document of the `keywords` collection, as an editor types it in the database console. */
export const keywordSchema = z.object({
  term: z
    .string()
    .trim()
    .max(200)
    .refine((term) => splitWords(fold(term).text).length > 0, "A term needs a word or an emoji"),
  level: tidy.pipe(z.enum(["concerning", "emergency", "toxic"])),
  // Only a label for editors: every term applies in every chat, so a missing one must not drop the term.
  language: tidy.catch(""),
});

export type Keyword = z.infer<typeof keywordSchema>;
export type Level = Keyword["level"];
