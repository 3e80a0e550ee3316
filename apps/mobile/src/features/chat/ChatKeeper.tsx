import { useEffect } from "react";
import { useSession } from "@/features/session/session";
import { useServices } from "@/providers/services";
import { runMessenger } from "./messenger";

/** Keeps the messenger running on every screen, so that what is queued goes out wherever the student is. */
export function ChatKeeper(): null {
  const services = useServices();
  const uid = useSession((session) => session.uid);
  useEffect(() => (uid ? runMessenger(services, uid) : undefined), [services, uid]);
  return null;
}
