import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/lib/useAnnouncement";

/** Has a screen reader say `text` whenever it changes. Nothing is seen. */
export function Announcer({ text }: { text: string | null }): ReactNode {
  useAnnouncement(text);
  return (
    <View role="status" style={styles.unseen}>
      {text ? <Text>{text}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});
