import { limits, MINUTE_MS } from "@porchlight/domain/limits";
import { router } from "expo-router";
import { ChatCircleDotsIcon } from "phosphor-react-native/src/icons/ChatCircleDots";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { StepIntro } from "@/features/account/StepIntro";
import { useOnline } from "@/lib/useOnline";

export function AskCard(): ReactNode {
  const online = useOnline();
  return (
    <Card gap="lg">
      <StepIntro title="Something on your mind?">
        Talk it through with a peer for {limits.chatMs / MINUTE_MS} minutes. You both stay anonymous.
      </StepIntro>
      <Button
        label="Request a chat"
        icon={ChatCircleDotsIcon}
        disabled={!online}
        onPress={() => router.navigate("/request")}
      />
      {!online && (
        <Row role="status">
          <Icon icon={WifiSlashIcon} color="lamp" />
          <Text variant="caption" color="muted" grow>
            You’re offline. You can request a chat once you’re connected.
          </Text>
        </Row>
      )}
    </Card>
  );
}
