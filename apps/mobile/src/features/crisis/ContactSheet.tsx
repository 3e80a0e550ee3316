import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CopyAction } from "@/components/CopyAction";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { type Contact, linkOfContact } from "@/lib/links";
import { openLink } from "@/lib/openLink";
import { canDial } from "./canDial";
import { contactAddress, contactLabel } from "./crisisWords";
import { needsPhone } from "./reachContact";

/** Shows a number or address that this device could not reach, with Copy. */
export function ContactSheet({ contact, onClose }: { contact: Contact; onClose: () => void }): ReactNode {
  const byPhone = needsPhone(contact);
  const link = linkOfContact(contact);
  const address = contactAddress(contact);
  return (
    <Sheet
      open
      onClose={onClose}
      title={contactLabel(contact)}
      footer={
        <>
          <CopyAction text={address} />
          {link !== null && byPhone && !canDial() && (
            <Button label="Try from this device" variant="second" onPress={() => openLink(link)} />
          )}
        </>
      }
    >
      <Text color="muted">
        {byPhone
          ? `This device may not be able to ${contact.kind}. Use this number on any phone.`
          : "Nothing on this device could open it. You can copy it instead."}
      </Text>
      <Card tone="muted">
        <Text variant={byPhone ? "title" : "label"} center tabular selectable>
          {address}
        </Text>
      </Card>
    </Sheet>
  );
}
