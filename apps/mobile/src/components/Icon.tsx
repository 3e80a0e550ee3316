import type { Icon as PhosphorIcon, IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type ColorName, radius, sizes, type Tone } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** Import each from `phosphor-react-native/src/icons/NAME`: the package's index would bundle them all. */
export type Glyph = PhosphorIcon;

type Props = { icon: Glyph; color?: ColorName; size?: number; weight?: IconWeight };

export function Icon({ icon: Shape, color = "ink", size = 20, weight }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} weight={weight} />
    </View>
  );
}

type TileProps = { icon: Glyph; tone?: Tone; size?: number };

/** An icon on a square of its own tint. */
export function IconTile({ icon, tone = "action", size = sizes.touch }: TileProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size > sizes.control ? radius.sheet : radius.control,
        backgroundColor: tints[tone],
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}
