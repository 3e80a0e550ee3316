import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { sizes, space } from "@/theme/tokens";
import { IconAction } from "./IconAction";
import { Row } from "./Layout";
import { Text } from "./Text";

type Props = { title: string; large: boolean; onBack?: () => void; content?: ReactNode; actions?: ReactNode };

export function ScreenHeader({ title, large, onBack, content, actions }: Props): ReactNode {
  return (
    <Row gap="xs" style={[styles.header, large && styles.large, onBack && styles.withBack]}>
      {onBack && <IconAction icon={CaretLeftIcon} label="Back" onPress={onBack} />}
      <Row grow>
        {content ?? (
          <Text variant={large ? "title" : "heading"} level={1} grow>
            {title}
          </Text>
        )}
      </Row>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  large: { marginTop: space.md },
  withBack: { paddingLeft: space.xs },
});
