import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useSession } from "@/features/session/session";
import { useServices } from "@/providers/services";
import { allowAlerts, enrollDevice, giveUpAlerts } from "./deviceAlerts";
import { useAlertPermission } from "./useAlerts";

/** Keeps the server's record of this device in step with who is signed in, the permission and the token. */
export function AlertKeeper(): null {
  const services = useServices();
  const { push } = services;
  const phase = useSession((session) => session.phase);
  const uid = useSession((session) => session.uid);
  const permission = useAlertPermission();
  const alerted = phase === "member" && permission === "granted";

  async function catchUp(): Promise<null> {
    if (phase === "guest") await push.unregister();
    else if (alerted) await allowAlerts(services);
    else if (phase === "member") await giveUpAlerts(services);
    return null;
  }

  // As a query, this is retried and runs again on reconnecting or returning to the app.
  useQuery({
    queryKey: ["alerts", "device", uid, phase, permission],
    networkMode: "offlineFirst",
    staleTime: phase === "guest" ? Infinity : 0,
    queryFn: permission ? catchUp : skipToken,
  });

  useEffect(() => {
    if (!alerted) return undefined;
    return push.onNewToken((device) => {
      // Fetching a token reports it here too. If saving fails, the query above makes up for it.
      if (device.token !== useSession.getState().user?.pushToken)
        enrollDevice(services, device).catch(() => {});
    });
  }, [alerted, push, services]);

  return null;
}
