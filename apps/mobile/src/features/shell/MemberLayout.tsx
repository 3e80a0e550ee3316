import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { Gate } from "./Gate";

/** Every route that needs a profile. App-wide effects and sheets that need one go beside the stack. */
export function MemberLayout(): ReactNode {
  return (
    <Gate admits="member">
      <Stack screenOptions={{ headerShown: false }} />
    </Gate>
  );
}
