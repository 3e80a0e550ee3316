import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from "react-native-svg";
import { artColors } from "@/theme/artColors";
import { useTheme } from "@/theme/useTheme";

const SAG = 12;
const SIZE = 60;

/** One bulb on its own length of wire, which meets its neighbors' at any width. */
export function StringLight({ lit }: { lit: boolean }): ReactNode {
  const { colors } = useTheme();
  const haloId = useId().replace(/\W/g, "");
  return (
    <View aria-hidden style={styles.span}>
      <Svg
        width="100%"
        height={SAG}
        viewBox={`0 0 ${SIZE} ${SAG}`}
        preserveAspectRatio="none"
        style={styles.wire}
      >
        <Path d="M0 1Q30 19 60 1" fill="none" stroke={colors.line} strokeWidth={1.5} />
      </Svg>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 60 60" style={styles.bulb}>
        <Defs>
          <RadialGradient id={haloId}>
            <Stop offset={0.3} stopColor={artColors.glow} stopOpacity={0.5} />
            <Stop offset={0.65} stopColor={artColors.glow} stopOpacity={0.14} />
            <Stop offset={1} stopColor={artColors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {lit && <Circle cx={30} cy={32} r={28} fill={`url(#${haloId})`} />}
        <Path
          d="M26 17h8c0 6 7 8 7 16a11 11 0 0 1-22 0c0-8 7-10 7-16z"
          fill={lit ? artColors.glass : colors.raised}
          stroke={lit ? artColors.glassEdge : colors.line}
          strokeWidth={1.5}
        />
        <Path
          d="M30 26c2.4 3 3.6 5 3.6 7.2a3.6 3.6 0 0 1-7.2 0c0-2.2 1.2-4.2 3.6-7.2z"
          fill={lit ? artColors.white : colors.line}
        />
        <Rect x={25} y={8} width={10} height={10} rx={2.5} fill={lit ? colors.muted : colors.line} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  span: { alignItems: "center" },
  wire: { position: "absolute" },
  // In a browser, only a positioned drawing is painted over the wire.
  bulb: { position: "relative" },
});
