import type { Activity } from "@porchlight/domain/activity";
import { limits } from "@porchlight/domain/limits";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Lantern } from "@/components/Lantern";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useMe } from "@/features/session/session";
import { goBack } from "@/lib/goBack";
import { Centerpiece } from "../Centerpiece";

type Outcome = NonNullable<Activity["lastOffer"]>["outcome"];

const answered = { title: "You’ve already answered this one", message: "There’s nothing more to do." };

const words: Record<Outcome, { title: string; message: string }> = {
  accepted: answered,
  declined: answered,
  expired: {
    title: "This offer ran out",
    message: "That’s okay. We’ll look for someone else, and they won’t know.",
  },
  cancelled: { title: "This request is no longer waiting", message: "Thank you for being there." },
};

export function OfferOver({ outcome = "cancelled" }: { outcome?: Outcome }): ReactNode {
  const { helperAvailable, lightOffReason } = useMe();
  const whyOff = lightOffReason === "missed_offers" ? ` after ${limits.missedOffers} missed offers` : "";
  return (
    <Screen title="Match offer" header="none" footer={<Button label="Done" onPress={goBack} />}>
      <Centerpiece picture={<Lantern size={160} lit={helperAvailable} />} {...words[outcome]}>
        <Text variant="caption" color="muted" center>
          {helperAvailable ? "Your light is still on." : `Your light is off${whyOff}.`}
        </Text>
      </Centerpiece>
    </Screen>
  );
}
