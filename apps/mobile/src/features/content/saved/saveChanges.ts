import { z } from "zod";

export const saveChangesSchema = z.array(z.object({ id: z.string(), saved: z.boolean() }));
export type SaveChange = z.infer<typeof saveChangesSchema>[number];

/** The saved ids as the server will have them once these changes reach it. */
export function afterChanges(ids: string[], changes: SaveChange[]): string[] {
  const result = new Set(ids);
  for (const { id, saved } of changes) {
    if (saved) result.add(id);
    else result.delete(id);
  }
  return [...result];
}
