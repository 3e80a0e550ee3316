import { call } from "@porchlight/client/call";
import { fetchCampus } from "@porchlight/client/campus";
import { catchUpWithRole, reconnectListeners } from "@porchlight/client/connection";
import { watchSignIn } from "@porchlight/client/signIn";
import { HOUR_MS } from "@porchlight/domain/limits";
import { onlineManager, skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { clearPersonal } from "@/lib/storage";
import { queryClient } from "@/providers/queryClient";
import { type Services, useServices } from "@/providers/services";
import { followAccount } from "./followAccount";
import { reconnectOnResume } from "./reconnectOnResume";
import { useSession } from "./session";

function followSignIn(services: Services): () => void {
  let stopAccount: (() => void) | undefined;
  const stopSignIn = watchSignIn(services.client, (uid) => {
    const previous = useSession.getState().uid;
    stopAccount?.();
    // However a sign-in ends (by choice, deletion or revocation), nothing personal stays behind.
    if (previous && previous !== uid) queryClient.clear();
    useSession.setState({ ...useSession.getInitialState(), uid, phase: uid ? "loading" : "guest" });
    if (previous && previous !== uid) {
      // After the screens have closed, since one may save a draft on its way out.
      setTimeout(() => void clearPersonal(previous));
    }
    // A sign-in that ended while the app was closed, as by a deletion on another device.
    if (!previous && !uid) void clearPersonal().then((found) => found && queryClient.clear());
    stopAccount = uid ? followAccount(services, uid) : undefined;
  });
  return () => {
    stopSignIn();
    stopAccount?.();
  };
}

/** Fills the session, and keeps the campus, the token and the server's clock fresh. */
export function SessionKeeper(): null {
  const services = useServices();
  const { client } = services;
  const campusId = useSession((session) => session.user?.campusId);
  const role = useSession((session) => session.user?.role);

  useEffect(() => followSignIn(services), [services]);
  useEffect(() => onlineManager.subscribe((online) => online && void reconnectListeners(client)), [client]);
  useEffect(() => reconnectOnResume(client), [client]);

  // As queries, these are retried and run again on reconnecting or returning to the app.
  useQuery({
    queryKey: ["session", "clock", role],
    staleTime: 0,
    queryFn: role
      ? () => Promise.all([call(client, "syncClock", {}), catchUpWithRole(client, role)])
      : skipToken,
  });
  const { data: campus } = useQuery({
    queryKey: ["session", "campus", campusId],
    staleTime: HOUR_MS,
    queryFn: campusId ? () => fetchCampus(client, campusId) : skipToken,
  });
  useEffect(() => {
    if (campus) useSession.setState({ campus });
  }, [campus]);

  return null;
}
