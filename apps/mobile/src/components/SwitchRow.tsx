import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { artColors } from "@/theme/artColors";
import { motionMs, radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { ListRow, type ListRowOptions } from "./ListRow";

const THUMB = 24;
const TRAVEL = 20;
const INSET = 3;

type Props = Omit<ListRowOptions, "onPress" | "trailing"> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A row that is one large switch, named by its title. Put it in a ListGroup. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const { colors } = useTheme();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: motionMs.quick }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.live : colors.line }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: value ? artColors.white : colors.muted }, slide]}
          />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB + TRAVEL + 2 * INSET, padding: INSET, borderRadius: radius.full },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.full },
});
