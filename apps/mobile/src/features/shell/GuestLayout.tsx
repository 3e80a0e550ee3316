import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { Gate } from "./Gate";

export function GuestLayout(): ReactNode {
  return (
    <Gate admits="guest">
      <Stack screenOptions={{ headerShown: false }} />
    </Gate>
  );
}
