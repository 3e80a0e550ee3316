import type { ReactNode } from "react";
import { SkeletonRows } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { useOnline } from "@/lib/useOnline";

/** Stands in for a query or a listener that has no data yet. */
export function NotLoaded({ source }: { source: { isError: boolean; refetch: () => unknown } }): ReactNode {
  const online = useOnline();
  if (!online) return <StatusView kind="offline" />;
  if (source.isError)
    return <StatusView kind="error" action={{ label: "Try again", onPress: source.refetch }} />;
  return <SkeletonRows />;
}
