import { useWindowDimensions } from "react-native";

/** In points at the default font scale. */
const COMPACT_HEIGHT = 450;

/** True with large text or in landscape, where sticky elements and the keyboard would cover the content. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}
