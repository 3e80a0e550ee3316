import type { Resource } from "@porchlight/domain/content";
import { splitTextLine } from "@porchlight/domain/resourceForm";
import { type Contact, contactOfLink } from "@/lib/links";

/** Every way to reach a resource, the most direct first. */
export function contactsOfResource({ phone, text, url }: Resource): Contact[] {
  const contacts = (phone?.split(/ or /i) ?? []).map((number): Contact => ({ kind: "call", number }));
  if (text) contacts.push({ kind: "text", ...splitTextLine(text) });
  const link = url && contactOfLink(url);
  return link ? [...contacts, link] : contacts;
}
