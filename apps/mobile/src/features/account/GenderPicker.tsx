import { type Gender, genderSchema } from "@porchlight/domain/user";
import type { ReactNode } from "react";
import { Chip } from "@/components/Chip";
import { getRadioTabIndex } from "@/components/getRadioTabIndex";
import { Row } from "@/components/Layout";

export const genderNames: Record<Gender, string> = {
  woman: "Woman",
  man: "Man",
  nonbinary: "Nonbinary",
  undisclosed: "Prefer not to say",
};

type Props = { value: Gender | null; onChange: (gender: Gender) => void };

export function GenderPicker({ value, onChange }: Props): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label="Gender">
      {genderSchema.options.map((gender) => (
        <Chip
          key={gender}
          role="radio"
          label={genderNames[gender]}
          selected={gender === value}
          tabIndex={getRadioTabIndex(gender, genderSchema.options, value)}
          onPress={() => onChange(gender)}
        />
      ))}
    </Row>
  );
}
