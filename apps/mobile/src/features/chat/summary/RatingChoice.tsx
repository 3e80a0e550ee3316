import type { SummaryView } from "@porchlight/domain/activity";
import { ThumbsDownIcon } from "phosphor-react-native/src/icons/ThumbsDown";
import { ThumbsUpIcon } from "phosphor-react-native/src/icons/ThumbsUp";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "@/components/Chip";
import { Row } from "@/components/Layout";
import { Section } from "@/components/Section";
import { queueQuietly } from "../messenger";

const choices = [
  { rating: "up", label: "Good", icon: ThumbsUpIcon },
  { rating: "down", label: "Not great", icon: ThumbsDownIcon },
] as const;

export function RatingChoice({ summary }: { summary: SummaryView }): ReactNode {
  return (
    <Section
      title="How was this chat?"
      hint={`${summary.rating ? "Thank you. " : ""}${summary.peer.username} won’t see your answer.`}
    >
      <Row role="radiogroup" aria-label="How was this chat?">
        {choices.map(({ rating, label, icon }) => (
          <Chip
            key={rating}
            tile
            role="radio"
            label={label}
            aria-label={`${label}, thumbs ${rating}`}
            icon={icon}
            selected={summary.rating === rating}
            onPress={() => queueQuietly("rateChat", { chatId: summary.id, rating }, { rating })}
            style={styles.choice}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1, justifyContent: "center" } });
