import type { ReactNode } from "react";
import { themedStyles } from "@/theme/themedStyles";
import { radius, sizes, space } from "@/theme/tokens";
import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const stateOfRole = {
  button: "aria-pressed",
  radio: "aria-checked",
  checkbox: "aria-checked",
  tab: "aria-selected",
};

type Props = Omit<TouchableProps, "children" | "role"> & {
  label: string;
  icon?: Glyph;
  selected?: boolean;
  role?: keyof typeof stateOfRole;
  /** A taller, squarer chip for a grid. */
  tile?: boolean;
};

export function Chip({ label, icon, selected, role = "button", tile, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const color = selected ? "action" : "ink";
  const state = stateOfRole[role];
  return (
    <Touchable
      role={role}
      {...{ [state]: selected }}
      // Phones have no pressed state; they read a chosen button as selected.
      accessibilityState={role === "button" ? { selected } : undefined}
      style={[styles.chip, tile && styles.tile, selected && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon icon={icon} color={color} size={tile ? 20 : 18} />}
      <Text color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  chip: {
    minHeight: sizes.touch,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  tile: {
    minHeight: sizes.control,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.control,
  },
  // The heavier edge shows the choice to those who cannot tell the colors apart.
  selected: {
    borderColor: colors.action,
    backgroundColor: tints.action,
    boxShadow: `inset 0 0 0 1px ${colors.action}`,
  },
  label: { fontWeight: "500", flexShrink: 1 },
}));
