import type { ComponentType, ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { SkeletonRows } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";
import { useOnline } from "@/lib/useOnline";
import { useDeferredChunk } from "./useDeferredChunk";
import type { DeferredChunk } from "./importDeferredChunk";

type ScreenName = keyof DeferredChunk["screens"];

function LoadingStatus({ isError, onRetry }: { isError: boolean; onRetry: () => void }): ReactNode {
  if (!useOnline()) return <StatusView kind="offline" />;
  if (isError) return <StatusView kind="error" action={{ label: "Try again", onPress: onRetry }} />;
  return <SkeletonRows label="Loading" />;
}

function DeferredScreen({ name }: { name: ScreenName }): ReactNode {
  const { data: chunk, isError, refetch } = useDeferredChunk();
  const LoadedScreen = chunk?.screens[name];
  if (LoadedScreen) return <LoadedScreen />;
  return (
    <Screen title="Opening" footer={<EmergencyStrip />}>
      <LoadingStatus isError={isError} onRetry={() => void refetch()} />
    </Screen>
  );
}

/** Returns the route component for a screen of the deferred chunk. */
export function createDeferredRoute(name: ScreenName): ComponentType {
  return function DeferredRoute() {
    return <DeferredScreen name={name} />;
  };
}
