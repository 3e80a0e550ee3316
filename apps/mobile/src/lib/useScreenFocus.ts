import type { RefObject } from "react";
import type { View } from "react-native";

/** On iOS and Android the native stack moves the focus to each new screen, so no ref is needed. */
export function useScreenFocus(): RefObject<View | null> | undefined {
  return undefined;
}
