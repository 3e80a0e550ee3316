import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { radius, space, type Tone } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { type Glyph, Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

type Props = Omit<ViewProps, "children"> & { label: string; tone?: Tone; icon?: Glyph };

export function Badge({ label, tone = "muted", icon, ...rest }: Props): ReactNode {
  const { tints } = useTheme();
  // The outer row keeps the pill at its own width in a column too.
  return (
    <Row {...rest}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: tints[tone] }]}>
        {icon && <Icon icon={icon} color={tone} size={16} />}
        <Text variant="caption" color={tone} strong tabular style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.card },
  label: { flexShrink: 1 },
});
