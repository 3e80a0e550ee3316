import type { Seated } from "@porchlight/domain/activity";
import type { ShownCard } from "@porchlight/domain/chat";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/tokens";
import { SafetyCard } from "../SafetyCard";
import { cardWords } from "./cardWords";
import type { ThreadRow } from "./rows";
import { SpeechBubble } from "./SpeechBubble";

function CardRow({ chat, level, about }: Omit<ShownCard, "at"> & { chat: Seated }): ReactNode {
  return (
    <View style={styles.card}>
      <SafetyCard {...cardWords({ level, about }, chat)} />
    </View>
  );
}

/** Hands on plain values only, so that a row which has not changed is not drawn again. */
export function EntryRow({ chat, row }: { chat: Seated; row: ThreadRow }): ReactNode {
  const { entry } = row;
  if (entry.kind === "card") return <CardRow chat={chat} level={entry.level} about={entry.about} />;
  return (
    <SpeechBubble
      id={entry.id}
      at={entry.at}
      mine={entry.mine}
      body={entry.body}
      status={entry.status}
      refusal={entry.refusal}
      author={entry.mine ? "You" : chat.peer.username}
      joinsAbove={row.joinsAbove}
      joinsBelow={row.joinsBelow}
      lastDelivered={row.lastDelivered}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.sm, paddingBottom: space.xs } });
