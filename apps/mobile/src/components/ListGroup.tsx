import { Children, Fragment, isValidElement, type ReactNode } from "react";
import type { ViewProps } from "react-native";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** Rows in one card, with a line between them. */
export function ListGroup({ children, ...rest }: ViewProps): ReactNode {
  return (
    <Card padding="none" gap="none" {...rest}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
