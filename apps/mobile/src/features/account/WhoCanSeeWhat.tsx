import { DAY_MS, limits, MINUTE_MS } from "@porchlight/domain/limits";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { GraduationCapIcon } from "phosphor-react-native/src/icons/GraduationCap";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import type { ReactNode } from "react";
import { type Point, PointList } from "./PointList";

const audiences: Point[] = [
  {
    icon: UserIcon,
    title: "The student you talk to",
    text: "Sees your username, avatar, messages, and the chat’s topic and note. Never your e-mail, gender, languages or rating.",
  },
  {
    icon: ShieldCheckIcon,
    title: "An automatic safety check",
    text: "Looks at each message and note for words that suggest danger or abuse, and flags them for a moderator. It also hides links and phone numbers.",
  },
  {
    icon: GraduationCapIcon,
    title: "Your campus’s moderators",
    text: "University staff who see usernames and an excerpt when a chat is flagged or reported, and can share a broken rule with the university. Never your e-mail or your other chats.",
  },
  {
    icon: EnvelopeSimpleIcon,
    title: "The people who run Porchlight",
    text: "Hold your e-mail address to sign you in, and the database that your profile and chats are stored in.",
  },
  {
    icon: ClockCounterClockwiseIcon,
    title: "After a chat",
    text: `You can reread it for ${limits.transcriptMs / MINUTE_MS} minutes. A locked copy is deleted after ${limits.archiveMs / DAY_MS} days. Excerpts stay with their flag or report.`,
  },
];

export function WhoCanSeeWhat(): ReactNode {
  return <PointList points={audiences} />;
}
