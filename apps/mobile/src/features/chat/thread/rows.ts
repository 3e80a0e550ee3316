import type { Entry, TextEntry } from "@porchlight/client/chat/timeline";
import { MINUTE_MS } from "@porchlight/domain/limits";

const GROUP_MS = 3 * MINUTE_MS;

export type ThreadRow = {
  entry: Entry;
  /** Whether the bubble above, and the one below, belong to the same run of one sender's messages. */
  joinsAbove: boolean;
  joinsBelow: boolean;
  /** The newest of one's own messages to have arrived. */
  lastDelivered: boolean;
};

export function isUnsent({ status }: Pick<TextEntry, "status">): boolean {
  return status !== "sending" && status !== "delivered";
}

function areJoined(upper: Entry | undefined, lower: Entry | undefined): boolean {
  if (upper?.kind !== "text" || lower?.kind !== "text") return false;
  // A run has one note under it. Each refused message needs its own, for its own Retry.
  const alike = isUnsent(upper) === isUnsent(lower) && !upper.refusal && !lower.refusal;
  return alike && upper.mine === lower.mine && lower.at - upper.at < GROUP_MS;
}

export function rowsOf(entries: Entry[]): ThreadRow[] {
  const delivered = [...entries]
    .reverse()
    .find((entry) => entry.kind === "text" && entry.mine && entry.status === "delivered");
  return entries.map((entry, at) => ({
    entry,
    joinsAbove: areJoined(entries[at - 1], entry),
    joinsBelow: areJoined(entry, entries[at + 1]),
    lastDelivered: entry === delivered,
  }));
}
