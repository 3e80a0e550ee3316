import { z } from "zod";

export type Mailbox = { address: string; domain: string };

/** The one mailbox behind a typed address: trimmed, lower-cased and without a +tag. */
export function parseMailbox(typed: string): Mailbox | null {
  const address = typed
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, "")
    .replace(/[‘’]/g, "'")
    .trim()
    .toLowerCase()
    .replace(/\+[^@]*(?=@)/, "");
  if (!z.email().max(254).safeParse(address).success) return null;
  return { address, domain: address.slice(address.indexOf("@") + 1) };
}
