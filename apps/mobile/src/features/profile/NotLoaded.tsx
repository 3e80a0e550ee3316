import type { ReactNode } from "react";
import { StatusView } from "@/components/StatusView";

type Props = {
  query: { isPaused: boolean; isError: boolean; refetch: () => unknown };
  /** The skeleton. */
  children: ReactNode;
};

export function NotLoaded({ query, children }: Props): ReactNode {
  if (query.isPaused) return <StatusView kind="offline" />;
  if (query.isError)
    return <StatusView kind="error" action={{ label: "Try again", onPress: () => query.refetch() }} />;
  return children;
}
