import type { CrisisContacts, CrisisLine } from "@porchlight/domain/crisisContacts";
import type { Contact } from "@/lib/links";

/** Every way to reach a line, the most direct first. */
export function contactsOfLine({ call, text, url }: CrisisLine): Contact[] {
  const contacts: Contact[] = [];
  if (call) contacts.push({ kind: "call", number: call });
  if (text) contacts.push({ kind: "text", ...text });
  if (url) contacts.push({ kind: "web", url });
  return contacts;
}

export function contactLabel(contact: Contact): string {
  switch (contact.kind) {
    case "call":
      return `Call ${contact.number}`;
    case "text":
      return contact.word ? `Text ${contact.word} to ${contact.number}` : `Text ${contact.number}`;
    case "mail":
      return "Send an e-mail";
    case "web":
      return "Open website";
  }
}

/** The number or address that someone would copy. */
export function contactAddress(contact: Contact): string {
  if (contact.kind === "web") return contact.url;
  return contact.kind === "mail" ? contact.address : contact.number;
}

export function crisisSummary({ emergency, lines: [line] }: CrisisContacts): string {
  return line.call === line.text?.number
    ? `Call ${emergency}, or call or text ${line.call}`
    : `Call ${emergency}, or ${line.name} at ${line.call}`;
}
