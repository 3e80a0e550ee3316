import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { setPlatformScheme } from "./platformScheme";
import { useThemeChoice } from "./themeChoice";
import { themes } from "./tokens";
import { ActiveTheme } from "./useTheme";

/** Gives one theme to our components, the navigators and the platform's own surfaces. */
export function ThemeScope({ children }: { children: ReactNode }): ReactNode {
  const choice = useThemeChoice();
  const system = useColorScheme();
  const isDark = (choice === "system" ? system : choice) === "dark";
  const theme = isDark ? themes.dark : themes.light;
  const { action, alarm, canvas, ink, line } = theme.colors;

  useEffect(() => setPlatformScheme(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(canvas), [canvas]);

  return (
    <ActiveTheme value={theme}>
      <ThemeProvider
        value={{
          ...(isDark ? DarkTheme : DefaultTheme),
          colors: {
            primary: action,
            background: canvas,
            card: canvas,
            text: ink,
            border: line,
            notification: alarm,
          },
        }}
      >
        <StatusBar style={isDark ? "light" : "dark"} />
        {children}
      </ThemeProvider>
    </ActiveTheme>
  );
}
