import { BatteryLowIcon } from "phosphor-react-native/src/icons/BatteryLow";
import { BooksIcon } from "phosphor-react-native/src/icons/Books";
import { ChatCircleDotsIcon } from "phosphor-react-native/src/icons/ChatCircleDots";
import { DoorIcon } from "phosphor-react-native/src/icons/Door";
import { FingerprintIcon } from "phosphor-react-native/src/icons/Fingerprint";
import { FlowerTulipIcon } from "phosphor-react-native/src/icons/FlowerTulip";
import { HeartIcon } from "phosphor-react-native/src/icons/Heart";
import { HouseLineIcon } from "phosphor-react-native/src/icons/HouseLine";
import { MoonStarsIcon } from "phosphor-react-native/src/icons/MoonStars";
import { SignpostIcon } from "phosphor-react-native/src/icons/Signpost";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { WalletIcon } from "phosphor-react-native/src/icons/Wallet";
import type { Glyph } from "./Icon";

const glyphs = new Map<string, Glyph>([
  ["homesick", HouseLineIcon],
  ["academic-stress", BooksIcon],
  ["loneliness", UserIcon],
  ["relationships", HeartIcon],
  ["roommates", DoorIcon],
  ["money", WalletIcon],
  ["sleep", MoonStarsIcon],
  ["family", UsersThreeIcon],
  ["identity", FingerprintIcon],
  ["grief", FlowerTulipIcon],
  ["burnout", BatteryLowIcon],
  ["future", SignpostIcon],
]);

/** Editors can add topics, so an unknown one gets a speech bubble. */
export function topicGlyph(topicId: string): Glyph {
  return glyphs.get(topicId) ?? ChatCircleDotsIcon;
}
