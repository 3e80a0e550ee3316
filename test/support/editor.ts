import { services } from "./services";

const written = new Set<string>();

/** Writes documents by path, as an editor does in the console. */
export async function publish(documents: Record<string, object>) {
  const batch = services.db.batch();
  for (const [path, fields] of Object.entries(documents)) {
    written.add(path);
    batch.set(services.db.doc(path), fields);
  }
  await batch.commit();
}

/** Every campus sees shared content, so whoever publishes some takes it down again. */
export async function unpublishAll() {
  await Promise.all([...written].map((path) => services.db.doc(path).delete()));
  written.clear();
}
