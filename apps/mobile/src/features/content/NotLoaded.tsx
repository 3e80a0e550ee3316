import { router } from "expo-router";
import type { ReactNode } from "react";
import { StatusView } from "@/components/StatusView";
import { useOnline } from "@/lib/useOnline";

type Props = { failed: boolean; retry: () => void; children: ReactNode };

/** Stands in for articles that this device has never had. The children are the skeleton. */
export function NotLoaded({ failed, retry, children }: Props): ReactNode {
  const online = useOnline();
  if (!online) {
    return (
      <StatusView
        kind="offline"
        action={{ label: "See Resources", onPress: () => router.navigate("/resources") }}
      />
    );
  }
  if (failed) return <StatusView kind="error" action={{ label: "Try again", onPress: retry }} />;
  return children;
}
