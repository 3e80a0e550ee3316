import { explain } from "@porchlight/domain/refusal";
import { ShuffleIcon } from "phosphor-react-native/src/icons/Shuffle";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { getRadioTabIndex } from "@/components/getRadioTabIndex";
import { InlineError } from "@/components/InlineError";
import { Row } from "@/components/Layout";
import { Section } from "@/components/Section";
import { Skeleton } from "@/components/Skeleton";
import { sizes } from "@/theme/tokens";
import { useFreeUsernames } from "./useFreeUsernames";

const skeletonWidths = [108, 124, 100, 132, 112, 120];

type Props = { value: string | null; onChange: (username: string) => void };

export function UsernamePicker({ value, onChange }: Props): ReactNode {
  const { data: offered = [], error, isFetching, isLoading, isPaused, refetch } = useFreeUsernames();
  // A shuffle never takes away the name that is chosen.
  const names = value && !offered.includes(value) ? [value, ...offered.slice(1)] : offered;
  return (
    <Section
      title="Username"
      hint="You can’t change it later."
      action={
        <Button
          label={error ? "Try again" : "Shuffle"}
          variant="plain"
          icon={ShuffleIcon}
          busy={isFetching}
          onPress={() => void refetch()}
        />
      }
    >
      {isLoading ? (
        <Row wrap accessible role="progressbar" aria-label="Loading usernames">
          {skeletonWidths.map((width) => (
            <Skeleton key={width} width={width} height={sizes.touch} corner="full" />
          ))}
        </Row>
      ) : (
        <Row wrap role="radiogroup" aria-label="Username">
          {names.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              selected={name === value}
              tabIndex={getRadioTabIndex(name, names, value)}
              onPress={() => onChange(name)}
            />
          ))}
        </Row>
      )}
      <InlineError
        message={
          isPaused ? "You’re offline. Names will load once you’re connected." : error && explain(error)
        }
      />
    </Section>
  );
}
