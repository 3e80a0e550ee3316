import { SECOND_MS } from "@porchlight/domain/limits";
import { type ReactNode, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { Lantern } from "@/components/Lantern";
import { Column } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";
import { signOut } from "@/features/session/signOut";
import { useClient } from "@/providers/services";

const SLOW_MS = 5 * SECOND_MS;

/** Usually a blink. If it lasts, it says why and keeps urgent help in reach. */
export function StartingScreen(): ReactNode {
  const client = useClient();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen
      title="Opening"
      header="none"
      footer={
        slow && (
          <>
            <EmergencyStrip />
            <Button label="Sign out" variant="second" onPress={() => signOut(client)} />
          </>
        )
      }
    >
      <Column grow align="center" justify="center">
        <Column accessible role="progressbar" aria-label="Opening Porchlight">
          <Lantern size={160} />
        </Column>
        {slow && (
          <Text role="status" color="muted" center>
            This is taking a while. Check your connection, and we’ll keep trying.
          </Text>
        )}
      </Column>
    </Screen>
  );
}
