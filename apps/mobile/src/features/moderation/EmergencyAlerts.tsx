import { watchEmergencies } from "@porchlight/client/moderation";
import type { Case } from "@porchlight/domain/moderation";
import { mayModerate } from "@porchlight/domain/review";
import { type ReactNode, useEffect, useState } from "react";
import { keepWatching } from "@/features/session/followAccount";
import { useMe } from "@/features/session/session";
import { useServices } from "@/providers/services";

function Announced({ id }: { id: string }): null {
  const { push } = useServices();
  useEffect(() => push.announce({ kind: "emergency", id }), [id, push]);
  return null;
}

/** No push reaches a browser, so a moderator's open app raises the alert itself, from any screen. */
export function EmergencyAlerts(): ReactNode {
  const { client } = useServices();
  const me = useMe();
  const campusId = mayModerate(me) ? me.campusId : null;
  const [items, setItems] = useState<Case[]>([]);
  useEffect(() => {
    if (!campusId) return;
    // It is refused, and tried again, until a new moderator's token carries the role.
    return keepWatching<Case[]>((watcher) => watchEmergencies({ client, campusId }, watcher), {
      next: setItems,
      error: () => setItems([]),
    });
  }, [campusId, client]);
  return campusId ? items.map(({ id }) => <Announced key={id} id={id} />) : null;
}
