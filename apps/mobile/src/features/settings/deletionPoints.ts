import { DAY_MS, limits } from "@porchlight/domain/limits";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { FingerprintIcon } from "phosphor-react-native/src/icons/Fingerprint";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { IdentificationBadgeIcon } from "phosphor-react-native/src/icons/IdentificationBadge";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import type { Point } from "@/features/account/PointList";

const heldDays = limits.usernameHoldMs / DAY_MS;

export const whatGoes: Point[] = [
  {
    icon: EnvelopeSimpleIcon,
    title: "Your sign-in",
    text: "Your e-mail address, and our way to send you alerts.",
  },
  {
    icon: UserIcon,
    title: "Your profile",
    text: "Your gender, languages, topics, preferences, saved articles, helping time and history.",
  },
  {
    icon: ChatsCircleIcon,
    title: "Anything that’s open",
    text: "Your request, offer or chat ends. The other student sees an ordinary ending.",
  },
  {
    icon: DeviceMobileIcon,
    title: "What’s on your devices",
    text: "This one is cleared now. Any other is cleared when the app next connects there.",
  },
];

export const whatStays: Point[] = [
  {
    icon: IdentificationBadgeIcon,
    title: `Your username, for ${heldDays} days`,
    text: "So that nobody can pose as you. Then it’s free again.",
  },
  {
    icon: LockSimpleIcon,
    title: `Past chats, for up to ${limits.archiveMs / DAY_MS} days`,
    text: "A locked copy of each, with its note and ratings, in case it’s reported.",
  },
  {
    icon: FlagIcon,
    title: "Reports and safety flags",
    text: "Moderators keep those from your chats and notes, with their excerpts, usernames and decisions.",
  },
  {
    icon: FingerprintIcon,
    title: `A scrambled form of your e-mail, for ${heldDays} days`,
    text: "It carries any warning over to a new account. It stays longer only for a suspension, an open report or flag, or to keep you and another student apart.",
  },
];
