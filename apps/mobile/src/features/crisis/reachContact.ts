import { type Contact, linkOfContact } from "@/lib/links";
import { openLink } from "@/lib/openLink";
import { canDial } from "./canDial";

export function needsPhone({ kind }: Contact): boolean {
  return kind === "call" || kind === "text";
}

/** False when this device cannot, which is the moment for a ContactSheet. */
export async function reachContact(contact: Contact): Promise<boolean> {
  const link = linkOfContact(contact);
  return link !== null && (!needsPhone(contact) || canDial()) && openLink(link);
}
