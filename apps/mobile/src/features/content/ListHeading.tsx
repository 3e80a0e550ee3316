import type { ReactNode } from "react";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { space } from "@/theme/tokens";

export function ListHeading({
  title,
  note,
  first,
}: {
  title: string;
  note?: string;
  first?: boolean;
}): ReactNode {
  return (
    <Row align="baseline" style={{ paddingTop: first ? space.xs : space.xl, paddingBottom: space.md }}>
      <Text variant="heading" level={2} grow>
        {title}
      </Text>
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </Row>
  );
}
