import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { Lantern } from "@/components/Lantern";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { EmergencyCallButton } from "@/features/crisis/EmergencyCallButton";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";
import { useServices } from "@/providers/services";
import { themedStyles } from "@/theme/themedStyles";
import { sizes, space } from "@/theme/tokens";

/** It does without Screen, which needs the navigator that may be what crashed. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();
  const { crashReporter } = useServices();
  useEffect(() => void crashReporter.report(error), [crashReporter, error]);

  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={styles.column}>
        <Column role="alert" grow align="center" justify="center" gap="sm">
          <Lantern size={144} lit={false} />
          <Text variant="title" level={1} center>
            Something went wrong
          </Text>
          <Text color="muted" center>
            It wasn’t anything you did. Try again to pick up where you were.
          </Text>
        </Column>
        <EmergencyStrip />
        <EmergencyCallButton lead="In danger now?" />
        <Button label="Try again" onPress={retry} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
  column: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.column,
    alignSelf: "center",
    gap: space.md,
    padding: space.lg,
  },
}));
