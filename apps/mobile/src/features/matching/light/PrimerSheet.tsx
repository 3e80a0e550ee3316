import { DoorOpenIcon } from "phosphor-react-native/src/icons/DoorOpen";
import { EarIcon } from "phosphor-react-native/src/icons/Ear";
import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { type Point, PointList } from "@/features/account/PointList";

const points: Point[] = [
  {
    icon: EarIcon,
    title: "Mostly, listen",
    text: "You don’t have to fix anything. Ask how it’s been, and say back what you hear.",
  },
  {
    icon: UsersIcon,
    title: "Don’t diagnose",
    text: "You’re a classmate, not a counselor. Share what helped you, and leave labels and medicine out of it.",
  },
  {
    icon: LifebuoyIcon,
    title: "If it sounds like a crisis",
    text: "Choose “I’m worried about them” in the chat’s menu. You both get crisis lines, and campus moderators are told. It isn’t yours to carry alone.",
  },
  {
    icon: DoorOpenIcon,
    title: "Leaving is fine",
    text: "You can pass on an offer, end a chat or switch your light off at any time.",
  },
];

export function PrimerSheet(props: { open: boolean; onClose: () => void; onConfirm: () => void }): ReactNode {
  return (
    <ConfirmSheet title="Before you help" confirmLabel="Turn my light on" cancelLabel="Not now" {...props}>
      <PointList points={points} />
    </ConfirmSheet>
  );
}
