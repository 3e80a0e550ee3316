import type { AuditEntry } from "@porchlight/domain/moderation";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { ChatSlashIcon } from "phosphor-react-native/src/icons/ChatSlash";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { GraduationCapIcon } from "phosphor-react-native/src/icons/GraduationCap";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import { PushPinSlashIcon } from "phosphor-react-native/src/icons/PushPinSlash";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { Glyph } from "@/components/Icon";
import type { Tone } from "@/theme/tokens";

export const deeds: Record<AuditEntry["action"], { did: string; icon: Glyph; tone: Tone }> = {
  dismiss: { did: "dismissed an item about", icon: CheckIcon, tone: "muted" },
  warn: { did: "warned", icon: WarningIcon, tone: "lamp" },
  suspend: { did: "suspended", icon: ProhibitIcon, tone: "alarm" },
  share: { did: "marked as shared a report about", icon: GraduationCapIcon, tone: "action" },
  care: { did: "sent crisis resources to", icon: HandHeartIcon, tone: "live" },
  close_chat: { did: "closed the live chat of", icon: ChatSlashIcon, tone: "alarm" },
  reinstate: { did: "reinstated", icon: ArrowCounterClockwiseIcon, tone: "live" },
  add_resource: { did: "added", icon: PlusIcon, tone: "action" },
  edit_resource: { did: "edited", icon: PencilSimpleIcon, tone: "action" },
  pin_resource: { did: "pinned", icon: PushPinIcon, tone: "action" },
  unpin_resource: { did: "unpinned", icon: PushPinSlashIcon, tone: "muted" },
  remove_resource: { did: "removed", icon: TrashIcon, tone: "muted" },
};
