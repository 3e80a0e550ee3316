import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { useCurrentChat } from "@/features/chat/useCurrentChat";
import { useSession } from "@/features/session/session";

function ActiveWakeLock(): null {
  // Deactivation rejects if a browser refused the lock or Android destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Prevents auto-lock during a wait or a chat: a locked phone suspends the app, and no push announces a message. */
export function ScreenWakeLock(): ReactNode {
  const isWaiting = useSession(({ activity }) => activity?.request?.state === "waiting");
  const { chat } = useCurrentChat();
  return isWaiting || chat ? <ActiveWakeLock /> : null;
}
