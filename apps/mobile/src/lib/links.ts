import { parsePhone, parseWebAddress } from "@porchlight/domain/resourceForm";

export type Contact =
  | { kind: "call"; number: string }
  | { kind: "text"; number: string; word?: string }
  | { kind: "mail"; address: string }
  | { kind: "web"; url: string };

export function isWebLink(url: string): boolean {
  return /^https?:\/\//i.test(url.trim());
}

/** Editors and moderators type links, so any scheme that could run code or open another app is refused. */
export function isOpenableLink(url: string): boolean {
  return isWebLink(url) || /^(tel|sms|mailto):/i.test(url.trim());
}

/** Null for a phone field that is not exactly one number, since a guess could ring a stranger. */
export function linkOfContact(contact: Contact): string | null {
  if (contact.kind === "web") return contact.url;
  if (contact.kind === "mail") return `mailto:${contact.address}`;

  // The comma is a pause before an extension.
  const digits = parsePhone(contact.number)
    ?.replace("ext.", ",")
    .replace(/[^\d+,]/g, "");
  if (!digits) return null;
  if (contact.kind === "call") return `tel:${digits}`;
  // iOS reads the body after "&" and Android after "?".
  return contact.word ? `sms:${digits}?&body=${encodeURIComponent(contact.word)}` : `sms:${digits}`;
}

/** What a typed link reaches, or null for one that must not open. A bare "www.example.edu" is a website. */
export function contactOfLink(typed: string): Contact | null {
  const link = typed.trim();
  if (isWebLink(link)) return { kind: "web", url: link };
  const url = parseWebAddress(link);
  if (url) return { kind: "web", url };
  if (/^[^\s@:/]+@[^\s@:/]+$/.test(link)) return { kind: "mail", address: link };

  const [, scheme = "", target = "", options = ""] = /^(\w+):\/*([^?&]+)(.*)$/.exec(link) ?? [];
  const number = target.replaceAll("%20", " ").replace(/%2b/i, "+").trim();
  switch (scheme.toLowerCase()) {
    case "tel":
      return { kind: "call", number };
    case "sms":
      return { kind: "text", number, word: new URLSearchParams(options).get("body") ?? undefined };
    case "mailto":
      return { kind: "mail", address: target };
    default:
      return null;
  }
}
