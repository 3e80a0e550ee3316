import { focusManager } from "@tanstack/react-query";
import dayjs from "dayjs";
import { type ReactNode, useSyncExternalStore } from "react";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { space } from "@/theme/tokens";
import { useIsSmallScreen } from "@/theme/useIsSmallScreen";

const onReturn = (look: () => void): (() => void) => focusManager.subscribe(look);

function greeting(): string {
  const hour = dayjs().hour();
  if (hour < 5) return "Glad you’re here";
  if (hour < 12) return "Good morning";
  return hour < 17 ? "Good afternoon" : "Good evening";
}

export function HomeHeading({ username }: { username: string }): ReactNode {
  const isSmallScreen = useIsSmallScreen();
  return (
    <Column gap="none" grow style={{ paddingVertical: space.xs }}>
      <Text variant="caption" color="muted">
        {useSyncExternalStore(onReturn, greeting)}
      </Text>
      <Text variant={isSmallScreen ? "subtitle" : "title"} level={1} numberOfLines={1} adjustsFontSizeToFit>
        {username}
      </Text>
    </Column>
  );
}
