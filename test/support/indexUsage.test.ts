import { expect, test } from "vitest";
import { missingIndexes } from "./indexUsage";

const up = (fieldPath) => ({ fieldPath, order: "ASCENDING" });
const down = (fieldPath) => ({ fieldPath, order: "DESCENDING" });
const tags = { fieldPath: "tags", arrayConfig: "CONTAINS" };

const name = "projects/p/databases/(default)/collectionGroups/cases/indexes/_";
const usage = {
  reports: [
    { index: { name, queryScope: "COLLECTION", fields: [up("campus"), tags, down("at"), down("__name__")] } },
  ],
};
const serving = {
  collectionGroup: "cases",
  queryScope: "COLLECTION",
  fields: [tags, up("campus"), down("at")],
};

test("a declared index serves a query wherever its array field stands", () => {
  expect(missingIndexes(usage, [serving])).toEqual([]);
});

test.each([
  ["another collection", { collectionGroup: "flags" }],
  ["another scope", { queryScope: "COLLECTION_GROUP" }],
  ["another direction", { fields: [tags, up("campus"), up("at")] }],
  ["another order", { fields: [tags, down("at"), up("campus")] }],
  ["names sorted the other way", { fields: [...serving.fields, up("__name__")] }],
])("an index with %s does not", (_, change) => {
  expect(missingIndexes(usage, [{ ...serving, ...change }])).toEqual([
    "cases (COLLECTION): tags CONTAINS, campus ASCENDING, at DESCENDING",
  ]);
});
