import { router } from "expo-router";
import { PauseCircleIcon } from "phosphor-react-native/src/icons/PauseCircle";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/Icon";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { AppealLine } from "./AppealLine";

/** Stands on Home in place of Request a chat and the light, while the user's status is "suspended". */
export function SuspendedCard(): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={PauseCircleIcon} tone="lamp" />
        <Text variant="heading" level={2} grow>
          Chats are paused for your account
        </Text>
      </Row>
      <Text>
        A campus moderator suspended it under the community rules, so you can’t request or join chats.
        Content, Resources and emergency help are still here for you.
      </Text>
      <AppealLine />
      <Button label="Find other support" variant="second" onPress={() => router.navigate("/resources")} />
    </Card>
  );
}
