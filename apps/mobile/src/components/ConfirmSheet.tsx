import type { ReactNode } from "react";
import type { Tone } from "@/theme/tokens";
import { Button } from "./Button";
import { InlineError } from "./InlineError";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Props = {
  open: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** "alarm" for what cannot be undone. */
  tone?: Tone;
  busy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  tone,
  busy,
  error,
  onConfirm,
  children,
  ...sheet
}: Props): ReactNode {
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <InlineError message={error} />
          <Button label={confirmLabel} tone={tone} busy={busy} onPress={onConfirm} />
          <Button label={cancelLabel} variant="second" onPress={sheet.onClose} />
        </>
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
