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
import { useIsSmallScreen } from "@/theme/useIsSmallScreen";

export function WelcomeScreen(): ReactNode {
  const [showingLines, setShowingLines] = useState(false);
  // A smaller lantern keeps the emergency button in view.
  const isSmallScreen = useIsSmallScreen();
  const { fontScale } = useWindowDimensions();
  return (
    <Screen title="Welcome" header="none">
      <Column align="center" justify="center" gap="xs" style={{ flexGrow: 1 }}>
        <Lantern size={isSmallScreen ? 132 / fontScale : 240} />
        <Text variant="display" level={1}>
          Porchlight
        </Text>
        <Text variant={isSmallScreen ? "body" : "reading"} color="muted" center style={{ maxWidth: 300 }}>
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
