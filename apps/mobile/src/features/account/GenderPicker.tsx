import { type Gender, genderSchema } from "@porchlight/domain/user";
import type { ReactNode } from "react";
import { Chip } from "@/components/Chip";
import { Row } from "@/components/Layout";

export const genderNames: Record<Gender, string> = {
  woman: "Woman",
  man: "Man",
  nonbinary: "Nonbinary",
  undisclosed: "Prefer not to say",
};

type Props = { value: Gender | null; onChange: (gender: Gender) => void; disabled?: boolean };

export function GenderPicker({ value, onChange, disabled }: Props): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label="Gender">
      {genderSchema.options.map((gender) => (
        <Chip
          key={gender}
          role="radio"
          label={genderNames[gender]}
          selected={gender === value}
          disabled={disabled}
          onPress={() => onChange(gender)}
        />
      ))}
    </Row>
  );
}
