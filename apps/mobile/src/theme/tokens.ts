const dark = {
  canvas: "#0e1218",
  panel: "#171c25",
  raised: "#222936",
  line: "#2f3846",
  ink: "#f2f5fa",
  muted: "#9aa5b4",
  action: "#6cb0ff",
  onAction: "#08182b",
  lamp: "#f5b94a",
  live: "#4cc768",
  alarm: "#ff7b72",
};

const light: typeof dark = {
  canvas: "#f5f7fa",
  panel: "#ffffff",
  raised: "#e9edf3",
  line: "#d5dbe4",
  ink: "#161b24",
  muted: "#535e6d",
  action: "#0b5cc4",
  onAction: "#ffffff",
  lamp: "#855700",
  live: "#146c2e",
  alarm: "#b91f2b",
};

export type ColorName = keyof typeof dark;

/** The colors that carry a meaning. */
export type Tone = "action" | "lamp" | "live" | "alarm" | "muted";

export type Theme = {
  scheme: "dark" | "light";
  colors: Record<ColorName, string>;
  /** Each tone at 12%, as a ground for text of that tone. */
  tints: Record<Tone, string>;
  /** See-through layers that go over other colors. */
  veils: { hover: string; press: string; scrim: string };
};

function themeOf(scheme: Theme["scheme"], colors: Theme["colors"]): Theme {
  const tint = (color: string): string => `${color}1f`;
  return {
    scheme,
    colors,
    tints: {
      action: tint(colors.action),
      // The light theme's lamp is brown so that it can be read; its tint should still glow.
      lamp: scheme === "dark" ? tint(colors.lamp) : `${dark.lamp}33`,
      live: tint(colors.live),
      alarm: tint(colors.alarm),
      muted: tint(colors.muted),
    },
    veils: { hover: `${colors.ink}0d`, press: `${colors.ink}1f`, scrim: "#05070bb3" },
  };
}

export const themes = { dark: themeOf("dark", dark), light: themeOf("light", light) };

export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type SpaceName = keyof typeof space;

export const radius = { small: 6, control: 10, card: 14, sheet: 20, full: 999 } as const;

export const sizes = {
  /** The smallest thing that a thumb can hit. */
  touch: 44,
  control: 50,
  header: 56,
  /** The minimum width of a tile in a wrapping grid, at the default font scale. */
  tile: 130,
  /** The student app's column on a wide screen. */
  column: 600,
  /** From this window width there is room for two panes. */
  wide: 900,
} as const;

export const motionMs = { quick: 150, calm: 250 } as const;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: "700", letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 32, fontWeight: "700", letterSpacing: -0.3 },
  subtitle: { fontSize: 20, lineHeight: 27, fontWeight: "700", letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: "700" },
  reading: { fontSize: 17, lineHeight: 27, fontWeight: "400" },
  label: { fontSize: 15, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: "400" },
} as const;

/** The largest font scale that fits the labels of an eight-column chart. */
export const maxChartFontScale = 1.3;

/** Safari on a phone zooms the page to any field with smaller text. */
export const fieldFontSize = 16;
