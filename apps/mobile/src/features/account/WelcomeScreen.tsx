import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Lantern } from "@/components/Lantern";
import { Column, Row } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { CrisisSheet } from "@/features/crisis/CrisisSheet";
import { EmergencyCallButton } from "@/features/crisis/EmergencyCallButton";

export function WelcomeScreen(): ReactNode {
  const [showingLines, setShowingLines] = useState(false);
  // On a small phone the lantern gives way, so that the emergency button needs no scrolling.
  const roomy = useWindowDimensions().height >= 700;
  return (
    <Screen title="Welcome" header="none">
      <Column align="center" justify="center" gap="xs" style={{ flexGrow: 1 }}>
        <Lantern size={roomy ? 240 : 132} />
        <Text variant="display" level={1}>
          Porchlight
        </Text>
        <Text variant={roomy ? "reading" : "body"} color="muted" center style={{ maxWidth: 300 }}>
          Twenty minutes with a student on your campus who has been there. No&nbsp;real&nbsp;names.
        </Text>
      </Column>
      <Card>
        <Column gap="xxs">
          <Text variant="label">For everyday struggles, not emergencies</Text>
          <Text variant="caption" color="muted">
            Peers are students, not counselors. This is not treatment. If you’re in danger or in crisis, get
            help now.
          </Text>
        </Column>
        <Row wrap>
          <EmergencyCallButton compact style={{ flexGrow: 1 }} />
          <Button
            label="Crisis lines"
            variant="second"
            compact
            style={{ flexGrow: 1 }}
            onPress={() => setShowingLines(true)}
          />
        </Row>
      </Card>
      <Button label="Sign in with campus e-mail" onPress={() => router.navigate("/sign-in")} />
      <CrisisSheet open={showingLines} onClose={() => setShowingLines(false)} />
    </Screen>
  );
}
