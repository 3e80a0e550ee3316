import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Row } from "@/components/Layout";
import { ListRow, type ListRowOptions } from "@/components/ListRow";
import { space } from "@/theme/tokens";

/** In points at the default font scale. */
const MIN_CONTENT_WIDTH = 220;

type Props = Omit<ListRowOptions, "trailing" | "style"> & { actions: ReactNode };

/** A list row whose actions wrap to a second line when the text would get too narrow. */
export function ActionListRow({ actions, ...rowProps }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="none" justify="flex-end" wrap>
      <ListRow {...rowProps} style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]} />
      {actions && (
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1 },
  actions: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
