import { StyleSheet } from "react-native";
import { type Theme, themes } from "./tokens";
import { useTheme } from "./useTheme";

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(describe(themes.dark)),
    light: StyleSheet.create(describe(themes.light)),
  };
  return function useStyles() {
    "use no memo";
    return sheets[useTheme().scheme];
  };
}
