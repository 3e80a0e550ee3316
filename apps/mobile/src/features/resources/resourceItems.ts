import type { Resource } from "@porchlight/domain/content";

export type ResourceItem = { key: string } & (
  | { kind: "heading"; title: string }
  | { kind: "resource"; resource: Resource }
);

// Emergency resources need no heading: they carry on from the built-in contacts above them.
const headings = {
  emergency: null,
  pinned: "Good places to start",
  counseling: "Counseling",
  health: "Health",
  other: "More support",
};

function groupOf({ kind, pinned }: Resource): keyof typeof headings {
  return pinned && kind !== "emergency" ? "pinned" : kind;
}

function byPlace(a: Resource, b: Resource): number {
  return (
    Number(b.pinned) - Number(a.pinned) ||
    Number(!a.campusId) - Number(!b.campusId) ||
    a.name.localeCompare(b.name)
  );
}

/** Emergency first, then what is pinned, then each kind; a campus's own come before shared ones. */
export function resourceItems(resources: Resource[]): ResourceItem[] {
  return Object.entries(headings).flatMap(([group, title]) => {
    const items = resources
      .filter((resource) => groupOf(resource) === group)
      .sort(byPlace)
      .map((resource): ResourceItem => ({ kind: "resource", key: `resource/${resource.id}`, resource }));
    return title && items.length > 0 ? [{ kind: "heading", key: group, title }, ...items] : items;
  });
}
