import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useCurrentChat } from "@/features/chat/useCurrentChat";
import { useSession } from "@/features/session/session";
import { goBack } from "@/lib/goBack";
import { ActivityPending } from "../ActivityPending";
import { NobodyFree } from "./NobodyFree";
import { Searching } from "./Searching";

export function WaitingScreen(): ReactNode {
  const request = useSession(({ activity }) => activity?.request);
  const { loaded, chat } = useCurrentChat();
  const cancelled = loaded && !request && !chat;
  useFocusEffect(useCallback(() => (cancelled ? goBack() : undefined), [cancelled]));

  if (!request) return <ActivityPending title="Finding a peer" />;
  return request.state === "waiting" ? (
    <Searching key={request.id} request={request} />
  ) : (
    <NobodyFree request={request} />
  );
}
