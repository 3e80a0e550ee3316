import { createContext, use } from "react";
import { type Theme, themes } from "./tokens";

export const ActiveTheme = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return use(ActiveTheme);
}
