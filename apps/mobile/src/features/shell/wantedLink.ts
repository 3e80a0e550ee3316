import { HOUR_MS } from "@porchlight/domain/limits";
import { z } from "zod";
import { deviceKey, readStored, writeStored } from "@/lib/storage";

// Stored, because the mailed link signs in from a new tab or a restarted app.
const key = deviceKey("wantedLink");
const wantedSchema = z.object({ href: z.string().regex(/^\/(?![/\\])/), at: z.number() });

export function rememberWantedLink(href: string): Promise<void> {
  return writeStored(key, { href, at: Date.now() });
}

/** Where the student was heading before they had to sign in, else Home. */
export async function takeWantedLink(): Promise<string> {
  const wanted = await readStored(key, wantedSchema);
  if (!wanted) return "/";
  await writeStored(key, null);
  return Date.now() - wanted.at < HOUR_MS ? wanted.href : "/";
}
