import type { ReactNode } from "react";
import { Column } from "@/components/Layout";
import { Skeleton } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";
import { useOnline } from "@/lib/useOnline";
import { sizes } from "@/theme/tokens";

/** The placeholder shown until the chat has loaded. It keeps the emergency contacts available. */
export function Opening(): ReactNode {
  const online = useOnline();
  return (
    <Column grow padding="lg">
      {!online && (
        <StatusView
          kind="offline"
          title="Reconnecting…"
          message="Your chat will be here when you’re back. What you already sent is saved."
        />
      )}
      {online && (
        <Column grow gap="sm" justify="flex-end" accessible role="progressbar" aria-label="Opening your chat">
          <Skeleton width="55%" height={sizes.touch} corner="card" />
          <Column align="flex-end">
            <Skeleton width="65%" height={sizes.touch} corner="card" />
          </Column>
          <Skeleton width="40%" height={sizes.touch} corner="card" />
        </Column>
      )}
      <EmergencyStrip />
    </Column>
  );
}
