import { type Href, router, useIsFocused } from "expo-router";
import { useEffect } from "react";

/** Leaves the screen once it is in front: back to `to` if that lies under it, or else in its place. */
export function Leave({ to }: { to: Href }): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) router.dismissTo(to);
  }, [focused, to]);
  return null;
}
