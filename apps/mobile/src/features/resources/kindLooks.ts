import type { Resource } from "@porchlight/domain/content";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { FirstAidKitIcon } from "phosphor-react-native/src/icons/FirstAidKit";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import { SirenIcon } from "phosphor-react-native/src/icons/Siren";
import type { Glyph } from "@/components/Icon";
import type { Tone } from "@/theme/tokens";

export const kindLooks: Record<Resource["kind"], { label: string; icon: Glyph; tone: Tone }> = {
  emergency: { label: "Emergency", icon: SirenIcon, tone: "alarm" },
  counseling: { label: "Counseling", icon: ChatsCircleIcon, tone: "action" },
  health: { label: "Health", icon: FirstAidKitIcon, tone: "live" },
  other: { label: "Support", icon: HandHeartIcon, tone: "lamp" },
};
