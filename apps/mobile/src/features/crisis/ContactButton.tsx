import { ArrowSquareOutIcon } from "phosphor-react-native/src/icons/ArrowSquareOut";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { type ReactNode, useState } from "react";
import { Button, type ButtonOptions } from "@/components/Button";
import { Card } from "@/components/Card";
import { CopyAction } from "@/components/CopyAction";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { type Contact, linkOfContact } from "@/lib/links";
import { openLink } from "@/lib/openLink";
import { canDial } from "./canDial";
import { contactAddress, contactLabel } from "./crisisWords";

const icons = { call: PhoneIcon, text: ChatTextIcon, mail: EnvelopeSimpleIcon, web: ArrowSquareOutIcon };

/** Calls, texts, mails or opens. Where this device cannot, it shows the number or address with Copy. */
export function ContactButton({
  contact,
  ...button
}: Partial<ButtonOptions> & { contact: Contact }): ReactNode {
  const [showing, setShowing] = useState(false);
  const needsPhone = contact.kind === "call" || contact.kind === "text";
  const link = linkOfContact(contact);
  const address = contactAddress(contact);

  async function reach(): Promise<void> {
    const opened = link !== null && (!needsPhone || canDial()) && (await openLink(link));
    setShowing(!opened);
  }

  return (
    <>
      <Button label={contactLabel(contact)} icon={icons[contact.kind]} onPress={reach} {...button} />
      <Sheet
        open={showing}
        onClose={() => setShowing(false)}
        title={contactLabel(contact)}
        footer={
          <>
            <CopyAction text={address} />
            {link !== null && needsPhone && !canDial() && (
              <Button label="Try from this device" variant="second" onPress={() => openLink(link)} />
            )}
          </>
        }
      >
        <Text color="muted">
          {needsPhone
            ? `This device may not be able to ${contact.kind}. Use this number on any phone.`
            : "Nothing on this device could open it. You can copy it instead."}
        </Text>
        <Card tone="muted">
          <Text variant={needsPhone ? "title" : "label"} center tabular selectable>
            {address}
          </Text>
        </Card>
      </Sheet>
    </>
  );
}
