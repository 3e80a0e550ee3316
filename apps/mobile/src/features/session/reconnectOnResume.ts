import type { Client } from "@porchlight/client/client";
import { reconnectListeners } from "@porchlight/client/connection";
import { SECOND_MS } from "@porchlight/domain/limits";
import NetInfo from "@react-native-community/netinfo";
import { AppState, Platform } from "react-native";

/** Reconnecting disables the chat input for a moment, so a shorter app switch keeps its connection. */
const STALE_CONNECTION_MS = 10 * SECOND_MS;

/**
 * Restores connectivity when a phone's app returns to the foreground. In the background iOS delivers no network
 * events, and both platforms cut sockets, which leaves Firestore stalled or backing off for up to a minute.
 * Returns the unsubscribe function.
 */
export function reconnectOnResume(client: Client): () => void {
  if (Platform.OS === "web") return () => {};
  let backgroundedAt: number | null = null;
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "background") backgroundedAt ??= Date.now();
    if (state !== "active" || backgroundedAt === null) return;
    void NetInfo.refresh();
    if (Date.now() - backgroundedAt >= STALE_CONNECTION_MS) void reconnectListeners(client);
    backgroundedAt = null;
  });
  return () => subscription.remove();
}
