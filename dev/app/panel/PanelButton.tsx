import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";

type Props = { label: string; run: () => Promise<unknown>; done?: string };

/** A button that shows how its action went. */
export function PanelButton({ label, run, done }: Props): ReactNode {
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: run });
  return (
    <Column gap="xs">
      <Button label={label} variant="second" compact busy={isPending} onPress={mutate} />
      {isSuccess && done ? (
        <Text role="status" variant="caption" color="live">
          {done}
        </Text>
      ) : null}
      <InlineError message={error?.message} />
    </Column>
  );
}
