import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** A device with no haptics refuses, and the screen says the same thing anyway. */
export function buzz(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
