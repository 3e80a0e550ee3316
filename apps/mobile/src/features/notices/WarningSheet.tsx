import { call } from "@porchlight/client/call";
import { explain } from "@porchlight/domain/refusal";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { CommunityRules } from "@/features/account/CommunityRules";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";
import { useClient } from "@/providers/services";
import { AppealLine } from "./AppealLine";

/** It lies over Home's emergency strip, so it keeps one of its own in view. */
export function WarningSheet({ onPutOff }: { onPutOff: () => void }): ReactNode {
  const client = useClient();
  const acknowledge = useMutation({
    mutationFn: () => call(client, "acknowledgeNotice", { notice: "warning" }),
  });
  return (
    <Sheet
      open
      title="A warning from a moderator"
      onClose={onPutOff}
      footer={
        <>
          <EmergencyStrip />
          <InlineError message={acknowledge.error && explain(acknowledge.error)} />
          <Button label="I understand" busy={acknowledge.isPending} onPress={acknowledge.mutate} />
        </>
      }
    >
      <Text>
        Something you wrote on Porchlight went against the community rules. If it happens again, your account
        may be suspended. You won’t get offers to help until you’ve read this.
      </Text>
      <AppealLine />
      <CommunityRules />
    </Sheet>
  );
}
