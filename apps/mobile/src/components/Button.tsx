import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { type ColorName, radius, sizes, space, type Tone } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export type ButtonOptions = Omit<TouchableProps, "children"> & {
  label: string;
  /** One solid button per group of actions. */
  variant?: "solid" | "second" | "outline" | "plain";
  tone?: Tone;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  compact?: boolean;
  /** Shares a Row with its neighbors. */
  grow?: boolean;
};

export function Button({
  label,
  variant = "solid",
  tone,
  icon,
  busy,
  compact,
  grow,
  onPress,
  style,
  ...rest
}: ButtonOptions): ReactNode {
  const { colors } = useTheme();
  const accent = tone ?? "action";
  const inks = { solid: "onAction", second: tone ?? "ink", outline: accent, plain: accent } as const;
  const ink: ColorName = inks[variant];
  const surfaces = {
    solid: { backgroundColor: colors[accent] },
    second: { backgroundColor: colors.raised },
    outline: { borderWidth: 1, borderColor: colors[accent] },
    plain: styles.plain,
  };
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, surfaces[variant], grow && styles.grow, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text variant="label" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.md },
  plain: { minHeight: sizes.touch, paddingHorizontal: space.sm },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
});
