import { focusManager } from "@tanstack/react-query";
import dayjs from "dayjs";
import { type ReactNode, useSyncExternalStore } from "react";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";

const onReturn = (look: () => void): (() => void) => focusManager.subscribe(look);

function greeting(): string {
  const hour = dayjs().hour();
  if (hour < 5) return "Glad you’re here";
  if (hour < 12) return "Good morning";
  return hour < 17 ? "Good afternoon" : "Good evening";
}

export function HomeHeading({ username }: { username: string }): ReactNode {
  return (
    <Column gap="none" grow>
      <Text variant="caption" color="muted">
        {useSyncExternalStore(onReturn, greeting)}
      </Text>
      <Text variant="title" level={1}>
        {username}
      </Text>
    </Column>
  );
}
