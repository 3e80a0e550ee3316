import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";

export function ContentScreen(): ReactNode {
  return (
    <Screen title="Content" header="large">
      <EmergencyStrip />
    </Screen>
  );
}
