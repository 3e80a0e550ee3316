import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";

export function HomeScreen(): ReactNode {
  return (
    <Screen title="Home" header="large">
      <EmergencyStrip />
    </Screen>
  );
}
