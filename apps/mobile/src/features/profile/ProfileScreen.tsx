import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";

export function ProfileScreen(): ReactNode {
  return (
    <Screen title="Profile" header="large">
      <EmergencyStrip />
    </Screen>
  );
}
