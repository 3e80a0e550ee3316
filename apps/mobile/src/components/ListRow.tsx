import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { sizes, space, type Tone } from "@/theme/tokens";
import { type Glyph, Icon, IconTile } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type ListRowOptions = Omit<ViewProps, "children"> & {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  tone?: Tone;
  /** In place of the icon, such as an Avatar. */
  leading?: ReactNode;
  /** In place of the caret that a pressable row has; null for nothing. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  disabled,
  onPress,
  style,
  ...rest
}: ListRowOptions): ReactNode {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column gap="xxs" grow>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? <Icon icon={CaretRightIcon} color="muted" size={18} /> : trailing}
    </>
  );
  const rowStyle = [styles.row, !icon && !leading && styles.textOnly, style];
  if (!onPress) {
    return (
      <View style={rowStyle} {...rest}>
        {content}
      </View>
    );
  }
  return (
    <Touchable disabled={disabled} onPress={onPress} style={rowStyle} {...rest}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    // The group's card would clip an outline drawn outside the row.
    outlineOffset: -space.xs,
  },
  textOnly: { paddingHorizontal: space.lg },
});
