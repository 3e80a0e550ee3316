import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { type Glyph, Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";

export type Point = { icon: Glyph; title: string; text: string };

export function PointList({ points }: { points: Point[] }): ReactNode {
  return (
    <Card role="list" gap="lg">
      {points.map(({ icon, title, text }) => (
        <Row key={title} role="listitem" gap="md" align="flex-start">
          <Icon icon={icon} color="lamp" size={22} />
          <Column gap="xxs" grow>
            <Text variant="label">{title}</Text>
            <Text color="muted">{text}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
