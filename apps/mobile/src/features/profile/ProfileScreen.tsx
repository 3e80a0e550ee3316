import { router } from "expo-router";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import type { ReactNode } from "react";
import { IconAction } from "@/components/IconAction";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { useMe } from "@/features/session/session";
import { FirstChatCard } from "./FirstChatCard";
import { Milestones } from "./Milestones";
import { Portrait } from "./Portrait";
import { Totals } from "./Totals";
import { WeeksCard } from "./WeeksCard";

const openSettings = (): void => router.navigate("/settings");

export function ProfileScreen(): ReactNode {
  const me = useMe();
  const hasHelped = me.chatsHelped > 0;
  const isStudent = me.role === "student";
  return (
    <Screen
      title="Profile"
      header="large"
      gap="md"
      actions={<IconAction icon={GearSixIcon} label="Open settings" color="muted" onPress={openSettings} />}
    >
      <Portrait />
      {(isStudent || hasHelped) && <Totals totals={me} />}
      {hasHelped && <WeeksCard />}
      {hasHelped && <Milestones totals={me} />}
      {!hasHelped && isStudent && me.status !== "suspended" && <FirstChatCard lit={me.helperAvailable} />}
      <ListGroup>
        {hasHelped && (
          <ListRow
            icon={ClockCounterClockwiseIcon}
            title="Helping history"
            subtitle="Topic, day and minutes"
            onPress={() => router.navigate("/history")}
          />
        )}
        <ListRow
          icon={GearSixIcon}
          title="Settings"
          subtitle={isStudent ? "Matching, topics, notifications" : "Notifications, theme, account"}
          onPress={openSettings}
        />
      </ListGroup>
    </Screen>
  );
}
