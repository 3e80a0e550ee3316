import { PauseCircleIcon } from "phosphor-react-native/src/icons/PauseCircle";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { usePreferencesLock } from "./usePreferences";

const reasons = {
  suspended: {
    icon: PauseCircleIcon,
    title: "Your account is suspended",
    message: "Your avatar, topics and matching stay as they are until a moderator lifts that.",
  },
  offline: {
    icon: WifiSlashIcon,
    title: "You’re offline",
    message: "Connect to change your avatar, topics or matching.",
  },
};

/** Says why the preference controls are off, while they are. */
export function LockBanner(): ReactNode {
  const lock = usePreferencesLock();
  return lock && <Banner {...reasons[lock]} />;
}
