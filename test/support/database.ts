import { firebaseOptions, urlOf } from "../../dev/addresses";
import { addresses } from "./stack";

const root = `projects/${firebaseOptions.projectId}/databases/(default)/documents`;

/** Every document at any depth, by a query that names no collection. `kind` is its path without the ids. */
export async function wholeDatabase() {
  const response = await fetch(`${urlOf(addresses, "firestore")}/v1/${root}:runQuery`, {
    method: "POST",
    // The emulator's name for its administrator, as the Admin SDK sends it.
    headers: { Authorization: "Bearer owner" },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok) throw new Error(await response.text());
  const rows = (await response.json()) as { document?: { name: string; fields?: object } }[];
  return rows.flatMap(({ document }) => {
    if (!document) return [];
    const path = document.name.slice(root.length + 1);
    const kind = path
      .split("/")
      .filter((_, index) => index % 2 === 0)
      .join("/*/");
    return [{ path, kind, text: `${path} ${JSON.stringify(document.fields)}` }];
  });
}
