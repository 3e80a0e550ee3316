import { call } from "@porchlight/client/call";
import { endSignIn } from "@porchlight/client/signIn";
import { explain } from "@porchlight/domain/refusal";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Column } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useToast } from "@/components/useToast";
import { PointList } from "@/features/account/PointList";
import { useMe } from "@/features/session/session";
import { useOnline } from "@/lib/useOnline";
import { useClient } from "@/providers/services";
import { whatGoes, whatStays } from "./deletionPoints";

export function DeleteAccountScreen(): ReactNode {
  const client = useClient();
  const { username, status } = useMe();
  const online = useOnline();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({
    async mutationFn() {
      await call(client, "deleteAccount", {});
      await endSignIn(client);
    },
    onSuccess: () => toast("Your account is deleted. Take care."),
  });

  return (
    <Screen title="Delete account" back="/settings" gap="xl">
      <Text color="muted">
        This can’t be undone.{" "}
        {status === "suspended"
          ? "You can join again with the same e-mail, but your suspension will carry over."
          : "You’re welcome back any time: the same e-mail starts a fresh profile."}
      </Text>
      <Section title="What goes right away">
        <PointList points={whatGoes} />
      </Section>
      <Section title="What stays">
        <PointList points={whatStays} />
      </Section>
      <Column gap="sm">
        {!online && (
          <Text role="status" variant="caption" color="lamp" center>
            You’re offline. Connect to delete your account.
          </Text>
        )}
        <Button
          label="Delete my account"
          variant="outline"
          tone="alarm"
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      </Column>
      <ConfirmSheet
        open={asking}
        // Once it is on its way it cannot be called off, so closing must not look as if it were.
        onClose={() => setAsking(deletion.isPending)}
        title={`Delete ${username} for good?`}
        message="Your profile and helping time will be gone, and nobody can bring them back."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        tone="alarm"
        busy={deletion.isPending}
        error={deletion.error && explain(deletion.error)}
        onConfirm={() => deletion.mutate()}
      />
    </Screen>
  );
}
