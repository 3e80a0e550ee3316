import { limits } from "@porchlight/domain/limits";
import type { PushDevice } from "@porchlight/domain/push";
import { unlessDeleted, type User } from "@porchlight/domain/user";
import { findStudent, loadStudent } from "../account/student";
import { commit } from "../commit";
import type { Handler } from "../handler";
import type { Services } from "../services";
import { collectionsOf } from "../store/collections";
import { switchLightOff } from "./availability";
import { dropOffer, dropRequest } from "./requests";
import { needsLease } from "./roster";

function setDevice(user: User, device: PushDevice | null): void {
  user.pushToken = device?.token ?? null;
  user.pushPlatform = device?.platform ?? null;
}

export async function findDevice({ db }: Services, uid: string): Promise<PushDevice | null> {
  const user = unlessDeleted((await collectionsOf(db).users.doc(uid).get()).data());
  return user?.pushToken && user.pushPlatform ? { token: user.pushToken, platform: user.pushPlatform } : null;
}

export const saveDevice: Handler<"saveDevice"> = (services, { uid }, { device }) =>
  commit(services, async (change) => {
    const { user, roster } = await loadStudent(change, uid);
    setDevice(user, device);
    if (!device) return;
    // The edit also makes this collide with a step that is listing the helper by their old token.
    roster.leaseUntil = change.now + limits.leaseMs;

    const holders = await change.store.users.where("pushToken", "==", device.token).select().get();
    for (const { id } of holders.docs.filter((holder) => holder.id !== uid)) {
      // They signed out of this phone without reaching the server.
      const earlier = await findStudent(change, id);
      if (earlier?.user.pushToken !== device.token) continue;
      setDevice(earlier.user, null);
      await switchLightOff(change, earlier);
    }
  });

export const leaveDevice: Handler<"leaveDevice"> = (services, { uid }, { token }) =>
  commit(services, async (change) => {
    const student = await loadStudent(change, uid);
    // Signing out at a desk must not silence the phone, least of all a moderator's.
    if (student.user.pushToken === token) setDevice(student.user, null);
    await switchLightOff(change, student);
    await dropRequest(change, student.activity);
  });

export const sendTestAlert: Handler<"sendTestAlert"> = (services, { uid }) =>
  commit(services, async (change) => {
    const { user } = await loadStudent(change, uid);
    if (needsLease(services, user)) return { pushed: false };
    const expiresAt = change.now + limits.offerMs;
    change.afterWrite.push(() => services.push.send(uid, { kind: "test", id: "test", expiresAt }));
    return { pushed: true };
  });

/** Forgets a token that the push service no longer knows, unless a newer one has replaced it. */
export function forgetDeadToken(services: Services, uid: string, token: string): Promise<void> {
  return commit(services, async (change) => {
    const student = await findStudent(change, uid);
    if (student?.user.pushToken !== token) return;
    setDevice(student.user, null);
    // With no app open either, the offer would cost its seeker a minute for nothing.
    if (change.now >= student.roster.leaseUntil) await dropOffer(change, student.activity);
  });
}
