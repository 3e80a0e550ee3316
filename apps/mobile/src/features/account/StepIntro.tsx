import type { ReactNode } from "react";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";

export function StepIntro({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="title" level={2}>
        {title}
      </Text>
      <Text color="muted">{children}</Text>
    </Column>
  );
}
