import type { RequestView } from "@porchlight/domain/activity";
import { limits, SECOND_MS } from "@porchlight/domain/limits";
import { explain } from "@porchlight/domain/refusal";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { WindIcon } from "phosphor-react-native/src/icons/Wind";
import { type ReactNode, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Lantern } from "@/components/Lantern";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ProgressRing } from "@/components/ProgressRing";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useAlertPermission, useAllowAlerts } from "@/features/alerts/useAlerts";
import { UrgentHelpButton } from "@/features/crisis/UrgentHelpButton";
import { SafetyCard } from "@/features/chat/SafetyCard";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";
import { useTopicLabel } from "@/features/session/useTopics";
import { formatCountdown, useHasPassed, useSecondsLeft } from "@/lib/useCountdown";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { useOnline } from "@/lib/useOnline";
import { space } from "@/theme/tokens";
import { Centerpiece } from "../Centerpiece";
import { useRingSize } from "../useRingSize";
import { Breathing } from "./Breathing";
import { useCancelRequest } from "./useCancelRequest";

const WAIT_SECONDS = limits.requestMs / SECOND_MS;

/** Finding the next helper takes a moment, which should not read as nobody being there. */
const HANDOVER_MS = 4 * SECOND_MS;

function useSecondsWaited({ expiresAt }: RequestView): number {
  return Math.max(0, WAIT_SECONDS - useSecondsLeft(expiresAt));
}

function WaitRing({ request }: { request: RequestView }): ReactNode {
  const size = useRingSize(208);
  return (
    <ProgressRing
      label="Time waited"
      progress={useSecondsWaited(request) / WAIT_SECONDS}
      size={size}
      thickness={8}
    >
      <Lantern size={0.8 * size} />
    </ProgressRing>
  );
}

function WaitClock({ request }: { request: RequestView }): ReactNode {
  const topicLabel = useTopicLabel();
  return (
    <Text variant="caption" color="muted" tabular center>
      {topicLabel(request.topicId)} · {formatCountdown(useSecondsWaited(request))} of{" "}
      {formatCountdown(WAIT_SECONDS)}
    </Text>
  );
}

export function Searching({ request }: { request: RequestView }): ReactNode {
  const online = useOnline();
  const isFooterSticky = !useIsCompactHeight();
  const nobodyYet = useHasPassed(request.askingUntil + HANDOVER_MS) && online;
  const permission = useAlertPermission();
  const allowAlerts = useAllowAlerts();
  const cancel = useCancelRequest(request.id);
  const [breathing, setBreathing] = useState(false);

  return (
    <Screen
      title="Finding a peer"
      actions={!isFooterSticky && <UrgentHelpButton />}
      footer={
        <>
          <EmergencyStrip />
          <InlineError message={cancel.error && explain(cancel.error)} />
          <Button label="Cancel request" variant="second" busy={cancel.isPending} onPress={cancel.mutate} />
        </>
      }
    >
      {!online && (
        <Banner
          icon={WifiSlashIcon}
          title="You’re offline"
          message="We’re still looking. You’ll need a connection to join the chat."
        />
      )}
      {request.crisis !== "none" && <SafetyCard footnote="We’re still looking for a peer for you." />}
      <Centerpiece
        picture={<WaitRing request={request} />}
        title={nobodyYet ? "Nobody is available yet" : "Looking for a light on"}
        message={`${
          nobodyYet ? "We’ll ask as soon as someone is free." : "Asking students who have been there."
        } You can look around the app; we’ll bring you back.`}
      >
        <WaitClock request={request} />
      </Centerpiece>
      <ListGroup style={{ marginBottom: -space.lg }}>
        {permission === "undetermined" && (
          <ListRow
            icon={BellIcon}
            title="Alert me when someone accepts"
            subtitle="An alert never shows your topic"
            onPress={allowAlerts.mutate}
          />
        )}
        <ListRow
          icon={WindIcon}
          title="Breathe while you wait"
          subtitle="A one-minute exercise"
          onPress={() => setBreathing(true)}
        />
      </ListGroup>
      <Sheet
        open={breathing}
        onClose={() => setBreathing(false)}
        title="One quiet minute"
        footer={<Button label="Done" variant="second" onPress={() => setBreathing(false)} />}
      >
        <Breathing />
      </Sheet>
    </Screen>
  );
}
