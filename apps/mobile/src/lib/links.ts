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

/** An extension is dialed after a pause, never as more digits of the number. */
function dialable(number: string): string {
  return number.replace(/(?:extension|ext\.?|x)\s*(?=\d+\s*$)/i, ",").replace(/[^\d+*,]/g, "");
}

export function linkOfContact(contact: Contact): string {
  switch (contact.kind) {
    case "call":
      return `tel:${dialable(contact.number)}`;
    case "text":
      // iOS reads the body after "&" and Android after "?".
      return `sms:${dialable(contact.number)}${contact.word ? `?&body=${encodeURIComponent(contact.word)}` : ""}`;
    case "mail":
      return `mailto:${contact.address}`;
    case "web":
      return contact.url;
  }
}
