import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy";
import { type ReactNode, useState } from "react";
import { IconAction } from "@/components/IconAction";
import { CrisisSheet } from "./CrisisSheet";

export function UrgentHelpButton(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconAction
        icon={LifebuoyIcon}
        label="Get help right now"
        color="alarm"
        onPress={() => setOpen(true)}
      />
      <CrisisSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}
