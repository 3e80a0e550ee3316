import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/theme/themedStyles";
import { motionMs, radius, sizes, space } from "@/theme/tokens";
import { DragArea } from "./DragArea";
import { IconAction } from "./IconAction";
import { Text } from "./Text";

const DIALOG_WIDTH = 480;
const CLOSING_DRAG = 80;
const CLOSING_SPEED = 800;

type Props = { title: string; floating: boolean; onClose: () => void; children: ReactNode };

/** A sheet's surface and title. At the bottom of a phone it can be pulled down by its title. */
export function SheetPanel({ title, floating, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(0);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  function releaseDrag(translationY: number, velocityY: number): void {
    if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) onClose();
    drop.set(withTiming(0, { duration: motionMs.calm }));
  }

  return (
    <Animated.View
      style={[styles.panel, floating ? styles.floating : { paddingBottom: insets.bottom }, dropped]}
    >
      <DragArea
        enabled={!floating}
        onDrag={(translationY) => drop.set(Math.max(0, translationY))}
        onRelease={releaseDrag}
        style={styles.header}
      >
        {!floating && <View style={styles.grip} />}
        <Text variant="heading" level={2} style={styles.title}>
          {title}
        </Text>
      </DragArea>
      <IconAction icon={XIcon} label="Close" color="muted" onPress={onClose} style={styles.close} />
      {children}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  floating: { width: DIALOG_WIDTH, borderRadius: radius.sheet, borderWidth: 1 },
  header: { padding: space.lg, paddingBottom: space.sm },
  grip: {
    position: "absolute",
    top: space.sm,
    alignSelf: "center",
    width: space.xxl,
    height: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.line,
  },
  title: { marginTop: space.xs, marginRight: sizes.touch },
  close: { position: "absolute", top: space.sm + space.xxs, right: space.sm },
}));
