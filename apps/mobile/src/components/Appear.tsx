import { type ReactNode, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { motionMs, space } from "@/theme/tokens";

/** Fades its children in, from `from` points below (above, if negative). */
export function Appear({ from = space.sm, style, ...rest }: ViewProps & { from?: number }): ReactNode {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    shown.set(withTiming(1, { duration: motionMs.calm, easing: Easing.out(Easing.cubic) }));
  }, [shown]);
  const entrance = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * from }],
  }));
  return <Animated.View style={[style, entrance]} {...rest} />;
}
