import { Stack } from "expo-router";
import type { ReactNode } from "react";

export function MemberLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
