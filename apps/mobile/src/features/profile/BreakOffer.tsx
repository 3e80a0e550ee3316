import { explain } from "@porchlight/domain/refusal";
import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InlineError } from "@/components/InlineError";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useSwitchLight } from "@/features/matching/useSwitchLight";
import { useMe } from "@/features/session/session";
import { useAnnouncement } from "@/lib/useAnnouncement";

const resting = "Your light is off, and stays off until you switch it on.";

export function BreakOffer(): ReactNode {
  const { helperAvailable } = useMe();
  const light = useSwitchLight();
  useAnnouncement(light.isSuccess ? resting : null);
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading" level={2}>
          That may have been a heavy one
        </Text>
        <Text color="muted">What happens next isn’t yours to carry. It’s okay to step away for a while.</Text>
      </Column>
      <Column aria-live="polite">
        {helperAvailable ? (
          <Button
            label="Take a break"
            variant="second"
            icon={CoffeeIcon}
            busy={light.isPending}
            onPress={() => light.mutate(false)}
          />
        ) : (
          <Text strong>{resting}</Text>
        )}
      </Column>
      <InlineError message={light.error && explain(light.error)} />
    </Card>
  );
}
