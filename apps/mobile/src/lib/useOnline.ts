import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);
const isOnline = (): boolean => onlineManager.isOnline();

/** Whether the device has a connection, by NetInfo. Outside React, ask react-query's `onlineManager`. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}
