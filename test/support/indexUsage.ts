type Field = { fieldPath: string; order?: string; arrayConfig?: string };
type Index = { queryScope: string; fields: Field[] };

export type DeclaredIndex = Index & { collectionGroup: string };
export type IndexUsage = { reports?: { index: Index & { name: string } }[] };

function describe({ collectionGroup, queryScope, fields }: DeclaredIndex): string {
  const named = fields.filter(({ fieldPath }) => fieldPath !== "__name__");
  // Every index ends with the document's name, by default in the direction of its last field.
  const nameOrder = fields.at(-1)?.order ?? "ASCENDING";
  const unusualEnd = nameOrder === (named.at(-1)?.order ?? "ASCENDING") ? [] : fields.slice(-1);
  // An array field is only ever matched, so its place makes no difference to the order of results.
  const listed = [
    ...named.filter((field) => field.arrayConfig),
    ...named.filter((field) => field.order),
    ...unusualEnd,
  ];
  const columns = listed.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${columns.join(", ")}`;
}

/**
 * The composite indexes that the emulator reports as used and that are not declared. Its report does not
 * tell a matched field from a sorted one, so fields must be declared in the order that it gives.
 */
export function missingIndexes({ reports = [] }: IndexUsage, declared: DeclaredIndex[]): string[] {
  const known = new Set(declared.map(describe));
  return reports
    .map(({ index }) => describe({ ...index, collectionGroup: String(index.name.split("/").at(-3)) }))
    .filter((index) => !known.has(index));
}
