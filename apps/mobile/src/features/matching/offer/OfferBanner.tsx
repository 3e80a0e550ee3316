import { router } from "expo-router";
import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { TimeLeft } from "@/features/chat/TimeLeft";
import { useSession } from "@/features/session/session";

/** The way to an open offer, for the screens that it must not displace. Shows nothing without one. */
export function OfferBanner(): ReactNode {
  const offer = useSession(({ activity }) => activity?.offer);
  if (!offer) return null;
  return (
    <Banner
      icon={BellRingingIcon}
      title="An offer is waiting"
      message="Only if you’re up for it"
      trailing={<TimeLeft endsAt={offer.expiresAt} />}
      onPress={() => router.navigate("/offer")}
    />
  );
}
