import { CircleHalfIcon } from "phosphor-react-native/src/icons/CircleHalf";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "@/components/Chip";
import { Row } from "@/components/Layout";
import { Section } from "@/components/Section";
import { chooseTheme, useThemeChoice } from "@/theme/themeChoice";
import { space } from "@/theme/tokens";

const options = [
  { choice: "system", label: "System", icon: CircleHalfIcon },
  { choice: "light", label: "Light", icon: SunIcon },
  { choice: "dark", label: "Dark", icon: MoonIcon },
] as const;

export function ThemeSection(): ReactNode {
  const chosen = useThemeChoice();
  return (
    <Section title="Theme">
      <Row wrap role="radiogroup" aria-label="Theme" align="stretch">
        {options.map(({ choice, ...chip }) => (
          <Chip
            key={choice}
            tile
            role="radio"
            selected={choice === chosen}
            onPress={() => chooseTheme(choice)}
            style={styles.option}
            {...chip}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, minWidth: "30%", flexDirection: "column", gap: space.xs, paddingVertical: space.md },
});
