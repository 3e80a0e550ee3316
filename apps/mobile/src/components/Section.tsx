import type { ReactNode } from "react";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

type Props = { title: string; hint?: string; action?: ReactNode; children: ReactNode };

export function Section({ title, hint, action, children }: Props): ReactNode {
  return (
    <Column>
      <Row>
        <Column gap="xxs" grow>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {hint ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
