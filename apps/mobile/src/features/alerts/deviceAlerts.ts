import { call } from "@porchlight/client/call";
import type { PushDevice, PushPermission } from "@porchlight/domain/push";
import { useSession } from "@/features/session/session";
import { queryClient } from "@/providers/queryClient";
import type { Services } from "@/providers/services";
import { readEnrollment, writeEnrollment } from "./enrollment";

export const permissionKey = ["alerts", "permission"];

export async function enrollDevice({ client }: Services, device: PushDevice | null): Promise<void> {
  const { uid } = useSession.getState();
  if (!uid) return;
  // A phone that failed to fetch its token this time still owns the one it saved before.
  await writeEnrollment(uid, { token: device?.token ?? (await readEnrollment(uid))?.token ?? null });
  if (device) await call(client, "saveDevice", { device });
}

/** Asks for permission if it never was asked, and tells the server where to send alerts. */
export async function allowAlerts(services: Services): Promise<PushPermission> {
  const { permission, device } = await services.push.register();
  queryClient.setQueryData(permissionKey, permission);
  if (permission === "granted") await enrollDevice(services, device);
  return permission;
}

/** After permission was taken away. A device that never had it leaves the student's other devices alone. */
export async function giveUpAlerts({ client }: Services): Promise<void> {
  const { user } = useSession.getState();
  const enrollment = user && (await readEnrollment(user.authId));
  if (!enrollment) return;
  const ringsElsewhere = user.pushToken !== null && user.pushToken !== enrollment.token;
  if (!ringsElsewhere) {
    if (user.helperAvailable)
      await call(client, "setAvailability", { available: false, reason: "permission" });
    if (user.pushToken) await call(client, "saveDevice", { device: null });
  }
  await writeEnrollment(user.authId, null);
}
