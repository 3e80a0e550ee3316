import { call } from "@porchlight/client/call";
import { HOUR_MS, limits } from "@porchlight/domain/limits";
import { useQuery } from "@tanstack/react-query";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Card } from "@/components/Card";
import { IconAction } from "@/components/IconAction";
import { Row } from "@/components/Layout";
import { Section } from "@/components/Section";
import { StatusView } from "@/components/StatusView";
import { Text } from "@/components/Text";
import { useClient } from "@/providers/services";
import { sizes } from "@/theme/tokens";
import { NotLoaded } from "../NotLoaded";
import { SectionScreen } from "../SectionScreen";
import { RequestsChart } from "./RequestsChart";
import { TopicBars } from "./TopicBars";
import { figuresOf, weekSpan } from "./weekWords";

export function InsightsScreen(): ReactNode {
  return (
    <SectionScreen section="Insights">
      <Weeks />
    </SectionScreen>
  );
}

function Weeks(): ReactNode {
  const client = useClient();
  const { fontScale } = useWindowDimensions();
  const [weeksBack, setWeeksBack] = useState(1);
  const insights = useQuery({
    queryKey: ["insights"],
    staleTime: HOUR_MS,
    queryFn: () => call(client, "campusInsights", {}),
  });
  const weeks = insights.data;
  const week = weeks?.at(-weeksBack);
  if (!weeks || !week) return <NotLoaded source={insights} />;
  if (weeks.every(({ requests }) => requests === null)) {
    return (
      <StatusView
        icon={ChartBarIcon}
        title="Not enough to show yet"
        message={`A week appears once it’s over, if it had at least ${limits.smallestCount} requests. Check back on Monday.`}
      />
    );
  }

  const stepper = (
    <Row>
      <IconAction
        icon={CaretLeftIcon}
        label="Earlier week"
        variant="second"
        disabled={weeksBack === weeks.length}
        onPress={() => setWeeksBack(weeksBack + 1)}
      />
      <IconAction
        icon={CaretRightIcon}
        label="Later week"
        variant="second"
        disabled={weeksBack === 1}
        onPress={() => setWeeksBack(weeksBack - 1)}
      />
    </Row>
  );
  return (
    <Section
      title={weekSpan(week)}
      hint={weeksBack === 1 ? "Last week" : `${weeksBack} weeks ago`}
      action={stepper}
    >
      <Row gap="md" align="stretch" wrap aria-live="polite">
        {figuresOf(week).map(({ label, value }) => (
          <Card
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value ?? "hidden"}`}
            gap="xs"
            style={{ flexGrow: 1, flexBasis: sizes.tile * fontScale }}
          >
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="title" color={value ? "ink" : "muted"} tabular>
              {value ?? "Hidden"}
            </Text>
          </Card>
        ))}
      </Row>
      <Row gap="md" align="stretch" wrap>
        <Card style={styles.chart}>
          <RequestsChart weeks={weeks} shown={week} />
        </Card>
        <Card style={styles.chart}>
          <TopicBars week={week} />
        </Card>
      </Row>
      <Text variant="caption" color="muted">
        So that nobody can be picked out, a week appears once it’s over, and any count under{" "}
        {limits.smallestCount} is hidden, along with whatever would give it away.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexBasis: 280 },
});
