import type { Seated } from "@porchlight/domain/activity";
import type { ReactNode } from "react";
import { Avatar } from "@/components/Avatar";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useTopicLabel } from "@/features/session/useTopics";

export function PeerHeading({ chat }: { chat: Seated }): ReactNode {
  const topicLabel = useTopicLabel();
  return (
    <Row grow>
      <Avatar id={chat.peer.avatarId} size={36} />
      <Column gap="none" grow>
        <Text variant="label" level={1} numberOfLines={1}>
          {chat.peer.username}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {topicLabel(chat.topicId)}
        </Text>
      </Column>
    </Row>
  );
}
