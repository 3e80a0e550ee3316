import { CircleHalfIcon } from "phosphor-react-native/src/icons/CircleHalf";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Chip } from "@/components/Chip";
import { getRadioTabIndex } from "@/components/getRadioTabIndex";
import { Row } from "@/components/Layout";
import { Section } from "@/components/Section";
import { chooseTheme, useThemeChoice } from "@/theme/themeChoice";
import { space } from "@/theme/tokens";

const NARROWEST = 84;

const options = [
  { choice: "system", label: "System", icon: CircleHalfIcon },
  { choice: "light", label: "Light", icon: SunIcon },
  { choice: "dark", label: "Dark", icon: MoonIcon },
] as const;
const choices = options.map(({ choice }) => choice);

export function ThemeSection(): ReactNode {
  const chosen = useThemeChoice();
  const { fontScale } = useWindowDimensions();
  return (
    <Section title="Theme">
      <Row wrap role="radiogroup" aria-label="Theme" align="stretch">
        {options.map(({ choice, ...chip }) => (
          <Chip
            key={choice}
            tile
            role="radio"
            selected={choice === chosen}
            tabIndex={getRadioTabIndex(choice, choices, chosen)}
            onPress={() => chooseTheme(choice)}
            style={[styles.option, { flexBasis: NARROWEST * fontScale }]}
            {...chip}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexDirection: "column",
    gap: space.xs,
    paddingVertical: space.md,
    paddingRight: space.md,
  },
});
