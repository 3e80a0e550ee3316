import { SECOND_MS } from "@porchlight/domain/limits";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { formatCountdown, useSecondsLeft } from "@/lib/useCountdown";
import { sizes } from "@/theme/tokens";

const COOL_DOWN_MS = 30 * SECOND_MS;

type Props = { sentAt: number; busy: boolean; onPress: () => void };

export function ResendButton({ sentAt, busy, onPress }: Props): ReactNode {
  const wait = useSecondsLeft(sentAt + COOL_DOWN_MS);
  if (wait === 0) return <Button variant="plain" label="Send a new link" busy={busy} onPress={onPress} />;
  return (
    <Column justify="center" style={{ minHeight: sizes.touch }}>
      <Text color="muted" center tabular>
        You can send a new link in {formatCountdown(wait)}
      </Text>
    </Column>
  );
}
