import { Refusal } from "@porchlight/domain/refusal";
import type { User } from "@porchlight/domain/user";
import type { DocumentData } from "firebase-admin/firestore";
import type { Handler } from "../handler";
import type { Change } from "../store/change";
import { asModerator, audit } from "./moderator";

/** Shared resources are the editors', and another campus's are its own. */
async function findOwn(change: Change, moderator: User, id: string): Promise<DocumentData | undefined> {
  const [resource] = await change.read(change.store.resources.doc(id));
  if (resource && resource.campusId !== moderator.campusId) throw new Refusal("not_allowed");
  return resource;
}

export const addResource: Handler<"addResource"> = (services, caller, { id, form }) =>
  asModerator(services, caller, async (change, moderator) => {
    const repeated = await findOwn(change, moderator, id);
    change.put(change.store.resources.doc(id), { ...form, campusId: moderator.campusId, country: null });
    audit(change, moderator, { action: repeated ? "edit_resource" : "add_resource", about: form.name });
  });

export const editResource: Handler<"editResource"> = (services, caller, { id, form }) =>
  asModerator(services, caller, async (change, moderator) => {
    const resource = await findOwn(change, moderator, id);
    if (!resource) throw new Refusal("resource_gone");
    Object.assign(resource, form);
    audit(change, moderator, { action: "edit_resource", about: form.name });
  });

export const pinResource: Handler<"pinResource"> = (services, caller, { id, pinned }) =>
  asModerator(services, caller, async (change, moderator) => {
    const resource = await findOwn(change, moderator, id);
    if (!resource) throw new Refusal("resource_gone");
    if (resource.pinned === pinned) return;
    resource.pinned = pinned;
    audit(change, moderator, {
      action: pinned ? "pin_resource" : "unpin_resource",
      about: String(resource.name),
    });
  });

export const removeResource: Handler<"removeResource"> = (services, caller, { id }) =>
  asModerator(services, caller, async (change, moderator) => {
    const resource = await findOwn(change, moderator, id);
    if (!resource) return;
    change.remove(change.store.resources.doc(id));
    audit(change, moderator, { action: "remove_resource", about: String(resource.name) });
  });
