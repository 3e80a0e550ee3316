import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";

export function ResourcesScreen(): ReactNode {
  return (
    <Screen title="Resources" header="large">
      <EmergencyStrip />
    </Screen>
  );
}
