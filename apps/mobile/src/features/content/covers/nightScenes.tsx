import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { Cloud, Gull, Pine, type SceneColors, Sparkle, Stars } from "./scenery";

const bulbs = [
  [361, 120],
  [375, 126],
  [390, 128],
  [405, 127],
  [236, 121],
  [222, 128],
  [207, 131],
] as const;

/** A street at dusk, with one door open. */
export function OpenDoor({ far, mid, near, light, accent, glow }: SceneColors): ReactNode {
  return (
    <>
      <Stars fill={light} />
      <Path d="M446 28a17 17 0 1 0 17 24 15 15 0 0 1-17-24z" fill={light} />
      <Path d="M0 132q80-38 170-10t200-4 230 2v80H0z" fill={far} />
      <Path d="M0 160q120-26 300-12t300-6v58H0z" fill={accent} />
      <G fill={mid}>
        <Path d="M126 176v-50h-7l39-32 39 32h-7v50zM422 176v-56h-7l20-26h14v-10h9v10h28l20 26h-7v56z" />
        <Path d="M256 176v-72l44-36 44 36v72z" />
      </G>
      <Pine x={88} y={176} scale={1.3} fill={mid} />
      <Pine x={530} y={174} scale={1.15} fill={mid} />
      <Path d="M300 56l22 18V60h12v24l22 19-6 8-50-41-50 41-6-8z" fill={near} />
      <Circle cx={300} cy={146} r={66} fill={glow} />
      <Path d="M348 108q34 26 72 12M252 108q-26 24-58 19" stroke={near} strokeWidth={1.2} fill="none" />
      <G fill={light}>
        <Path d="M288 174v-34a12 12 0 0 1 24 0v34zM264 130h15v19h-15zM321 130h15v19h-15z" />
        <Circle cx={300} cy={100} r={8} />
        <Path d="M138 134h13v15h-13zM434 130h13v15h-13zM474 130h13v15h-13z" opacity={0.85} />
        <Path d="M165 134h13v15h-13zM454 130h13v15h-13z" opacity={0.25} />
        {bulbs.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={2.6} />
        ))}
      </G>
      <Path
        d="M300 92v16M292 100h16M271.5 130v19M264 139h15M328.5 130v19M321 139h15"
        stroke={mid}
        strokeWidth={1.5}
      />
      <Path d="M0 178q150-8 300-5t300-1v28H0z" fill={near} />
      <Path d="M288 173h24l26 27h-76z" fill={light} opacity={0.4} />
      <Pine x={46} y={186} scale={1.75} fill={near} />
      <Pine x={572} y={184} scale={1.6} fill={near} />
      <Path
        d="M226 176a12 12 0 0 1 14-15 13 13 0 0 1 24 3 9 9 0 0 1 8 12zM332 176a9 9 0 0 1 9-11 12 12 0 0 1 22 1 8 8 0 0 1 7 10z"
        fill={near}
      />
    </>
  );
}

/** The moon asleep on a bed of clouds. */
export function SleepingMoon({ far, mid, near, light, accent, glow }: SceneColors): ReactNode {
  return (
    <>
      <Stars fill={light} />
      <Circle cx={296} cy={96} r={110} fill={glow} opacity={0.55} />
      <Cloud x={130} y={88} scale={0.9} fill={far} opacity={0.55} />
      <Cloud x={478} y={72} scale={1.1} fill={far} opacity={0.5} />
      <Path
        d="M0 136a40 40 0 0 1 62 2 34 34 0 0 1 56 4 44 44 0 0 1 78 6h200a40 40 0 0 1 68-12 34 34 0 0 1 56-2 48 48 0 0 1 80-6v72H0z"
        fill={far}
      />
      <Path d="M298 34a60 60 0 1 0 62 82 50 50 0 0 1-62-82z" fill={light} />
      <Path
        d="M256 104q6 8 15 3M274 128q8 5 15-1"
        stroke={accent}
        strokeWidth={2.4}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={261} cy={120} r={5.5} fill={accent} opacity={0.25} />
      <Sparkle x={338} y={66} scale={1.5} fill={light} />
      <Sparkle x={378} y={42} fill={light} />
      <Sparkle x={404} y={94} scale={0.8} fill={light} />
      <Sparkle x={196} y={58} scale={0.9} fill={light} />
      <Path
        d="M0 168a36 36 0 0 1 58-2 42 42 0 0 1 70 2 34 34 0 0 1 56-6 38 38 0 0 1 66-10 40 40 0 0 1 56 2 38 38 0 0 1 66-4 34 34 0 0 1 54 12 42 42 0 0 1 68 4 36 36 0 0 1 56-2 34 34 0 0 1 50-2v38H0z"
        fill={mid}
      />
      <Path
        d="M40 200a44 44 0 0 1 72-6 36 36 0 0 1 58-4 42 42 0 0 1 70-8 44 44 0 0 1 66 2 40 40 0 0 1 64 0 36 36 0 0 1 58 8 44 44 0 0 1 70 2 36 36 0 0 1 54 6z"
        fill={near}
      />
    </>
  );
}

/** A lighthouse, with the rain moving off. */
export function Lighthouse({ far, mid, near, light, accent, glow }: SceneColors): ReactNode {
  return (
    <>
      <Path
        d="M92 72l-6 16M118 84l-6 16M142 70l-6 16M166 88l-6 16M190 74l-6 16M96 108l-5 13M140 110l-5 13M40 84l-6 16M62 102l-6 16"
        stroke={accent}
        strokeWidth={1.5}
        strokeLinecap="round"
        opacity={0.35}
      />
      <Cloud x={52} y={68} scale={1.4} fill={mid} />
      <Cloud x={150} y={60} scale={1.5} fill={far} />
      <Sparkle x={402} y={20} scale={0.6} fill={light} />
      <Path d="M300 58L600 6v116z" fill={light} opacity={0.14} />
      <Path d="M300 58l300-24v58z" fill={light} opacity={0.2} />
      <Circle cx={300} cy={58} r={58} fill={glow} />
      <Gull x={420} y={108} fill={accent} />
      <Gull x={450} y={120} scale={0.7} fill={accent} />
      <Rect y={146} width={600} height={54} fill={far} />
      <Path d="M288 72h24l8 78h-40z" fill={accent} />
      <Path d="M286.2 90h27.6l1.4 14h-30.4zM283.1 120h33.8l1.4 14h-36.6z" fill={far} />
      <Rect x={290} y={48} width={20} height={20} fill={light} />
      <Path
        d="M300 32l16 17h-32zM282 67h36v6h-36zM226 180l20-26 18-3 10-9h50l14 11 18 4 22 23z"
        fill={near}
      />
      <Path
        d="M0 166q30 8 60-8 30 18 70 2 36 18 72 2 40 20 84 6 44 14 84-4 36 14 72-4 40 18 78 0 40 16 80 0v40H0z"
        fill={mid}
      />
      <Path
        d="M0 184q50 12 96-4 50 18 104 2 56 18 112 4 52 12 100-4 50 16 98 0 44 14 90 0v18H0z"
        fill={near}
      />
      <Path
        d="M400 152h44M470 155h30M150 153h30"
        stroke={light}
        strokeWidth={1.5}
        strokeLinecap="round"
        opacity={0.4}
      />
    </>
  );
}

/** Two people on a bench under a lamp. */
export function SharedBench({ far, mid, near, light, accent, glow }: SceneColors): ReactNode {
  return (
    <>
      <Stars fill={light} />
      <Path d="M0 140q90-34 190-8t210 0 200-10v78H0z" fill={far} />
      <Path d="M0 156q140-16 300 2t300-10v52H0z" fill={mid} />
      <Pine x={128} y={162} fill={mid} />
      <Pine x={160} y={162} scale={0.7} fill={mid} />
      <Pine x={450} y={166} scale={0.9} fill={mid} />
      <Circle cx={300} cy={124} r={92} fill={glow} opacity={0.6} />
      <Circle cx={222} cy={58} r={52} fill={glow} />
      <Path d="M0 186q300-26 600 0v14H0z" fill={near} />
      <Ellipse cx={290} cy={182} rx={120} ry={11} fill={glow} opacity={0.7} />
      <Path d="M212 48h20l-3 23h-14z" fill={light} />
      <Path d="M222 35l15 14h-30zM213 70h18v4h-7v88l4 4v12h-12v-12l4-4V74h-7z" fill={near} />
      <Path d="M272 156v-22a17 17 0 0 1 34 0v22z" fill={accent} />
      <Path d="M306 156v-19a15.5 15.5 0 0 1 31 0v19z" fill={light} />
      <Path d="M298 124q22-3 36 8" stroke={accent} strokeWidth={8} strokeLinecap="round" fill="none" />
      <G fill={near}>
        <Circle cx={290} cy={105} r={11.5} />
        <Circle cx={315} cy={111} r={10.5} />
        <Circle cx={320} cy={99} r={4.5} />
        <Rect x={254} y={139} width={102} height={6} rx={2} />
        <Rect x={254} y={148} width={102} height={6} rx={2} />
        <Path d="M250 156h110v5h-12v16h-5v-16h-76v16h-5v-16h-12z" />
      </G>
      <Pine x={494} y={186} scale={1.9} fill={near} />
      <Pine x={546} y={188} scale={1.3} fill={near} />
      <Pine x={62} y={188} scale={1.6} fill={near} />
      <Sparkle x={392} y={58} fill={light} />
      <Sparkle x={400} y={150} scale={0.5} fill={light} />
      <Sparkle x={186} y={142} scale={0.45} fill={light} />
    </>
  );
}
