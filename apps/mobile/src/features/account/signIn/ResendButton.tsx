import { SECOND_MS } from "@porchlight/domain/limits";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { formatCountdown, useSecondsLeft } from "@/lib/useCountdown";

const COOL_DOWN_MS = 30 * SECOND_MS;

type Props = { sentAt: number; busy: boolean; onPress: () => void };

export function ResendButton({ sentAt, busy, onPress }: Props): ReactNode {
  const wait = useSecondsLeft(sentAt + COOL_DOWN_MS);
  return (
    <Button
      variant="plain"
      label={wait > 0 ? `Send a new link in ${formatCountdown(wait)}` : "Send a new link"}
      disabled={wait > 0}
      busy={busy}
      onPress={onPress}
    />
  );
}
