import { ArrowSquareOutIcon } from "phosphor-react-native/src/icons/ArrowSquareOut";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { type ReactNode, useState } from "react";
import { Button, type ButtonOptions } from "@/components/Button";
import type { Contact } from "@/lib/links";
import { ContactSheet } from "./ContactSheet";
import { contactLabel } from "./crisisWords";
import { reachContact } from "./reachContact";

const icons = { call: PhoneIcon, text: ChatTextIcon, mail: EnvelopeSimpleIcon, web: ArrowSquareOutIcon };

/** Calls, texts, mails or opens. Where this device cannot, it shows the number or address with Copy. */
export function ContactButton({
  contact,
  ...button
}: Partial<ButtonOptions> & { contact: Contact }): ReactNode {
  const [showing, setShowing] = useState(false);
  return (
    <>
      <Button
        label={contactLabel(contact)}
        icon={icons[contact.kind]}
        onPress={async () => setShowing(!(await reachContact(contact)))}
        {...button}
      />
      {showing && <ContactSheet contact={contact} onClose={() => setShowing(false)} />}
    </>
  );
}
