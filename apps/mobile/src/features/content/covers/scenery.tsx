import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";
import type { CoverPalette } from "@/theme/coverColors";

/** A scene is 600 by 200 and keeps its subject in the middle 400. `glow` fills a shape with fading light. */
export type SceneColors = CoverPalette & { glow: string };

type Placed = { x: number; y: number; fill: string; scale?: number; turn?: number; opacity?: number };

function Stamp({ d, x, y, scale = 1, turn = 0, ...paint }: Placed & { d: string }): ReactNode {
  return <Path d={d} transform={`translate(${x} ${y}) rotate(${turn}) scale(${scale})`} {...paint} />;
}

/** It grows to the right from its stalk. */
export function Leaf(place: Placed): ReactNode {
  return <Stamp d="M0 0C5-9 17-10 27 0 17 9 5 8 0 0z" {...place} />;
}

export function Pine(place: Placed): ReactNode {
  return <Stamp d="M0-56l10 19H6l9 16h-6l10 16H2v7h-4v-7h-17l10-16h-6l9-16h-4z" {...place} />;
}

export function Cloud(place: Placed): ReactNode {
  return <Stamp d="M-36 0a9 9 0 0 1 3-17.5 14 14 0 0 1 21-8 19 19 0 0 1 35 5A11 11 0 0 1 34 0z" {...place} />;
}

export function Sparkle(place: Placed): ReactNode {
  return <Stamp d="M0-7Q1-1 7 0 1 1 0 7-1 1-7 0-1-1 0-7z" {...place} />;
}

export function Gull(place: Placed): ReactNode {
  return <Stamp d="M-10-2Q-4-6 0 0 4-6 10-2 4-3 0 3-4-3-10-2z" {...place} />;
}

// Steps that share no factor with the sky's size scatter the stars evenly, and the same way each time.
const stars = Array.from({ length: 22 }, (_, index) => ({
  cx: (17 + index * 229) % 600,
  cy: 10 + ((index * index * 31 + index * 7) % 73),
  r: 0.7 + (index % 3) * 0.35,
  opacity: 0.45 + (index % 4) * 0.15,
}));

export function Stars({ fill }: { fill: string }): ReactNode {
  return (
    <G fill={fill}>
      {stars.map((star) => (
        <Circle key={star.cx} {...star} />
      ))}
    </G>
  );
}
