import type { WeekInsight } from "@porchlight/domain/insights";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useTopicLabel } from "@/features/session/useTopics";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

export function TopicBars({ week: { topics, requests } }: { week: WeekInsight }): ReactNode {
  const styles = useStyles();
  const topicLabel = useTopicLabel();
  const rest = {
    label: "All other topics",
    count: topics.reduce((left, { count }) => left - count, requests ?? 0),
  };
  const rows = [...topics.map(({ topicId, count }) => ({ label: topicLabel(topicId), count })), rest];
  const most = Math.max(...rows.map(({ count }) => count));
  return (
    <>
      <Text variant="label" level={3}>
        What students asked about
      </Text>
      {topics.length === 0 ? (
        <Text color="muted">This week can’t be split by topic without showing a small count.</Text>
      ) : (
        rows.map((row) => (
          <Column key={row.label} accessible gap="xs">
            <Row>
              <Text grow>{row.label}</Text>
              <Text color="muted" tabular>
                {row.count}
              </Text>
            </Row>
            <View
              style={[styles.bar, row === rest && styles.rest, { width: `${(100 * row.count) / most}%` }]}
            />
          </Column>
        ))
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { height: space.sm, borderRadius: radius.full, backgroundColor: colors.action },
  rest: { backgroundColor: colors.line },
}));
