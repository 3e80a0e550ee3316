import { limits, SECOND_MS } from "@porchlight/domain/limits";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import type { ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { formatCountdown, useClockKnown, useSecondsLeft } from "@/lib/useCountdown";

export function TimeLeft({ endsAt }: { endsAt: number }): ReactNode {
  const seconds = useSecondsLeft(endsAt);
  if (!useClockKnown()) return <Badge aria-hidden label="–:––" icon={TimerIcon} />;
  const label = formatCountdown(seconds);
  return (
    <Badge
      accessible
      role="timer"
      aria-label={`${label} left`}
      label={label}
      icon={TimerIcon}
      tone={seconds * SECOND_MS <= limits.endingSoonMs ? "lamp" : "live"}
    />
  );
}
