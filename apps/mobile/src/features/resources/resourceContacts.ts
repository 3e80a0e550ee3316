import type { Resource } from "@porchlight/domain/content";
import { type Contact, contactOfLink } from "@/lib/links";

/** "741741", or with the word to send: "HOME to 741741". */
function textContact(typed: string): Contact {
  const [, word, number = typed] = /^(?:text )?(?:["“']?([\w-]+)["”']? )?to (.+)$/i.exec(typed) ?? [];
  return { kind: "text", number, word };
}

/** Every way to reach a resource, the most direct first. */
export function contactsOfResource({ phone, text, url }: Resource): Contact[] {
  const contacts = (phone?.split(/ or /i) ?? []).map((number): Contact => ({ kind: "call", number }));
  if (text) contacts.push(textContact(text));
  const link = url && contactOfLink(url);
  return link ? [...contacts, link] : contacts;
}
