import { PhoneCallIcon } from "phosphor-react-native/src/icons/PhoneCall";
import type { ReactNode } from "react";
import type { ButtonOptions } from "@/components/Button";
import { ContactButton } from "./ContactButton";
import { useCrisisContacts } from "./useCrisisContacts";

/** "Call 911", or the country's own number, after an optional lead such as "In danger now?". */
export function EmergencyCallButton({
  lead,
  ...button
}: Partial<ButtonOptions> & { lead?: string }): ReactNode {
  const { emergency } = useCrisisContacts();
  return (
    <ContactButton
      contact={{ kind: "call", number: emergency }}
      label={lead ? `${lead} Call ${emergency}` : `Call ${emergency}`}
      icon={lead ? undefined : PhoneCallIcon}
      variant="outline"
      tone="alarm"
      {...button}
    />
  );
}
