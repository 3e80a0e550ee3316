import { describe, expect, test } from "vitest";
import { themes } from "./tokens";

const channels = (hex) => hex.match(/\w\w/g).map((pair) => Number.parseInt(pair, 16) / 255);

function luminance(...layers) {
  const [red, green, blue] = layers
    .map(channels)
    .reduce((under, over) => under.map((value, index) => value + (over[index] - value) * over[3]))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, ...ground) {
  const both = [luminance(text) + 0.05, luminance(...ground) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

describe.each(Object.values(themes))("the $scheme theme", ({ colors, tints }) => {
  test.each(["ink", ...Object.keys(tints)])("%s can be read on every surface", (name) => {
    for (const surface of [colors.canvas, colors.panel, colors.raised]) {
      expect(contrast(colors[name], surface)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(Object.keys(tints))("text can be read on %s and on its tint", (tone) => {
    expect(contrast(colors.onAction, colors[tone])).toBeGreaterThanOrEqual(4.5);
    for (const surface of [colors.canvas, colors.panel]) {
      for (const text of [colors[tone], colors.ink, colors.muted]) {
        expect(contrast(text, surface, tints[tone])).toBeGreaterThanOrEqual(4.5);
      }
    }
  });
});
