import { nameKey } from "@porchlight/domain/content/spelling";
import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from "react-native-svg";
import { coverColors } from "@/theme/coverColors";
import { CoinJar, PaperPlane, StillWater, TwoBirds } from "./dayScenes";
import { Lighthouse, OpenDoor, SharedBench, SleepingMoon } from "./nightScenes";

const covers = new Map([
  ["belonging", { Scene: OpenDoor, palette: coverColors.belonging }],
  ["stress", { Scene: StillWater, palette: coverColors.stress }],
  ["sleep", { Scene: SleepingMoon, palette: coverColors.sleep }],
  ["relationships", { Scene: TwoBirds, palette: coverColors.relationships }],
  ["money", { Scene: CoinJar, palette: coverColors.money }],
  ["hardtimes", { Scene: Lighthouse, palette: coverColors.hardTimes }],
  ["helpingothers", { Scene: SharedBench, palette: coverColors.helping }],
]);
const defaultCover = { Scene: PaperPlane, palette: coverColors.other };

/** A category's picture, as wide as its parent. A `strip` is the shallower cut. */
export function CategoryCover({ category, strip }: { category: string; strip?: boolean }): ReactNode {
  const { Scene, palette } = covers.get(nameKey(category)) ?? defaultCover;
  // A browser looks gradients up across the page, hidden screens included.
  const id = useId().replace(/\W/g, "");
  return (
    <View aria-hidden style={{ aspectRatio: strip ? 3 : 2.1 }}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 600 200"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={palette.sky} />
            <Stop offset={0.75} stopColor={palette.horizon} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0} stopColor={palette.light} stopOpacity={0.7} />
            <Stop offset={0.5} stopColor={palette.light} stopOpacity={0.22} />
            <Stop offset={1} stopColor={palette.light} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={600} height={200} fill={`url(#${id}sky)`} />
        <Scene {...palette} glow={`url(#${id}glow)`} />
      </Svg>
    </View>
  );
}
