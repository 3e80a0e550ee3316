import type { Campus } from "@porchlight/domain/campus";
import type { ImportReport } from "./importContent";

export function campusSummary({ id, name, emailDomains, country, contact, active }: Campus): string {
  return [
    `${id}: ${name}`,
    `  domains  ${emailDomains.join(", ")}`,
    `  country  ${country}`,
    `  contact  ${contact ?? "none"}`,
    `  active   ${active ? "yes" : "no"}`,
  ].join("\n");
}

export function importSummary({
  added,
  updated,
  overwritten,
  unchanged,
  edited,
  deleted,
}: ImportReport): string {
  const kept = edited.length + deleted.length;
  return [
    ...updated.map((path) => `updated      ${path}`),
    ...overwritten.map((path) => `overwritten  ${path}`),
    ...edited.map((path) => `kept         ${path} (an editor changed it)`),
    ...deleted.map((path) => `kept         ${path} (an editor deleted it)`),
    `${added.length} added, ${updated.length} updated, ${overwritten.length} overwritten, ${unchanged.length} unchanged, ${kept} kept.`,
    ...(kept > 0 ? ["To replace an editor's version with the folder's, add --overwrite and its path."] : []),
  ].join("\n");
}
