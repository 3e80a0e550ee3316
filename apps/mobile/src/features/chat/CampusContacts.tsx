import type { ReactNode } from "react";
import { ContactButton } from "@/features/crisis/ContactButton";
import { useResources } from "@/features/resources/useResources";

const AT_MOST = 2;

/** The campus's own emergency numbers, pinned ones first. */
export function CampusContacts(): ReactNode {
  const { data: resources = [] } = useResources();
  return resources
    .filter(({ campusId, kind, phone }) => campusId && kind === "emergency" && phone)
    .sort((a, b) => Number(b.pinned) - Number(a.pinned))
    .slice(0, AT_MOST)
    .map(({ id, name, phone }) => (
      <ContactButton
        key={id}
        contact={{ kind: "call", number: phone ?? "" }}
        label={`Call ${name}`}
        variant="second"
        compact
      />
    ));
}
