import { call } from "@porchlight/client/call";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { allowAlerts } from "@/features/alerts/deviceAlerts";
import { useServices } from "@/providers/services";
import { hearBack } from "./hearBack";

/** `mutate(on)`. Switching on asks for permission first, and without it the light stays off. */
export function useSwitchLight(): UseMutationResult<"switched" | "no alerts", Error, boolean> {
  const services = useServices();
  const { client } = services;
  return useMutation({
    async mutationFn(available) {
      // A browser that has no notifications at all can still show offers while it is open.
      if (available && !["granted", "unsupported"].includes(await allowAlerts(services))) return "no alerts";
      await call(client, "setAvailability", { available });
      await hearBack(client, ({ user }) => user?.helperAvailable === available);
      return "switched";
    },
  });
}
