import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { Cloud, Gull, Leaf, Pine, type SceneColors, Sparkle } from "./scenery";

/** Balanced stones in still water. */
export function StillWater({ far, mid, near, light, accent, glow }: SceneColors): ReactNode {
  return (
    <>
      <Circle cx={300} cy={92} r={120} fill={glow} />
      <Circle cx={300} cy={92} r={54} fill={light} />
      <Cloud x={140} y={56} scale={0.8} fill={light} opacity={0.45} />
      <Gull x={420} y={48} fill={accent} />
      <Gull x={446} y={62} scale={0.7} fill={accent} />
      <Path d="M0 96q40-26 84-2t76 8 100 34H0zM350 136q60-34 100-30t70-20 80 6v44z" fill={far} />
      <Path d="M0 118q60-16 150 18H0zM450 136q80-28 150-20v20z" fill={accent} opacity={0.55} />
      <Rect y={135} width={600} height={65} fill={mid} />
      <G stroke={light} strokeWidth={1.5} strokeLinecap="round" fill="none">
        <Ellipse cx={300} cy={168} rx={68} ry={10} opacity={0.6} />
        <Ellipse cx={300} cy={169} rx={104} ry={17} opacity={0.32} />
        <Ellipse cx={300} cy={170} rx={148} ry={25} opacity={0.15} />
        <Path d="M110 148h36M460 146h44M486 153h26" opacity={0.4} />
      </G>
      <Path d="M254 160c0-14 22-20 48-20s44 8 44 19-20 13-46 13-46-1-46-12z" fill={near} />
      <Path d="M266 130c0-10 14-16 33-16s35 5 35 14-14 14-34 14-34-3-34-12z" fill={accent} />
      <Path d="M278 104c1-8 11-12 24-11s23 6 22 13-11 10-24 9-23-4-22-11z" fill={near} />
      <Ellipse cx={299} cy={85} rx={14} ry={9} fill={accent} />
      <G stroke={near} strokeLinecap="round" fill="none">
        <Path
          d="M112 200q2-40-6-66M124 200q0-30 8-52M100 200q-4-22-18-36M134 200q6-18 18-26M492 200q-2-28 4-46M480 200q-4-16-14-24M502 200q6-20 18-28"
          strokeWidth={2.2}
        />
        <Path d="M107 138l-4-16M131 151l5-14M495 158l4-14" strokeWidth={6} />
      </G>
    </>
  );
}

function Bird({ body, wing, eye }: Record<"body" | "wing" | "eye", string>): ReactNode {
  return (
    <>
      <Path d="M-34 14l-2 16M-26 14v16" stroke={body} strokeWidth={2} />
      <Path
        d="M-2-26l-8 4c4 22-6 40-28 39l-30 9 3-7-9-1 24-14c8-8 11-16 13-26 3-16 24-17 27-7z"
        fill={body}
      />
      <Path d="M-27-10c5 12-5 22-25 19 9-5 13-20 25-19z" fill={wing} />
      <Circle cx={-18} cy={-27} r={1.7} fill={eye} />
    </>
  );
}

const branchLeaves = [
  [70, 118, -60],
  [104, 126, 50],
  [140, 132, -55],
  [168, 106, -80],
  [178, 116, -15],
  [196, 138, 55],
  [396, 135, 45],
  [420, 128, -70],
  [452, 120, 25],
  [470, 112, -35],
] as const;

/** Two birds on one branch. */
export function TwoBirds({ far, mid, near, light, accent, glow }: SceneColors): ReactNode {
  return (
    <>
      <Circle cx={300} cy={98} r={140} fill={glow} opacity={0.8} />
      <Circle cx={300} cy={98} r={70} fill={light} />
      <Cloud x={470} y={58} fill={light} opacity={0.3} />
      <Cloud x={110} y={52} scale={0.75} fill={light} opacity={0.25} />
      <Path d="M0 164q90-26 190-4t210-2 200-4v46H0z" fill={far} />
      <Path d="M0 180q130-16 280 4t320-10v26H0z" fill={mid} />
      <Path d="M0 94c120 46 330 62 472 16C340 162 120 150 0 106z" fill={near} />
      <Path d="M196 138q-20-14-28-32" stroke={near} strokeWidth={2.5} fill="none" />
      {branchLeaves.map(([x, y, turn], index) => (
        <Leaf key={x} x={x} y={y} turn={turn} fill={index % 2 ? accent : near} />
      ))}
      <G transform="translate(299 112)">
        <Bird body={near} wing={accent} eye={light} />
      </G>
      <G transform="translate(303 114) scale(-0.9 0.9)">
        <Bird body={accent} wing={mid} eye={light} />
      </G>
      <Path d="M301 68c-14-9-8-20 0-13 8-7 14 4 0 13z" fill={mid} />
    </>
  );
}

const coins = [
  [273, 161],
  [301, 161],
  [276, 153],
  [303, 153],
  [272, 145],
  [299, 145],
  [287, 137],
  [352, 167],
  [354, 159],
  [351, 151],
  [220, 167],
  [223, 159],
] as const;

/** A seedling growing from a jar of coins. */
export function CoinJar({ far, mid, near, light, accent, glow }: SceneColors): ReactNode {
  return (
    <>
      <Circle cx={300} cy={80} r={120} fill={glow} />
      <Cloud x={150} y={62} fill={light} opacity={0.55} />
      <Cloud x={462} y={48} scale={0.75} fill={light} opacity={0.45} />
      <Path d="M0 124q90-40 200-6t200-2 200-4v88H0z" fill={far} />
      <Path d="M0 150q140-30 300-14t300-2v66H0z" fill={mid} />
      <Pine x={116} y={142} scale={0.75} fill={mid} />
      <Pine x={470} y={150} scale={0.9} fill={mid} />
      <Pine x={502} y={148} scale={0.6} fill={mid} />
      <Path d="M0 184q300-26 600 0v16H0z" fill={near} />
      <Path
        d="M276 98v6c-8 4-12 10-12 18v40q0 11 11 11h50q11 0 11-11v-40c0-8-4-14-12-18v-6z"
        fill={light}
        fillOpacity={0.35}
        stroke={light}
        strokeWidth={2.5}
      />
      <Path d="M300 138c-4-30 4-52 0-82" stroke={near} strokeWidth={3} strokeLinecap="round" fill="none" />
      <Rect x={272} y={92} width={56} height={8} rx={4} fill={light} />
      <Leaf x={301} y={80} turn={-22} scale={1.45} fill={near} />
      <Leaf x={301} y={70} turn={-155} scale={1.35} fill={mid} />
      <Leaf x={300} y={58} turn={-68} scale={1.1} fill={near} />
      {coins.map(([x, y]) => (
        <Rect key={`${x} ${y}`} x={x} y={y} width={26} height={7} rx={3.5} fill={accent} />
      ))}
      <Path d="M272 132v-9q0-6 5-10" stroke={light} strokeWidth={2.5} strokeLinecap="round" fill="none" />
      <Sparkle x={368} y={96} scale={1.2} fill={light} />
      <Sparkle x={236} y={86} scale={0.9} fill={light} />
      <Leaf x={150} y={178} turn={-115} fill={near} />
      <Leaf x={150} y={178} turn={-60} scale={1.2} fill={near} />
      <Leaf x={440} y={178} turn={-120} scale={1.1} fill={near} />
      <Leaf x={440} y={178} turn={-65} scale={0.9} fill={near} />
    </>
  );
}

/** A paper plane over morning hills. */
export function PaperPlane({ far, mid, near, light, accent, glow }: SceneColors): ReactNode {
  return (
    <>
      <Circle cx={420} cy={134} r={100} fill={glow} />
      <Circle cx={420} cy={134} r={32} fill={light} />
      <Cloud x={140} y={58} fill={light} opacity={0.55} />
      <Cloud x={500} y={52} scale={0.8} fill={light} opacity={0.45} />
      <Path d="M0 140q100-34 210 0t200 4 190-18v74H0z" fill={far} />
      <Path d="M0 156q120 18 270 2t330 6v36H0z" fill={mid} />
      <Path d="M0 176q160-14 320 8t280-4v20H0z" fill={near} />
      <Pine x={116} y={178} fill={near} />
      <Pine x={146} y={178} scale={0.7} fill={near} />
      <Pine x={490} y={194} scale={1.1} fill={near} />
      <Path
        d="M110 108c50 22 124 14 116-16-6-20-38-8-26 12 12 18 50 8 78-6"
        stroke={light}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray="1 7"
        fill="none"
      />
      <Path d="M292 84l4 24 14-15 50-51z" fill={accent} />
      <Path d="M360 42l-92 30 24 12zM360 42l-58 47 30 15z" fill={light} />
    </>
  );
}
