import { resourceSchema } from "@porchlight/domain/content";
import { MalformedDocument, readTypedDocument } from "@porchlight/domain/content/typedDocument";
import { warn } from "firebase-functions/logger";
import type { Services } from "../services";
import { collectionsOf } from "../store/collections";

const ownerSchema = resourceSchema.pick({ campusId: true });

/** No query finds a missing field, so a resource typed with no campus gets the null that marks it shared. */
export async function fileResource({ db }: Services, id: string): Promise<void> {
  const ref = collectionsOf(db).resources.doc(id);
  const snapshot = await ref.get();
  const typed = snapshot.data();
  if (!typed) return;
  const owner = readTypedDocument(ownerSchema, ref.path, typed);
  if (owner instanceof MalformedDocument) return warn(owner.message);
  if (owner.campusId !== typed.campusId) await ref.update(owner, { lastUpdateTime: snapshot.updateTime });
}
