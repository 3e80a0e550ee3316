import { useWindowDimensions } from "react-native";

/** In points at the default font scale. */
const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone or with large text, where illustrations shrink to keep the controls in view. */
export function useIsSmallScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
