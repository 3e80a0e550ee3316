import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { space, type SpaceName } from "@/theme/tokens";

export type FlexProps = ViewProps & {
  gap?: SpaceName;
  padding?: SpaceName;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the free space in its parent. */
  grow?: boolean;
};

export function Column({ gap = "md", padding, align, justify, grow, style, ...rest }: FlexProps): ReactNode {
  return (
    <View
      style={[
        { gap: space[gap] },
        padding && { padding: space[padding] },
        align && { alignItems: align },
        justify && { justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({
  gap = "sm",
  align = "center",
  wrap,
  style,
  ...rest
}: FlexProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: "row" }, wrap && { flexWrap: "wrap" }, style]}
      {...rest}
    />
  );
}
