import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { deviceKey } from "@/lib/storage";

export type ThemeChoice = "system" | "light" | "dark";

const useStore = create<{ choice: ThemeChoice }>()(
  persist((): { choice: ThemeChoice } => ({ choice: "system" }), {
    name: deviceKey("theme"),
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useThemeChoice(): ThemeChoice {
  return useStore((state) => state.choice);
}

export function chooseTheme(choice: ThemeChoice): void {
  useStore.setState({ choice });
}
