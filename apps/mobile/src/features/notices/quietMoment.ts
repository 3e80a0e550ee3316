import type { Activity } from "@porchlight/domain/activity";

/** Whether a warning may be shown: never over a chat, the way to one, or the Resources. */
export function isQuietMoment({ request, offer, chat }: Activity, pathname: string): boolean {
  return !chat && !offer && request?.state !== "waiting" && ["/", "/content", "/profile"].includes(pathname);
}
