import type { ReactNode } from "react";
import { View } from "react-native";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";
import { codeFont } from "./codeFont";

export function Quote({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch" style={styles.quote}>
      <View style={styles.quoteBar} />
      <Column grow>{children}</Column>
    </Row>
  );
}

export function ListItem({ number, children }: { number?: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bullet = number === undefined;
  return (
    <Row role="listitem" gap="xs" align="flex-start">
      <Text
        aria-hidden={bullet}
        variant="reading"
        color="lamp"
        strong
        tabular
        center={bullet}
        style={styles.marker}
      >
        {bullet ? "•" : `${number}.`}
      </Text>
      <Column gap="sm" grow>
        {children}
      </Column>
    </Row>
  );
}

export function CodeBlock({ code }: { code: string }): ReactNode {
  return (
    <View style={useStyles().code}>
      <Text selectable style={codeFont}>
        {code.trimEnd()}
      </Text>
    </View>
  );
}

export function Break(): ReactNode {
  return <View role="separator" style={useStyles().rule} />;
}

const useStyles = themedStyles(({ colors, tints }) => ({
  quote: { padding: space.lg, borderRadius: radius.card, backgroundColor: tints.lamp },
  quoteBar: { width: 3, borderRadius: radius.full, backgroundColor: colors.lamp },
  marker: { minWidth: space.xl },
  code: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.raised },
  rule: {
    width: space.xxxl,
    height: 2,
    alignSelf: "center",
    marginVertical: space.lg,
    backgroundColor: colors.line,
  },
}));
