import type { Seated } from "@porchlight/domain/activity";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useTopicLabel } from "@/features/session/useTopics";

/** In a narrower window, at the default font scale, the avatar would truncate the username. */
const MIN_WIDTH_FOR_AVATAR = 360;

export function PeerHeading({ chat }: { chat: Seated }): ReactNode {
  const topicLabel = useTopicLabel();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Row grow>
      {width >= MIN_WIDTH_FOR_AVATAR * fontScale && <Avatar id={chat.peer.avatarId} size={36} />}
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
