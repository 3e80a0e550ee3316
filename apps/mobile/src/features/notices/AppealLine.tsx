import type { ReactNode } from "react";
import { Text } from "@/components/Text";
import { useCampus } from "@/features/session/session";

/** Whom to ask about a warning or a suspension. */
export function AppealLine(): ReactNode {
  const contact = useCampus()?.contact;
  return (
    <Text color="muted" selectable>
      If you think this is a mistake, give your username to{" "}
      {contact ? <Text strong>{contact}</Text> : "your campus’s student support office"}.
    </Text>
  );
}
