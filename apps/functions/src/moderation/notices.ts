import { DAY_MS } from "@porchlight/domain/limits";
import { union, without } from "es-toolkit";
import { loadStudent, type Student } from "../account/student";
import { commit } from "../commit";
import type { Handler } from "../handler";
import type { Change } from "../store/change";

export function sendCare({ services, afterWrite, now }: Change, { uid, activity }: Student): void {
  activity.notices = union(activity.notices, ["care"]);
  afterWrite.push(() => services.push.send(uid, { kind: "notice", id: "notice", expiresAt: now + DAY_MS }));
}

export const acknowledgeNotice: Handler<"acknowledgeNotice"> = (services, { uid }, { notice }) =>
  commit(services, async (change) => {
    const { user, activity } = await loadStudent(change, uid);
    activity.notices = without(activity.notices, notice);
    if (notice !== "warning") return;
    if (user.status === "warned") user.status = "active";
    const [mailbox] = await change.read(change.store.mailboxes.doc(user.mailboxId));
    if (mailbox?.warningUnread) mailbox.warningUnread = false;
  });
