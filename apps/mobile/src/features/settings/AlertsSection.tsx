import { explain } from "@porchlight/domain/refusal";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InlineError } from "@/components/InlineError";
import { ListRow, type ListRowOptions } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { SkeletonRows } from "@/components/Skeleton";
import { useToast } from "@/components/useToast";
import { AlertsOffBanner } from "@/features/alerts/AlertsOffBanner";
import { useAlertPermission, useAllowAlerts, useTestAlert } from "@/features/alerts/useAlerts";
import { useMe } from "@/features/session/session";

function StateCard({ children, ...row }: ListRowOptions & { children?: ReactNode }): ReactNode {
  return (
    <Card padding="md">
      <ListRow {...row} style={{ padding: 0, minHeight: 0 }} />
      {children}
    </Card>
  );
}

function Allowed({ purpose }: { purpose: string }): ReactNode {
  const test = useTestAlert();
  const toast = useToast();
  const confirm = ({ pushed }: { pushed: boolean }): void =>
    toast(
      pushed
        ? "Test alert sent. It should arrive in a moment."
        : "Test alert sent. Here, alerts reach you only while Porchlight is open.",
    );
  return (
    <StateCard icon={BellRingingIcon} tone="live" title="Notifications are on" subtitle={purpose}>
      <Button
        label="Send a test alert"
        variant="second"
        compact
        busy={test.isPending}
        onPress={() => test.mutate(undefined, { onSuccess: confirm })}
      />
      <InlineError message={test.error && explain(test.error)} />
    </StateCard>
  );
}

function Unasked({ purpose }: { purpose: string }): ReactNode {
  const allow = useAllowAlerts();
  return (
    <StateCard icon={BellIcon} tone="lamp" title="Notifications aren’t on yet" subtitle={purpose}>
      <Button label="Turn on notifications" compact busy={allow.isPending} onPress={() => allow.mutate()} />
      <InlineError message={allow.error && explain(allow.error)} />
    </StateCard>
  );
}

export function AlertsSection(): ReactNode {
  const permission = useAlertPermission();
  const purpose =
    useMe().role === "moderator"
      ? "They tell you when an urgent item needs review."
      : "They tell you when someone wants to talk or your chat is ready.";
  return (
    <Section title="Notifications" hint="An alert never shows a topic, a name or a message.">
      {permission === undefined && <SkeletonRows count={1} label="Checking notifications" />}
      {permission === "granted" && <Allowed purpose={purpose} />}
      {permission === "undetermined" && <Unasked purpose={purpose} />}
      {permission === "denied" && <AlertsOffBanner title="Notifications are off" message={purpose} />}
      {permission === "unsupported" && (
        <StateCard
          icon={BellSlashIcon}
          tone="muted"
          title="This browser has no notifications"
          subtitle="You’ll see what’s new while Porchlight is open."
        />
      )}
    </Section>
  );
}
