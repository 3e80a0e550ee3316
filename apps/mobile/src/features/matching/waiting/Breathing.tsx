import { SECOND_MS } from "@porchlight/domain/limits";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useSecondsLeft } from "@/lib/useCountdown";
import { useClient } from "@/providers/services";
import { themedStyles } from "@/theme/themedStyles";
import { radius } from "@/theme/tokens";
import { Centerpiece } from "../Centerpiece";
import { breathAt, BREATHS, EXERCISE_SECONDS } from "./breath";

const SIZE = 176;
const EMPTY = 0.5;
const words = { in: "Breathe in", out: "Breathe out slowly" };

export function Breathing(): ReactNode {
  const styles = useStyles();
  const { clock } = useClient();
  const fromNow = (): number => clock.now() + EXERCISE_SECONDS * SECOND_MS;
  const [endsAt, setEndsAt] = useState(fromNow);
  const breath = breathAt(EXERCISE_SECONDS - useSecondsLeft(endsAt));

  const still = useReducedMotion();
  const scale = useSharedValue(still ? 1 : EMPTY);
  const target = breath?.step === "out" && !still ? EMPTY : 1;
  const duration = (breath?.seconds ?? 1) * SECOND_MS;
  useEffect(() => {
    scale.set(withTiming(target, { duration, easing: Easing.inOut(Easing.sin) }));
  }, [duration, scale, target]);
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Centerpiece
      title={breath ? words[breath.step] : "That’s a minute"}
      picture={
        <View aria-hidden style={styles.rim}>
          <Animated.View style={[styles.air, swell]} />
          <Text variant="display" color="action" tabular>
            {breath?.secondsLeft}
          </Text>
        </View>
      }
    >
      {breath ? (
        <Text color="muted" center>
          Breath {breath.number} of {BREATHS}. Any pace that feels easy is fine.
        </Text>
      ) : (
        <Button label="Go again" variant="plain" onPress={() => setEndsAt(fromNow())} />
      )}
    </Centerpiece>
  );
}

const circle = { width: SIZE, height: SIZE, borderRadius: radius.full, borderWidth: 1 };

const useStyles = themedStyles(({ colors, tints }) => ({
  rim: { ...circle, alignItems: "center", justifyContent: "center", borderColor: colors.line },
  air: { ...circle, position: "absolute", borderColor: colors.action, backgroundColor: tints.action },
}));
