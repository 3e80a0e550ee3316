import type { ChatView } from "@porchlight/domain/activity";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { space } from "@/theme/tokens";

/** Above the first message, and all there is to see before it. */
export function ThreadStart({ chat: { side, peer, note } }: { chat: ChatView }): ReactNode {
  const seeking = side === "seeker";
  return (
    <Column align="center" style={styles.area}>
      <Avatar id={peer.avatarId} size={64} />
      <Column gap="xxs">
        <Text variant="label" center>
          {peer.username} {seeking ? "is here to listen" : "would like to talk"}
        </Text>
        <Text variant="caption" color="muted" center>
          {seeking ? "Start anywhere. Even “hi” is enough." : "A simple hello is a good start."}
        </Text>
      </Column>
      {note ? (
        <Card padding="md" gap="xxs" style={styles.note}>
          <Text variant="caption" color="muted" center>
            {seeking ? "Your note" : "Their note"}
          </Text>
          <Text center>“{note}”</Text>
        </Card>
      ) : null}
      <Text variant="caption" color="muted" center>
        You’re both anonymous. Messages are checked for safety.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  area: { paddingTop: space.xl, paddingBottom: space.sm },
  note: { maxWidth: "100%" },
});
