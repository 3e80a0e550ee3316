import { call } from "@porchlight/client/call";
import { limits } from "@porchlight/domain/limits";
import { useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";
import { useAlertPermission } from "@/features/alerts/useAlerts";
import { useSession } from "@/features/session/session";
import { useClient } from "@/providers/services";

/** Keeps vouching for a helper whom no push can reach, and says whether this is such a helper. */
export function useLease(): { needsLease: boolean } {
  const client = useClient();
  const lightOn = useSession(({ user }) => user?.helperAvailable === true);
  const hasToken = useSession(({ user }) => Boolean(user?.pushToken));
  const permission = useAlertPermission();
  const { data } = useQuery({
    queryKey: ["matching", "lease", hasToken],
    queryFn: () => call(client, "renewLease", {}),
    enabled: lightOn,
    staleTime: 0,
    // A hidden tab's timers may run a minute late, which still leaves room for one renewal to fail.
    refetchInterval: ({ state }) => state.data?.needsLease !== false && limits.leaseMs / 4,
    // Out of sight, only a tab that may raise a notification can still fetch its helper.
    refetchIntervalInBackground: Platform.OS === "web" && permission === "granted",
  });
  return data ?? { needsLease: !hasToken };
}
