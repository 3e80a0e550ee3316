import { useOnline } from "@/lib/useOnline";
import { useChatState } from "./messenger";

/** False offline, and also on a network that leads nowhere, such as Wi-Fi that wants a login. */
export function useConnected(): boolean {
  const online = useOnline();
  return useChatState((state) => state.connected) && online;
}
