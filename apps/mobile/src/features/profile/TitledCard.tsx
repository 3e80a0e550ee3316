import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";

type Props = { title: string; aside?: string; children: ReactNode };

export function TitledCard({ title, aside, children }: Props): ReactNode {
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="label" level={2}>
          {title}
        </Text>
        {aside ? (
          <Text variant="caption" color="muted">
            {aside}
          </Text>
        ) : null}
      </Row>
      {children}
    </Card>
  );
}
