import type { RequestView } from "@porchlight/domain/activity";
import { explain } from "@porchlight/domain/refusal";
import { router } from "expo-router";
import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Row } from "@/components/Layout";
import { useTopicLabel } from "@/features/session/useTopics";
import { useCancelRequest } from "./useCancelRequest";

const open = (): void => router.navigate("/waiting");

/** The way back to Waiting. */
export function RequestBanner({ request }: { request: RequestView }): ReactNode {
  const topic = useTopicLabel()(request.topicId);
  const dismiss = useCancelRequest(request.id);
  if (request.state === "waiting")
    return <Banner icon={HourglassIcon} title="Finding you a peer" message={topic} onPress={open} />;
  return (
    <Banner icon={HourglassIcon} tone="muted" title="Nobody was free for your last request" message={topic}>
      <InlineError message={dismiss.error && explain(dismiss.error)} />
      <Row>
        <Button
          label="Dismiss"
          variant="plain"
          compact
          grow
          busy={dismiss.isPending}
          onPress={dismiss.mutate}
        />
        <Button label="See options" variant="outline" compact grow onPress={open} />
      </Row>
    </Banner>
  );
}
