import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import type { ReactNode } from "react";
import { getRadioTabIndex } from "./getRadioTabIndex";
import { type Glyph, Icon } from "./Icon";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";

type Props<Value> = {
  /** The group's name for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; hint?: string; icon?: Glyph }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
};

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<Value>): ReactNode {
  const values = options.map((option) => option.value);
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          tabIndex={getRadioTabIndex(option.value, values, value)}
          disabled={disabled}
          title={option.label}
          subtitle={option.hint}
          icon={option.icon}
          onPress={() => onChange(option.value)}
          trailing={
            option.value === value ? (
              <Icon icon={CheckCircleIcon} size={24} color="action" weight="fill" />
            ) : (
              <Icon icon={CircleIcon} size={24} color="muted" />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
