import type { AlertSubject } from "@porchlight/domain/push";
import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";
import { useCurrentChat } from "@/features/chat/useCurrentChat";
import { useSession } from "@/features/session/session";
import { useServices } from "@/providers/services";
import { hearOfOffer } from "../hearBack";
import { nextStop } from "./nextStop";

function openAlert({ kind, id, expiresAt = Infinity }: AlertSubject, now: number): void {
  const { user, activity } = useSession.getState();
  if (kind === "emergency" && user?.role === "moderator")
    router.navigate({ pathname: "/moderation/item/[id]", params: { id } });
  if (kind !== "offer" && kind !== "matched") return;
  // Given an id, Match offer waits to hear of it, which is pointless once it has run out.
  const params = now < expiresAt ? { id } : {};
  if (activity?.chat) router.navigate("/chat");
  else if (kind === "offer") router.navigate({ pathname: "/offer", params });
}

function useAnnounced(kind: AlertSubject["kind"], id: string | undefined): void {
  const { push } = useServices();
  useEffect(() => (id ? push.announce({ kind, id }) : undefined), [id, kind, push]);
}

/** Leads the student, from any screen, to their offer, chat or summary, and to what a tapped alert is about. */
export function ActivityGuide(): null {
  const { client, push } = useServices();
  const path = usePathname();
  const { loaded, chat, summary } = useCurrentChat();
  const [chatId, summaryId] = [chat?.id, summary?.id];
  const offerId = useSession(({ activity }) => activity?.offer?.id);
  const requestId = useSession(({ activity }) => activity?.request?.id);
  const waiting = useSession(({ activity }) => activity?.request?.state === "waiting");
  const visited = useRef(new Set<string>());
  const lastPath = useRef(path);
  const awaitedId = useRef<string>(undefined);

  useEffect(() => {
    if (waiting) awaitedId.current = requestId;
    const expiredId = !waiting && requestId === awaitedId.current ? requestId : undefined;
    const previousPath = lastPath.current;
    lastPath.current = path;
    const stop = nextStop({ path, previousPath, chatId, summaryId, offerId, expiredId }, visited.current);
    if (!stop) return;
    visited.current.add(stop.key);
    if (!stop.how) return;
    Keyboard.dismiss();
    router[stop.how](stop.href);
  }, [chatId, offerId, path, requestId, summaryId, waiting]);

  useAnnounced("offer", offerId);
  useAnnounced("matched", chat?.side === "seeker" ? chatId : undefined);

  // The gateway keeps a tap until someone listens, so one made before sign-in is not lost.
  useEffect(
    () => (loaded ? push.onTap((alert) => openAlert(alert, client.clock.now())) : undefined),
    [client, loaded, push],
  );

  // The offer itself comes by the listener. A push that beats it by much shows that the listener has stalled.
  useEffect(() => push.onMatchOffer(({ id }) => void hearOfOffer(client, id)), [client, push]);

  return null;
}
