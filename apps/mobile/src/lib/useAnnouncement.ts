import { createContext, use, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** False inside a screen that another one covers. The router's hook throws in a toast, which has no navigator. */
export const IsScreenFocusedContext = createContext(true);

/** Announces `text` to a phone's screen reader when it changes. Browsers need an alert or status role instead. */
export function useAnnouncement(text: string | null | undefined): void {
  const isFocused = use(IsScreenFocusedContext);
  const announceText = useEffectEvent((announcement: string) => {
    // Without `queue`, VoiceOver cuts off the previous announcement, such as a chat message.
    if (isFocused) AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
  });
  useEffect(() => {
    if (text && Platform.OS !== "web") announceText(text);
  }, [text]);
}
