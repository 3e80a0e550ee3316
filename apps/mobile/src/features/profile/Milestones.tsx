import { type HelpingTotals, milestones, milestonesReached } from "@porchlight/domain/helpingTime";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { space } from "@/theme/tokens";
import { StringLight } from "./StringLight";
import { TitledCard } from "./TitledCard";

/** A string of porch lights. Nothing counts down to the next one. */
export function Milestones({ totals }: { totals: HelpingTotals }): ReactNode {
  const reached = milestonesReached(totals);
  return (
    <TitledCard title="Milestones" aside="Just for you">
      <Row gap="none" align="flex-start" style={styles.string}>
        {milestones.map((milestone) => {
          const lit = reached.includes(milestone);
          return (
            <Column
              key={milestone.label}
              accessible
              role="img"
              aria-label={`${milestone.label}: ${lit ? "reached" : "not yet"}`}
              gap="none"
              grow
            >
              <StringLight lit={lit} />
              <Text
                variant="tiny"
                color={lit ? "ink" : "muted"}
                strong={lit}
                center
                maxFontSizeMultiplier={1.6}
              >
                {milestone.label}
              </Text>
            </Column>
          );
        })}
      </Row>
      <Text variant="caption" color="muted" center>
        {reached.at(-1)?.words}
      </Text>
    </TitledCard>
  );
}

// The wire runs from one edge of the card to the other.
const styles = StyleSheet.create({ string: { marginHorizontal: -space.lg } });
