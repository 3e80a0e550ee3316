import { expect, test } from "vitest";
import { resourceItems } from "./resourceItems";

const resource = (name, kind, changes) => ({
  id: name,
  name,
  kind,
  campusId: null,
  pinned: false,
  ...changes,
});

test("emergencies come first even unpinned, then what is pinned, then each kind with the campus's own first", () => {
  const items = resourceItems([
    resource("Pantry", "other", { pinned: true }),
    resource("Advice line", "counseling"),
    resource("Wellbeing", "counseling", { campusId: "north" }),
    resource("Clinic", "health"),
    resource("Security", "emergency"),
  ]);
  expect(items.map((item) => item.resource?.name ?? `# ${item.title}`)).toEqual([
    "Security",
    "# Good places to start",
    "Pantry",
    "# Counseling",
    "Wellbeing",
    "Advice line",
    "# Health",
    "Clinic",
  ]);
});
