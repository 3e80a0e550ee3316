import { parseMailbox } from "@porchlight/domain/mailbox";
import { parsePhone } from "@porchlight/domain/resourceForm";
import { type Contact, isWebLink } from "@/lib/links";

/** The first address or link in a campus's contact line, which an operator typed, or the line as a phone number. */
export function contactIn(line: string): Contact | null {
  for (const word of line.split(/[\s<>()]+/).map((each) => each.replace(/^mailto:|[.,;]+$/gi, ""))) {
    if (isWebLink(word)) return { kind: "web", url: word };
    if (parseMailbox(word)) return { kind: "mail", address: word };
  }
  return parsePhone(line) ? { kind: "call", number: line } : null;
}
