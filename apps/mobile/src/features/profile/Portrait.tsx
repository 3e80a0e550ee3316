import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useMe } from "@/features/session/session";
import { useTopicLabel } from "@/features/session/useTopics";
import { space } from "@/theme/tokens";
import { firstFew } from "./firstFew";

const staffTitles = { moderator: "Campus moderator", editor: "Content editor" };

export function Portrait(): ReactNode {
  const { avatarId, username, topics, role } = useMe();
  const topicLabel = useTopicLabel();
  return (
    <Column gap="xxs" align="center" style={styles.portrait}>
      <Avatar id={avatarId} size={88} />
      <Text variant="title" level={2} center numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
        {username}
      </Text>
      <Text variant="caption" color="muted" center>
        {role === "student" ? firstFew(topics.map(topicLabel)) : staffTitles[role]}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  portrait: { paddingBottom: space.xs },
  name: { marginTop: space.sm, maxWidth: "100%" },
});
