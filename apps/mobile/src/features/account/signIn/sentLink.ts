import { HOUR_MS } from "@porchlight/domain/limits";
import { z } from "zod";
import { deviceKey, readStored, writeStored } from "@/lib/storage";

const key = deviceKey("sentLink");
const sentLinkSchema = z.object({ address: z.string(), sentAt: z.number() });

/** The last link that this device asked for. It is stored because fetching it means leaving the app. */
export type SentLink = z.infer<typeof sentLinkSchema>;

export function storeSentLink(sent: SentLink | null): Promise<void> {
  return writeStored(key, sent);
}

export async function recallSentLink(now: number): Promise<SentLink | null> {
  const sent = await readStored(key, sentLinkSchema);
  if (!sent || now - sent.sentAt < HOUR_MS) return sent;
  await storeSentLink(null);
  return null;
}
