import { explain, Refusal, type RefusalReason } from "@porchlight/domain/refusal";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/Card";
import { CopyAction } from "@/components/CopyAction";
import { Column } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { PatientButton } from "../PatientButton";
import { StepIntro } from "../StepIntro";
import { AddressField } from "./AddressField";
import { ResendButton } from "./ResendButton";
import type { SentLink } from "./sentLink";
import { useMailLink, useRedeemCode } from "./useSignIn";

const curedByNewLink: RefusalReason[] = ["code_wrong", "code_expired", "code_other_address", "no_code"];

type Props = { code: string; sent: SentLink | null; onSent: (sent: SentLink) => void };

/** Where the mailed link lands. It waits for a tap, because mail scanners open links and a code works once. */
export function OpenedLinkStep({ code, sent, onSent }: Props): ReactNode {
  const [address, setAddress] = useState(sent?.address ?? "");
  const redeem = useRedeemCode();
  const resend = useMailLink(onSent);
  const error = resend.error ?? redeem.error;

  function signIn(): void {
    resend.reset();
    redeem.mutate({ address, code });
  }

  return (
    <Screen
      title="Sign in"
      back="/welcome"
      footer={
        <>
          <PatientButton label="Sign in" attempt={redeem} onPress={signIn} />
          {redeem.error instanceof Refusal && curedByNewLink.includes(redeem.error.reason) && (
            <ResendButton
              sentAt={sent?.sentAt ?? 0}
              busy={resend.isPending}
              onPress={() => resend.mutate(address)}
            />
          )}
        </>
      }
    >
      <StepIntro title="You’re almost in">
        {sent ? "Check that this is you, then sign in." : "Enter the address that this link was sent to."}
      </StepIntro>
      <AddressField
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={() => redeem.isPending || signIn()}
        error={error && explain(error)}
      />
      <Card>
        <Column gap="xxs">
          <Text variant="label">Started somewhere else?</Text>
          <Text variant="caption" color="muted">
            To sign in on another device or in the app, paste this code there instead. It works once, so keep
            it to yourself.
          </Text>
        </Column>
        <Text variant="caption" selectable>
          {code}
        </Text>
        <CopyAction text={code} label="Copy code" variant="second" compact />
      </Card>
    </Screen>
  );
}
