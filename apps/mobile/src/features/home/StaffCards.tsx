import { router } from "expo-router";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { BookOpenIcon } from "phosphor-react-native/src/icons/BookOpen";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { StepIntro } from "@/features/account/StepIntro";
import { AlertsOffBanner } from "@/features/alerts/AlertsOffBanner";
import { useAlertPermission, useAllowAlerts } from "@/features/alerts/useAlerts";
import { QueueStatus } from "@/features/moderation/queue/QueueStatus";

export function ModeratorCard(): ReactNode {
  const permission = useAlertPermission();
  const allowAlerts = useAllowAlerts();
  return (
    <>
      <Card>
        <StepIntro title="Look after your campus">
          Review reports and flagged chats, and keep campus resources current.
        </StepIntro>
        <QueueStatus />
        <Button
          label="Open the moderator queue"
          icon={ShieldCheckIcon}
          onPress={() => router.navigate("/moderation")}
        />
        {permission === "undetermined" && (
          <Button
            label="Alert me to emergencies"
            variant="second"
            icon={BellIcon}
            busy={allowAlerts.isPending}
            onPress={allowAlerts.mutate}
          />
        )}
      </Card>
      {permission === "denied" && (
        <AlertsOffBanner title="You won’t get emergency alerts here" message="Notifications are off." />
      )}
    </>
  );
}

export function EditorCard(): ReactNode {
  return (
    <Card>
      <StepIntro title="See what students read">
        You’re signed in as a content editor. Chats are for students only.
      </StepIntro>
      <Button label="Open Content" icon={BookOpenIcon} onPress={() => router.navigate("/content")} />
    </Card>
  );
}
