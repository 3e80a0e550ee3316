import type { TextEntry } from "@porchlight/client/chat/timeline";
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";
import { isUnsent, type ThreadRow } from "./rows";
import { UnsentNote } from "./UnsentNote";

type Props = Omit<TextEntry, "kind"> & Omit<ThreadRow, "entry"> & { author: string };

export function SpeechBubble({
  id,
  at,
  mine,
  body,
  status,
  refusal,
  author,
  joinsAbove,
  joinsBelow,
  lastDelivered,
}: Props): ReactNode {
  const styles = useStyles();
  const unsent = isUnsent({ status });
  const time = dayjs(at).format("h:mm A");
  return (
    <View
      role="group"
      aria-label={`${author} said`}
      style={[styles.row, mine && styles.ownRow, joinsAbove && styles.joined]}
    >
      <View
        accessible
        accessibilityHint={`From ${author}`}
        style={[
          styles.bubble,
          mine && styles.own,
          unsent && styles.unsent,
          joinsAbove && (mine ? styles.ownTop : styles.peerTop),
          joinsBelow && (mine ? styles.ownBottom : styles.peerBottom),
        ]}
      >
        <Text selectable color={mine && !unsent ? "onAction" : "ink"}>
          {body}
        </Text>
      </View>
      {unsent && !joinsBelow && <UnsentNote id={id} status={status} refusal={refusal} />}
      {!unsent && !joinsBelow && (
        <Text variant="tiny" color="muted" style={styles.stamp}>
          {status === "sending" ? "Sending…" : lastDelivered ? `${time} · Delivered` : time}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  row: { alignItems: "flex-start", paddingTop: space.sm },
  ownRow: { alignItems: "flex-end" },
  joined: { paddingTop: space.xxs },
  bubble: {
    maxWidth: "78%",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    // Stacked accents would otherwise spill over the messages around.
    overflow: "hidden",
  },
  own: { backgroundColor: colors.action },
  unsent: { backgroundColor: tints.muted, borderWidth: 1, borderStyle: "dashed", borderColor: colors.muted },
  ownTop: { borderTopRightRadius: radius.small },
  ownBottom: { borderBottomRightRadius: radius.small },
  peerTop: { borderTopLeftRadius: radius.small },
  peerBottom: { borderBottomLeftRadius: radius.small },
  stamp: { paddingHorizontal: space.xs, paddingTop: space.xs },
}));
