import type { ComponentProps, ReactNode } from "react";
import { TextField } from "@/components/TextField";

export function AddressField(props: Omit<ComponentProps<typeof TextField>, "label">): ReactNode {
  return (
    <TextField
      label="Campus e-mail"
      placeholder="you@campus.edu"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      {...props}
    />
  );
}
