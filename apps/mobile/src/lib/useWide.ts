import { useWindowDimensions } from "react-native";
import { sizes } from "@/theme/tokens";

/** Whether the window has room for two panes. */
export function useWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
