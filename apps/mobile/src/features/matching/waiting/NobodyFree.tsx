import type { RequestView } from "@porchlight/domain/activity";
import { explain, refusalText } from "@porchlight/domain/refusal";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Lantern } from "@/components/Lantern";
import { Column } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { UrgentHelpButton } from "@/features/crisis/UrgentHelpButton";
import { SafetyCard } from "@/features/chat/SafetyCard";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { useOnline } from "@/lib/useOnline";
import { Centerpiece } from "../Centerpiece";
import { useAskForChat } from "../useAskForChat";
import { useRingSize } from "../useRingSize";

export function NobodyFree({ request }: { request: RequestView }): ReactNode {
  const { topicId, note, crisis, usedPreferences } = request;
  const online = useOnline();
  const isFooterSticky = !useIsCompactHeight();
  const size = useRingSize(160);
  const ask = useAskForChat();
  const retry = (skipPreferences: boolean): { disabled: boolean; busy: boolean; onPress: () => void } => ({
    disabled: !online,
    busy: ask.isPending && ask.variables.skipPreferences === skipPreferences,
    onPress: () => ask.mutate({ topicId, note, skipPreferences }),
  });
  const problem = ask.error ? explain(ask.error) : ask.data?.refusal && refusalText[ask.data.refusal];

  return (
    <Screen
      title="Your request"
      actions={!isFooterSticky && <UrgentHelpButton />}
      footer={<EmergencyStrip />}
    >
      {crisis !== "none" && <SafetyCard />}
      <Centerpiece
        picture={<Lantern size={size} lit={false} />}
        title="No helper is free right now"
        message="It’s not about you or what you wrote. Lights come on through the day."
      />
      <Column gap="sm">
        <InlineError
          message={online ? problem : "You’re offline. You can try again once you’re connected."}
        />
        <Button label="Try again" {...retry(false)} />
        {usedPreferences && (
          <Button label="Try once without my preferences" variant="second" {...retry(true)} />
        )}
        <Button label="View Resources" variant="second" onPress={() => router.dismissTo("/resources")} />
      </Column>
    </Screen>
  );
}
