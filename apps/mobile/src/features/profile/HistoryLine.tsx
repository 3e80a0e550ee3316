import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { topicGlyph } from "@/components/topicGlyph";
import { useTopicLabel } from "@/features/session/useTopics";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";
import { minutesFigure, minutesInWords } from "./helpingWords";
import type { HistoryRow } from "./historyRows";

/** A month's rows join up into one card, while the list still recycles them one by one. */
export function HistoryLine({ row }: { row: HistoryRow }): ReactNode {
  const styles = useStyles();
  const topic = useTopicLabel()(row.topicId);
  return (
    <View>
      {row.opensMonth !== null && (
        <Text variant="heading" level={2} style={styles.month}>
          {row.opensMonth}
        </Text>
      )}
      <ListRow
        accessible
        role="group"
        aria-label={`${topic}, ${row.day}, ${minutesInWords(row.seconds)}`}
        icon={topicGlyph(row.topicId)}
        tone="lamp"
        title={topic}
        subtitle={row.day}
        trailing={
          <Text variant="label" tabular>
            {minutesFigure(row.seconds)} min
          </Text>
        }
        style={[styles.row, row.opensMonth !== null && styles.first, row.closesMonth && styles.last]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  month: { paddingTop: space.xl, paddingBottom: space.md },
  row: {
    paddingRight: space.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
