import type { ReactNode } from "react";
import { Column } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";
import { useOnline } from "@/lib/useOnline";
import { space } from "@/theme/tokens";

/** Stands in for Waiting or Match offer until the server has said what is happening. */
export function ActivityPending({ title }: { title: string }): ReactNode {
  const online = useOnline();
  return (
    <Screen title={title} footer={<EmergencyStrip />}>
      {online ? (
        <Column
          accessible
          role="progressbar"
          aria-label="Loading"
          grow
          gap="lg"
          align="center"
          justify="center"
        >
          <Skeleton width={144} height={144} corner="full" />
          <Skeleton width="60%" height={space.xl} />
          <Skeleton width="80%" />
        </Column>
      ) : (
        <StatusView kind="offline" />
      )}
    </Screen>
  );
}
