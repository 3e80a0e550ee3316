import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from "react-native-svg";
import { artColors } from "@/theme/artColors";
import { useTheme } from "@/theme/useTheme";

/** Porchlight's mark. Its size includes the glow. */
export function Lantern({ size = 72, lit = true }: { size?: number; lit?: boolean }): ReactNode {
  const { colors } = useTheme();
  // A browser looks gradients up across the page, hidden screens included.
  const id = useId().replace(/\W/g, "");
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0} stopColor={artColors.glow} stopOpacity={0.62} />
            <Stop offset={0.45} stopColor={artColors.glow} stopOpacity={0.26} />
            <Stop offset={0.75} stopColor={artColors.glow} stopOpacity={0.07} />
            <Stop offset={1} stopColor={artColors.glow} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}glass`} r="75%">
            <Stop offset={0.35} stopColor={artColors.glass} />
            <Stop offset={1} stopColor={artColors.glassEdge} />
          </RadialGradient>
        </Defs>
        {lit && <Circle cx={60} cy={60} r={60} fill={`url(#${id}glow)`} />}
        <G
          stroke={lit ? colors.ink : colors.muted}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={60} cy={26} r={4.5} fill="none" />
          <Path d="M45 46h30l-4 36H49z" fill={lit ? `url(#${id}glass)` : colors.raised} />
          <Path d="M60 31l20 15H40z" fill={colors.panel} />
          <Path d="M51 89h18" />
        </G>
        <Path
          d="M60 54c4 5 6 8.5 6 12a6 6 0 0 1-12 0c0-3.5 2-7 6-12z"
          fill={lit ? artColors.white : colors.line}
        />
      </Svg>
    </View>
  );
}
