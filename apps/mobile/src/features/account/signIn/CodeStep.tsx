import { explain } from "@porchlight/domain/refusal";
import { getStringAsync } from "expo-clipboard";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useToast } from "@/components/useToast";
import { PatientButton } from "../PatientButton";
import { StepIntro } from "../StepIntro";
import { ResendButton } from "./ResendButton";
import type { SentLink } from "./sentLink";
import { useMailLink, useRedeemCode } from "./useSignIn";

type Props = { sent: SentLink; onSent: (sent: SentLink) => void; onChangeAddress: () => void };

export function CodeStep({ sent: { address, sentAt }, onSent, onChangeAddress }: Props): ReactNode {
  const toast = useToast();
  const [code, setCode] = useState("");
  const redeem = useRedeemCode();
  const resend = useMailLink((again) => {
    onSent(again);
    setCode("");
    toast("We sent you a new link");
  });
  const error = redeem.error ?? resend.error;

  function edit(text: string): void {
    setCode(text);
    if (redeem.isError) redeem.reset();
    if (resend.isError) resend.reset();
  }

  async function paste(): Promise<void> {
    const copied = await getStringAsync().catch(() => "");
    if (copied) edit(copied);
    else toast("We couldn’t read your clipboard. Paste into the field instead.", "error");
  }

  function sendAgain(): void {
    redeem.reset();
    resend.mutate(address);
  }

  return (
    <Screen
      title="Sign in"
      back={onChangeAddress}
      footer={
        <>
          <PatientButton label="Sign in" attempt={redeem} onPress={() => redeem.mutate({ address, code })} />
          <ResendButton sentAt={sentAt} busy={resend.isPending} onPress={sendAgain} />
        </>
      }
    >
      <StepIntro title="Check your e-mail">
        Tap the link we sent to <Text strong>{address}</Text>, or paste the link or its code here.
      </StepIntro>
      <TextField
        label="Code or link"
        value={code}
        onChangeText={edit}
        onSubmitEditing={() => redeem.isPending || redeem.mutate({ address, code })}
        error={error && explain(error)}
        autoComplete="one-time-code"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={<Button label="Paste" variant="plain" onPress={paste} />}
      />
      <Card>
        <Column gap="xxs">
          <Text variant="label">Nothing there yet?</Text>
          <Text variant="caption" color="muted">
            It can take a minute, and campus mail sometimes files it under junk.
          </Text>
        </Column>
        <Button label="Use a different address" variant="second" compact onPress={onChangeAddress} />
      </Card>
    </Screen>
  );
}
