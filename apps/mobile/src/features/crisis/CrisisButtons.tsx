import type { ReactNode } from "react";
import { Column, Row } from "@/components/Layout";
import { ContactButton } from "./ContactButton";
import { contactsOfLine } from "./crisisWords";
import { EmergencyCallButton } from "./EmergencyCallButton";
import { useCrisisContacts } from "./useCrisisContacts";

/** One tap each to call a crisis line, text one, or call emergency services. */
export function CrisisButtons(): ReactNode {
  const contacts = useCrisisContacts().lines.flatMap(contactsOfLine);
  const firstOfEach = ["call", "text"].flatMap(
    (kind) => contacts.find((contact) => contact.kind === kind) ?? [],
  );
  return (
    <Column gap="sm">
      <Row wrap>
        {firstOfEach.map((contact) => (
          <ContactButton key={contact.kind} contact={contact} compact style={{ flexGrow: 1 }} />
        ))}
      </Row>
      <EmergencyCallButton lead="In danger now?" compact />
    </Column>
  );
}
