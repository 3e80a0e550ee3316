import { call } from "@porchlight/client/call";
import type { OfferView } from "@porchlight/domain/activity";
import { limits, MINUTE_MS, SECOND_MS } from "@porchlight/domain/limits";
import { explain, Refusal } from "@porchlight/domain/refusal";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InlineError } from "@/components/InlineError";
import { Column } from "@/components/Layout";
import { ProgressRing } from "@/components/ProgressRing";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { topicGlyph } from "@/components/topicGlyph";
import { useTopicLabel } from "@/features/session/useTopics";
import { useHasPassed, useSecondsLeft } from "@/lib/useCountdown";
import { useOnline } from "@/lib/useOnline";
import { useClient } from "@/providers/services";
import { Centerpiece } from "../Centerpiece";
import { hearBack } from "../hearBack";
import { useRingSize } from "../useRingSize";
import { OfferOver } from "./OfferOver";

/** The screen opens by itself, so a tap that was meant for the last one must not answer it. */
const STRAY_TAP_MS = 500;

function OfferRing({ expiresAt }: { expiresAt: number }): ReactNode {
  const whole = limits.offerMs / SECOND_MS;
  const seconds = Math.min(whole, useSecondsLeft(expiresAt));
  return (
    <ProgressRing label="Time to answer" progress={seconds / whole} size={useRingSize(144)} tone="lamp">
      <Column accessible role="timer" gap="none" align="center">
        <Text variant="display" tabular maxFontSizeMultiplier={1.3}>
          {seconds}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {seconds === 1 ? "second" : "seconds"}
        </Text>
      </Column>
    </ProgressRing>
  );
}

export function OpenOffer({ offer }: { offer: OfferView }): ReactNode {
  const client = useClient();
  const online = useOnline();
  const topicLabel = useTopicLabel();
  const timeUp = useHasPassed(offer.expiresAt);
  const [noticed, setNoticed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setNoticed(true), STRAY_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(accept: boolean) {
      await call(client, "answerOffer", { requestId: offer.id, accept });
      await hearBack(client, ({ activity }) => activity?.offer?.id !== offer.id);
    },
  });

  if (timeUp && !isPending) return <OfferOver outcome="expired" />;
  if (error instanceof Refusal && error.reason === "offer_gone") return <OfferOver />;

  const answer = (accept: boolean): { busy: boolean; disabled: boolean; onPress: () => void } => ({
    busy: isPending && variables === accept,
    disabled: !online || !noticed || (isPending && variables !== accept),
    onPress: () => mutate(accept),
  });
  return (
    <Screen
      title="Match offer"
      header="none"
      footer={
        <>
          <InlineError message={online ? error && explain(error) : "You’re offline. Reconnect to answer."} />
          <Button label="Accept" {...answer(true)} />
          <Button label="Decline" variant="second" {...answer(false)} />
        </>
      }
    >
      <Centerpiece picture={<OfferRing expiresAt={offer.expiresAt} />} title="Someone would like to talk">
        <Card style={{ alignSelf: "stretch" }}>
          <Badge tone="action" icon={topicGlyph(offer.topicId)} label={topicLabel(offer.topicId)} />
          {offer.note ? <Text variant="reading">“{offer.note}”</Text> : null}
        </Card>
        <Text variant="caption" color="muted" center>
          About {limits.chatMs / MINUTE_MS} minutes. It’s fine to pass: they won’t know.
        </Text>
      </Centerpiece>
    </Screen>
  );
}
