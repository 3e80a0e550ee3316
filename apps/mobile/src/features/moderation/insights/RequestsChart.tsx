import type { WeekInsight } from "@porchlight/domain/insights";
import { limits } from "@porchlight/domain/limits";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { themedStyles } from "@/theme/themedStyles";
import { maxChartFontScale, radius, space } from "@/theme/tokens";
import { weekStart } from "./weekWords";

export function RequestsChart({ weeks, shown }: { weeks: WeekInsight[]; shown: WeekInsight }): ReactNode {
  const styles = useStyles();
  const most = Math.max(...weeks.map(({ requests }) => requests ?? 0));
  const spoken = weeks.map(
    (week) => `${weekStart(week)}: ${week.requests ?? `under ${limits.smallestCount}`}`,
  );
  return (
    <>
      <Text variant="label" level={3}>
        Requests by week
      </Text>
      <Row accessible role="img" aria-label={spoken.join(", ")} align="stretch" style={styles.plot}>
        {weeks.map((week) => {
          const color = week === shown ? "action" : "muted";
          const height = week.requests ?? 0;
          return (
            <Column key={week.startsAt} gap="xs" grow>
              <View style={{ flexGrow: most - height }} />
              <Text
                variant="tiny"
                color={color}
                maxFontSizeMultiplier={maxChartFontScale}
                center
                strong
                tabular
              >
                {week.requests ?? `<${limits.smallestCount}`}
              </Text>
              <View style={[styles.bar, week === shown && styles.shown, { flexGrow: height }]} />
              <Text variant="tiny" color={color} maxFontSizeMultiplier={maxChartFontScale} center>
                {weekStart(week, "MMM\nD")}
              </Text>
            </Column>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  plot: { flexGrow: 1, minHeight: 200 },
  bar: { minHeight: space.xxs, borderRadius: radius.small, backgroundColor: colors.line },
  shown: { backgroundColor: colors.action },
}));
