import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { type ColorName, typography } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** iOS enlarges titles less than body text, so that long words still fit. Android 14 does so by itself. */
const dynamicTypeRamps: Partial<Record<keyof typeof typography, TextProps["dynamicTypeRamp"]>> = {
  display: "largeTitle",
  title: "title1",
  subtitle: "title2",
};

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  strong?: boolean;
  center?: boolean;
  /** Figures of equal width, for timers and counts. */
  tabular?: boolean;
  /** Takes the free space in a Row. */
  grow?: boolean;
};

export function Text({
  variant = "body",
  color = "ink",
  level,
  strong,
  center,
  tabular,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(level && { role: "heading", "aria-level": level })}
      dynamicTypeRamp={dynamicTypeRamps[variant]}
      style={[
        styles[variant],
        { color: colors[color] },
        strong && styles.strong,
        center && styles.center,
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  strong: { fontWeight: "600" },
  center: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
  grow: { flex: 1 },
});
