import type { ReactNode, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";
import { keyboardPress } from "./keyboardPress";

export type TouchableProps = Omit<PressableProps, "style" | "children" | "onPress"> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** The base of everything that can be pressed: a button unless `role` says otherwise. */
export function Touchable({
  role = "button",
  disabled,
  onPress,
  style,
  children,
  ...rest
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const borderRadius = StyleSheet.flatten(style)?.borderRadius;
  const press = (): void => onPress?.();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      {...(!disabled && keyboardPress(role, press))}
      style={[styles.base, style, disabled && styles.disabled]}
      {...rest}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && !disabled && (
            <View
              style={[StyleSheet.absoluteFill, pressed ? styles.pressed : styles.hovered, { borderRadius }]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, veils }) => ({
  // The browser draws the outline, and only for keyboard focus.
  base: { outlineColor: colors.action, outlineOffset: space.xxs },
  disabled: { opacity: 0.45 },
  hovered: { backgroundColor: veils.hover, pointerEvents: "none" },
  pressed: { backgroundColor: veils.press, pointerEvents: "none" },
}));
