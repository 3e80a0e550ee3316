import { parseMailbox } from "@porchlight/domain/mailbox";
import { explain, Refusal } from "@porchlight/domain/refusal";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { EmergencyStrip } from "@/features/crisis/EmergencyStrip";
import { PatientButton } from "../PatientButton";
import { StepIntro } from "../StepIntro";
import { AddressField } from "./AddressField";
import type { SentLink } from "./sentLink";
import { useMailLink } from "./useSignIn";

type Props = { lastAddress: string; onSent: (sent: SentLink) => void };

export function AddressStep({ lastAddress, onSent }: Props): ReactNode {
  const [typed, setTyped] = useState(lastAddress);
  const [problem, setProblem] = useState<string | null>(null);
  const mail = useMailLink(onSent);
  const unlisted = mail.error instanceof Refusal && mail.error.reason === "campus_unlisted";

  function edit(text: string): void {
    setTyped(text);
    setProblem(null);
    if (mail.isError) mail.reset();
  }

  function skipToCode(): void {
    const mailbox = parseMailbox(typed);
    if (mailbox) onSent({ address: mailbox.address, sentAt: 0 });
    else setProblem("First enter the address that your code was sent to.");
  }

  return (
    <Screen
      title="Sign in"
      back="/welcome"
      footer={
        <>
          <PatientButton label="Send sign-in link" attempt={mail} onPress={() => mail.mutate(typed)} />
          <Button label="I already have a code" variant="plain" onPress={skipToCode} />
        </>
      }
    >
      <StepIntro title="Let’s find your campus">
        We’ll send you a one-time link. There’s no password to remember.
      </StepIntro>
      <AddressField
        autoFocus
        value={typed}
        onChangeText={edit}
        onSubmitEditing={() => mail.isPending || mail.mutate(typed)}
        error={mail.error ? explain(mail.error) : problem}
      />
      {unlisted ? (
        <>
          <Text color="muted">
            Check the spelling, and use the address your school gave you. If you need someone now, you don’t
            have to sign in.
          </Text>
          <EmergencyStrip />
        </>
      ) : (
        <ListGroup>
          <ListRow
            icon={LockKeyIcon}
            tone="lamp"
            title="Your address stays private"
            subtitle="It shows us which campus is yours. Other students and moderators never see it."
          />
        </ListGroup>
      )}
    </Screen>
  );
}
