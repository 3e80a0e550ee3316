import type { View } from "react-native";

/** A phone's screen reader goes by where rows are on the screen. */
export function keepReadingOrder(_list: View | null): void {}
