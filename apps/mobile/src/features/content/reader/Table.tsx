import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import type { ASTNode } from "react-native-markdown-display";
import { Card } from "@/components/Card";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";
import { columnWidths } from "./columnWidths";

type Props = { node: ASTNode; children: ReactNode };

/** Fills the page's width, and scrolls sideways only when its words cannot fit. */
export function Table({ node, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const width = fontScale * columnWidths(node).reduce((sum, { least }) => sum + least, 0);
  return (
    <Card padding="none">
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ width, minWidth: "100%" }}>
        <View role="table" style={{ flex: 1 }}>
          {children}
        </View>
      </ScrollView>
    </Card>
  );
}

export function TableRow({ head, children }: { head: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="row" style={head ? styles.head : styles.row}>
      {children}
    </View>
  );
}

export function TableCell({ node, table, children }: Props & { table?: ASTNode }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const column = table && columnWidths(table)[node.index];
  return (
    <View
      role={node.type === "th" ? "columnheader" : "cell"}
      style={[styles.cell, column && { width: fontScale * column.least, flexGrow: column.share }]}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  head: { flexDirection: "row", backgroundColor: colors.raised },
  row: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.line },
  cell: { padding: space.md },
}));
