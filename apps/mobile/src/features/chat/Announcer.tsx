import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/lib/useAnnouncement";

function Announcement({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return <Text>{text}</Text>;
}

/** An invisible live region. A screen reader announces `text` whenever it or `revision` changes. */
export function Announcer({ text, revision }: { text: string | null; revision?: number }): ReactNode {
  return (
    <View role="status" style={styles.unseen}>
      {text ? <Announcement key={revision} text={text} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});
