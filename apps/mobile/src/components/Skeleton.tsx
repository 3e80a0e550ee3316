import type { ReactNode } from "react";
import type { DimensionValue } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { radius, sizes, space } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Column, Row } from "./Layout";
import { ListGroup } from "./ListGroup";

const pulse = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

type Props = { width?: DimensionValue; height?: number; corner?: keyof typeof radius };

/** A block in the shape of what is loading. */
export function Skeleton({ width = "100%", height = space.lg, corner = "small" }: Props): ReactNode {
  const { colors } = useTheme();
  const still = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius[corner], backgroundColor: colors.raised },
        !still && pulse,
      ]}
    />
  );
}

/** Stands where a ListGroup will be. */
export function SkeletonRows({
  count = 3,
  label = "Loading",
}: {
  count?: number;
  label?: string;
}): ReactNode {
  return (
    <ListGroup accessible role="progressbar" aria-label={label}>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" padding="md">
          <Skeleton width={sizes.touch} height={sizes.touch} corner="control" />
          <Column gap="sm" grow>
            <Skeleton width="70%" />
            <Skeleton width="40%" height={space.md} />
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}
