import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { ContactButton } from "./ContactButton";
import { contactLabel, contactsOfLine } from "./crisisWords";
import { EmergencyCallButton } from "./EmergencyCallButton";
import { useCrisisContacts } from "./useCrisisContacts";

export function CrisisSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const { lines } = useCrisisContacts();
  return (
    <Sheet open={open} onClose={onClose} title="Get help right now">
      <Card tone="alarm">
        <Text variant="label">If you or someone else is in danger</Text>
        <EmergencyCallButton variant="solid" />
      </Card>
      <Text color="muted">If you need to talk, trained people answer day and night. It’s free.</Text>
      {lines.map((line) => (
        <Column key={line.name} gap="sm">
          <Text variant="label">{line.name}</Text>
          <Row wrap>
            {contactsOfLine(line).map((contact) => (
              <ContactButton
                key={contact.kind}
                contact={contact}
                label={contact.kind === "web" ? "Chat online" : contactLabel(contact)}
                variant="second"
                style={{ flexGrow: 1 }}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}
