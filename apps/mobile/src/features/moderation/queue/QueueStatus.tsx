import { watchQueue } from "@porchlight/client/moderation";
import type { Case } from "@porchlight/domain/moderation";
import type { ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { Row } from "@/components/Layout";
import { useOnline } from "@/lib/useOnline";
import { useLivePages } from "../useLive";

/** A live summary of the open queue. It reads only the first page, where emergencies sort. */
export function QueueStatus(): ReactNode {
  const isOnline = useOnline();
  const queue = useLivePages<Case>("open", (desk, watcher, count) =>
    watchQueue(desk, "open", count, watcher),
  );
  if (!isOnline || queue.isError) return <Badge tone="muted" label="We can’t check the queue right now" />;
  if (!queue.data) return <Badge tone="muted" label="Checking the queue…" />;
  if (queue.data.length === 0) return <Badge tone="live" label="The queue is clear" />;
  return (
    <Row wrap role="status">
      {queue.data.some(({ emergency }) => emergency) && <Badge tone="alarm" label="Emergency waiting" />}
      <Badge tone="lamp" label={`${queue.data.length}${queue.showMore ? "+" : ""} to review`} />
    </Row>
  );
}
