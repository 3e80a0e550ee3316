import { Stack } from "expo-router";
import type { ReactNode } from "react";

export function ShellLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false, animation: "fade" }} />;
}
