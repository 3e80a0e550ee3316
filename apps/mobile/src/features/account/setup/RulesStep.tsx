import { call } from "@porchlight/client/call";
import { catchUpWithRole } from "@porchlight/client/connection";
import { explain, Refusal } from "@porchlight/domain/refusal";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { InlineError } from "@/components/InlineError";
import { Column } from "@/components/Layout";
import { Section } from "@/components/Section";
import { useToast } from "@/components/useToast";
import { useClient } from "@/providers/services";
import { CommunityRules } from "../CommunityRules";
import { PatientButton } from "../PatientButton";
import { StepIntro } from "../StepIntro";
import { WhoCanSeeWhat } from "../WhoCanSeeWhat";
import { gapOf } from "./profileDraft";
import { useSetupDraft } from "./SetupDraft";
import { SetupScreen } from "./SetupScreen";
import { useFreeUsernames } from "./useFreeUsernames";

export function RulesStep(): ReactNode {
  const client = useClient();
  const toast = useToast();
  const { draft, change } = useSetupDraft();
  const { refetch: shuffle } = useFreeUsernames();

  // On success the user document arrives, and the gate moves on from Profile setup.
  const create = useMutation({
    mutationFn: (username: string) => call(client, "createProfile", { ...draft, username }),
    onSuccess: () => catchUpWithRole(client, "student"),
    onError(error) {
      if (!(error instanceof Refusal) || error.reason !== "username_taken") return;
      change({ username: null });
      void shuffle();
      toast(error.message, "error");
      router.dismissTo("/setup");
    },
  });

  function join(): void {
    if (!draft.username) router.dismissTo("/setup");
    else if (gapOf(draft)) router.dismissTo("/setup/about");
    else create.mutate(draft.username);
  }

  return (
    <SetupScreen step={3} back="/setup/about" gap="xl">
      <StepIntro title="Before you come in">
        Here’s how we look after each other, and what happens to what you say.
      </StepIntro>
      <Section title="Community rules">
        <CommunityRules />
      </Section>
      <Section title="Who can see what">
        <WhoCanSeeWhat />
      </Section>
      {/* After the text and not pinned over it, so that nobody agrees to what they have not passed. */}
      <Column>
        <InlineError message={create.error && explain(create.error)} />
        <PatientButton label="Agree and join" attempt={create} onPress={join} />
      </Column>
    </SetupScreen>
  );
}
