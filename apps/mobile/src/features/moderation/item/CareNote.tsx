import type { Review } from "@porchlight/domain/moderation";
import { isEmergency, needsCare } from "@porchlight/domain/review";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";

export function CareNote({ review }: { review: Review }): ReactNode {
  if (!review.open || !needsCare(review)) return null;
  const urgent = isEmergency(review);
  const message = urgent
    ? "If a life may be at risk, follow your campus’s emergency procedure."
    : "Struggling breaks no rule, and this puts nothing on their record.";
  return review.careSent ? (
    <Banner icon={CheckCircleIcon} tone="live" title="They’ve been sent crisis resources" message={message} />
  ) : (
    <Banner
      icon={HandHeartIcon}
      tone={urgent ? "alarm" : "action"}
      title="This student may need support"
      message={message}
    />
  );
}
