import { useWindowDimensions } from "react-native";

/** A countdown ring gives way on a short screen, so that the words under it stay in view. */
export function useRingSize(roomy: number): number {
  return useWindowDimensions().height < 700 ? 112 : roomy;
}
