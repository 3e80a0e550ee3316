import { DotsThreeVerticalIcon } from "phosphor-react-native/src/icons/DotsThreeVertical";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import { type ReactNode, useState } from "react";
import { IconAction } from "@/components/IconAction";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { type MenuChoice, menuChoices } from "./menuChoices";

const icons = { extend: TimerIcon, worry: HandHeartIcon, report: FlagIcon, end: SignOutIcon };

/** Browsers have no menu of the platform's own, so the choices come in a sheet. */
export function ChatMenu({ onChoose }: { onChoose: (choice: MenuChoice) => void }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconAction
        icon={DotsThreeVerticalIcon}
        weight="bold"
        label="Chat menu"
        aria-expanded={open}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="This chat">
        <ListGroup>
          {menuChoices.map(({ id, title, grave }) => (
            <ListRow
              key={id}
              title={title}
              icon={icons[id]}
              tone={grave ? "alarm" : "action"}
              trailing={null}
              onPress={() => {
                setOpen(false);
                onChoose(id);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
