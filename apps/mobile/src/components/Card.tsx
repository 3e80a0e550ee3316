import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { radius, space, type SpaceName, type Tone } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Touchable } from "./Touchable";

type Props = ViewProps & {
  /** A tinted ground in place of the bordered panel. */
  tone?: Tone;
  padding?: SpaceName;
  gap?: SpaceName;
  selected?: boolean;
  onPress?: () => void;
};

export function Card({
  tone,
  padding = "lg",
  gap = "md",
  selected,
  onPress,
  style,
  ...rest
}: Props): ReactNode {
  const { colors, tints } = useTheme();
  const restingBorder = tone ? "transparent" : colors.line;
  const surface: ViewStyle = {
    padding: space[padding],
    gap: space[gap],
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: selected ? colors.action : restingBorder,
    backgroundColor: tone ? tints[tone] : colors.panel,
    overflow: "hidden",
  };
  if (onPress) return <Touchable onPress={onPress} style={[surface, style]} {...rest} />;
  return <View style={[surface, style]} {...rest} />;
}
