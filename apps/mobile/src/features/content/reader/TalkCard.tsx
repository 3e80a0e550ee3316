import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Lantern } from "@/components/Lantern";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useMe } from "@/features/session/session";
import { useOnline } from "@/lib/useOnline";

export function TalkCard({ topicId }: { topicId?: string }): ReactNode {
  const online = useOnline();
  if (useMe().status === "suspended") return null;
  return (
    <Card>
      <Row>
        <Lantern size={64} />
        <Column gap="xxs" grow>
          <Text variant="heading" level={2}>
            Sound familiar?
          </Text>
          <Text color="muted">
            {online
              ? "Talk it through with a peer, anonymously."
              : "You’re offline. A chat needs a connection."}
          </Text>
        </Column>
      </Row>
      <Button
        label="Talk to someone about this"
        disabled={!online}
        onPress={() => router.push({ pathname: "/request", params: topicId ? { topic: topicId } : {} })}
      />
    </Card>
  );
}
