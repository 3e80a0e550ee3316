import type { ReactNode } from "react";
import { Row } from "@/components/Layout";
import { ContactButton } from "@/features/crisis/ContactButton";
import { contactLabel } from "@/features/crisis/crisisWords";
import type { Contact } from "@/lib/links";

type Props = { name: string; contacts: Contact[]; webLabel: string };

export function ContactRow({ name, contacts, webLabel }: Props): ReactNode {
  if (contacts.length === 0) return null;
  return (
    <Row wrap>
      {contacts.map((contact, index) => {
        const label = contact.kind === "web" ? webLabel : contactLabel(contact);
        return (
          <ContactButton
            key={`${name} ${index}`}
            contact={contact}
            label={label}
            aria-label={`${label}, ${name}`}
            variant="second"
            compact
            style={{ flexGrow: 1, maxWidth: "100%" }}
          />
        );
      })}
    </Row>
  );
}
