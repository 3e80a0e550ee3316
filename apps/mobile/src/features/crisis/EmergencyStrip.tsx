import { PhoneCallIcon } from "phosphor-react-native/src/icons/PhoneCall";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { space } from "@/theme/tokens";
import { CrisisSheet } from "./CrisisSheet";
import { crisisSummary } from "./crisisWords";
import { useCrisisContacts } from "./useCrisisContacts";

export function EmergencyStrip(): ReactNode {
  const contacts = useCrisisContacts();
  const [open, setOpen] = useState(false);
  return (
    <Card tone="alarm" padding="none" gap="none">
      <ListRow
        title="Need help right now?"
        subtitle={crisisSummary(contacts)}
        leading={<Icon icon={PhoneCallIcon} color="alarm" size={22} />}
        onPress={() => setOpen(true)}
        style={{ paddingHorizontal: space.lg }}
      />
      <CrisisSheet open={open} onClose={() => setOpen(false)} />
    </Card>
  );
}
