import { call } from "@porchlight/client/call";
import { SECOND_MS } from "@porchlight/domain/limits";
import type { PushPermission } from "@porchlight/domain/push";
import { useMutation, type UseMutationResult, useQuery } from "@tanstack/react-query";
import { useServices } from "@/providers/services";
import { allowAlerts, permissionKey } from "./deviceAlerts";

/** This device's permission, kept current and never asked for. Undefined until it has been read. */
export function useAlertPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: permissionKey,
    queryFn: () => push.permission(),
    networkMode: "always",
    staleTime: 0,
    // A browser's address bar and Android's shade change it without the app ever leaving the front.
    refetchInterval: 5 * SECOND_MS,
    refetchIntervalInBackground: true,
  }).data;
}

/** Asks for permission if it never was asked, and gives the answer. */
export function useAllowAlerts(): UseMutationResult<PushPermission, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => allowAlerts(services) });
}

/** Raises a test alert here, and pushes one. `pushed` is false when only an open app can be reached. */
export function useTestAlert(): UseMutationResult<{ pushed: boolean }, Error, void> {
  const { client, push } = useServices();
  return useMutation({
    mutationFn() {
      push.announce({ kind: "test", id: String(Date.now()) });
      return call(client, "sendTestAlert", {});
    },
  });
}
