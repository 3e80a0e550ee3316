import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import type { ReactNode } from "react";
import { IconAction } from "@/components/IconAction";
import type { Refresh } from "./useRefresh";

/** For whoever cannot pull a list: a browser, a keyboard or a screen reader. */
export function RefreshAction({ refreshing, onRefresh }: Refresh): ReactNode {
  return (
    <IconAction
      icon={refreshing ? HourglassMediumIcon : ArrowClockwiseIcon}
      label="Refresh"
      color="muted"
      aria-busy={refreshing}
      onPress={onRefresh}
    />
  );
}
