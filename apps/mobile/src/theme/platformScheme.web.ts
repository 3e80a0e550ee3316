import type { ThemeChoice } from "./themeChoice";

/** Makes scroll bars and autofill follow the chosen theme. */
export function setPlatformScheme(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme = choice === "system" ? "light dark" : choice;
}
