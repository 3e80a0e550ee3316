import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { artColors } from "@/theme/artColors";
import { motionMs, type Tone } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const Arc = Animated.createAnimatedComponent(Circle);

type Props = {
  /** From 0 to 1. */
  progress: number;
  /** What it measures, for screen readers. */
  label: string;
  size?: number;
  thickness?: number;
  tone?: Tone;
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  label,
  size = 144,
  thickness = 6,
  tone = "action",
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const share = Math.min(1, Math.max(0, progress));
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - thickness) / 2,
    strokeWidth: thickness,
    fill: "none",
  };
  const length = 2 * Math.PI * ring.r;

  const drawn = useSharedValue(share);
  useEffect(() => drawn.set(withTiming(share, { duration: motionMs.calm })), [drawn, share]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - drawn.get()) }));

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(share * 100)}
        style={styles.ring}
      >
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.raised} />
          <Arc
            {...ring}
            stroke={tone === "lamp" ? artColors.glassEdge : colors[tone]}
            strokeLinecap="round"
            strokeDasharray={length}
            animatedProps={arc}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
