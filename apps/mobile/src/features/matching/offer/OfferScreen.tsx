import { skipToken, useQuery } from "@tanstack/react-query";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { useCurrentChat } from "@/features/chat/useCurrentChat";
import { useActivity } from "@/features/session/session";
import { goBack } from "@/lib/goBack";
import { useClient } from "@/providers/services";
import { ActivityPending } from "../ActivityPending";
import { hearOfOffer } from "../hearBack";
import { OfferOver } from "./OfferOver";
import { OpenOffer } from "./OpenOffer";

export function OfferScreen(): ReactNode {
  const client = useClient();
  const { id: tappedId } = useLocalSearchParams<{ id?: string }>();
  const { offer, lastOffer } = useActivity() ?? {};
  const { loaded, chat } = useCurrentChat();
  const [shownId, setShownId] = useState(offer?.id);
  if (offer && offer.id !== shownId) setShownId(offer.id);

  // An app woken by a tap has not heard of the offer yet, and must not call it over.
  const { isLoading: catchingUp } = useQuery({
    queryKey: ["matching", "tapped", tappedId],
    networkMode: "always",
    queryFn: tappedId ? () => hearOfOffer(client, tappedId).then(() => null) : skipToken,
  });

  const outcome = (shownId ?? tappedId ?? lastOffer?.id) === lastOffer?.id ? lastOffer?.outcome : undefined;
  const passed = shownId !== undefined && outcome === "declined";
  useFocusEffect(useCallback(() => (passed ? goBack() : undefined), [passed]));

  if (offer) return <OpenOffer key={offer.id} offer={offer} />;
  if (!loaded || catchingUp || chat || passed) return <ActivityPending title="Match offer" />;
  return <OfferOver outcome={outcome} />;
}
