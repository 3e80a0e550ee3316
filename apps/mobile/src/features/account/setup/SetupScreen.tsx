import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { Column, Row } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { themedStyles } from "@/theme/themedStyles";
import { radius, space } from "@/theme/tokens";

const stepNumbers = [1, 2, 3] as const;

type Props = Omit<ComponentProps<typeof Screen>, "title" | "headerContent"> & {
  step: (typeof stepNumbers)[number];
};

/** A step of Profile setup, with a progress indicator in its header. */
export function SetupScreen({ step, ...screenProps }: Props): ReactNode {
  const styles = useStyles();
  const title = `Step ${step} of ${stepNumbers.length}`;
  const headerContent = (
    <Column gap="xs" grow>
      <Text variant="heading" level={1}>
        {title}
      </Text>
      <Row gap="xs">
        {stepNumbers.map((stepNumber) => (
          <View key={stepNumber} style={[styles.segment, stepNumber <= step && styles.filledSegment]} />
        ))}
      </Row>
    </Column>
  );
  return <Screen title={title} headerContent={headerContent} {...screenProps} />;
}

const useStyles = themedStyles(({ colors }) => ({
  segment: { width: space.xxl, height: space.xs, borderRadius: radius.full, backgroundColor: colors.line },
  filledSegment: { backgroundColor: colors.action },
}));
