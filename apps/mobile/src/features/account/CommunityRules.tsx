import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { DoorIcon } from "phosphor-react-native/src/icons/Door";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import type { ReactNode } from "react";
import { type Point, PointList } from "./PointList";

const rules: Point[] = [
  {
    icon: HeartIcon,
    title: "Be kind",
    text: "No insults, hate, threats, spam or sexual messages. They can lead to a warning or a suspension.",
  },
  {
    icon: LockKeyIcon,
    title: "Keep it anonymous",
    text: "Don’t ask for or share names, numbers or handles, and don’t pass on what someone tells you.",
  },
  {
    icon: ChatsCircleIcon,
    title: "Be a peer, not a counselor",
    text: "Listen, and share what helped you. In an emergency, call for help instead of waiting for a chat.",
  },
  {
    icon: DoorIcon,
    title: "You can always leave",
    text: "End a chat whenever you like, and report anything that feels wrong.",
  },
];

export function CommunityRules(): ReactNode {
  return <PointList points={rules} />;
}
