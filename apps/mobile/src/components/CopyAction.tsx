import { setStringAsync } from "expo-clipboard";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { type ReactNode, useState } from "react";
import { Button, type ButtonOptions } from "./Button";

/** A button that copies text. It confirms on itself, since a sheet would cover a toast. */
export function CopyAction({
  text,
  label = "Copy",
  ...button
}: Partial<ButtonOptions> & { text: string }): ReactNode {
  const [copied, setCopied] = useState(false);
  return (
    <Button
      aria-live="polite"
      label={copied ? "Copied" : label}
      icon={copied ? CheckIcon : CopyIcon}
      onPress={() => void setStringAsync(text).then(setCopied)}
      {...button}
    />
  );
}
