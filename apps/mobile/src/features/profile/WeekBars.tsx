import type { HelpingWeek } from "@porchlight/domain/helpingTime";
import { limits, SECOND_MS } from "@porchlight/domain/limits";
import dayjs from "dayjs";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { artColors } from "@/theme/artColors";
import { themedStyles } from "@/theme/themedStyles";
import { maxChartFontScale, motionMs, radius, space, typography } from "@/theme/tokens";
import { minutesFigure, weekInWords } from "./helpingWords";

const TALLEST = 76;
const FLAT = 3;

export const CHART_HEIGHT = TALLEST + 3 * typography.tiny.lineHeight + 2 * space.xs;

type BarProps = { week: HelpingWeek; share: number; current: boolean; namesMonth: boolean };

function Bar({ week, share, current, namesMonth }: BarProps): ReactNode {
  const styles = useStyles();
  const helped = week.chats > 0;
  const target = helped ? Math.max(2 * FLAT, share * TALLEST) : FLAT;
  const height = useSharedValue(FLAT);
  useEffect(() => height.set(withTiming(target, { duration: motionMs.calm })), [height, target]);
  const growth = useAnimatedStyle(() => ({ height: height.get() }));
  const label = {
    variant: "tiny",
    center: true,
    strong: current,
    maxFontSizeMultiplier: maxChartFontScale,
  } as const;

  return (
    <View accessible role="img" aria-label={weekInWords(week, current)} style={styles.week}>
      <Column gap="xs" justify="flex-end" style={styles.plot}>
        {helped && (
          <Text {...label} color={current ? "lamp" : "muted"}>
            {minutesFigure(week.seconds)}
          </Text>
        )}
        <Animated.View style={[styles.bar, helped && (current ? styles.current : styles.earlier), growth]} />
      </Column>
      <Text {...label} color={current ? "ink" : "muted"}>
        {dayjs(week.startsAt).format(namesMonth ? "D[\n]MMM" : "D")}
      </Text>
    </View>
  );
}

export function WeekBars({ weeks }: { weeks: HelpingWeek[] }): ReactNode {
  // The scale is at least one whole chat, so that two minutes never fill the chart.
  const most = Math.max(limits.chatMs / SECOND_MS, ...weeks.map(({ seconds }) => seconds));
  return (
    <Row role="group" aria-label="Minutes by week" align="flex-start">
      {weeks.map((week, index) => (
        <Bar
          key={week.startsAt}
          week={week}
          share={week.seconds / most}
          current={index === weeks.length - 1}
          namesMonth={index === 0 || dayjs(week.startsAt).date() <= 7}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  week: { flex: 1, gap: space.xs },
  plot: { height: TALLEST + typography.tiny.lineHeight + space.xs },
  bar: { borderRadius: radius.small, backgroundColor: colors.line },
  earlier: { backgroundColor: artColors.glow, opacity: 0.55 },
  current: { backgroundColor: artColors.glow },
}));
