import { type Language, languageNames, languages } from "@porchlight/domain/user";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Row } from "@/components/Layout";
import { toggled } from "./toggled";

const SHOWN_AT_FIRST = 6;

type Props = {
  value: readonly Language[];
  onChange: (languages: Language[]) => void;
  disabled?: boolean;
  initiallyExpanded?: boolean;
};

export function LanguagePicker({ value, onChange, disabled, initiallyExpanded = false }: Props): ReactNode {
  const [expanded, setExpanded] = useState(initiallyExpanded);
  // A language that is switched off should not vanish from under the finger.
  const [chosenAtFirst] = useState(value);
  const shown = languages.filter(
    (language, index) =>
      expanded || index < SHOWN_AT_FIRST || [...value, ...chosenAtFirst].includes(language),
  );
  return (
    <Row wrap role="group" aria-label="Languages">
      {shown.map((language) => (
        <Chip
          key={language}
          role="checkbox"
          label={languageNames[language]}
          selected={value.includes(language)}
          disabled={disabled}
          onPress={() => onChange(toggled(value, language))}
        />
      ))}
      <Button
        label={expanded ? "Fewer languages" : "More languages"}
        variant="plain"
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
    </Row>
  );
}
