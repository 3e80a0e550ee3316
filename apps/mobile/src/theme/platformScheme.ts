import { Appearance } from "react-native";
import type { ThemeChoice } from "./themeChoice";

/** Makes the keyboard and native menus follow the chosen theme. */
export function setPlatformScheme(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
}
