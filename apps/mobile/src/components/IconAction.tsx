import type { IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import { themedStyles } from "@/theme/themedStyles";
import { type ColorName, radius, sizes } from "@/theme/tokens";
import { type Glyph, Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children"> & {
  icon: Glyph;
  /** Its name for screen readers. */
  label: string;
  variant?: "plain" | "second" | "solid";
  color?: ColorName;
  weight?: IconWeight;
};

/** A round button that shows only an icon. */
export function IconAction({
  icon,
  label,
  variant = "plain",
  color,
  weight,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.plain, styles[variant], style]} {...rest}>
      <Icon icon={icon} size={22} weight={weight} color={variant === "solid" ? "onAction" : color} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  plain: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
  second: { backgroundColor: colors.raised },
  solid: { backgroundColor: colors.action },
}));
