import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Section } from "@/components/Section";
import { GenderPicker } from "../GenderPicker";
import { LanguagePicker } from "../LanguagePicker";
import { StepIntro } from "../StepIntro";
import { TopicPicker } from "../TopicPicker";
import { gapOf } from "./profileDraft";
import { useSetupDraft } from "./SetupDraft";
import { SetupScreen } from "./SetupScreen";

export function AboutStep(): ReactNode {
  const { draft, change } = useSetupDraft();
  const [tried, setTried] = useState(false);
  const gap = gapOf(draft);

  function next(): void {
    setTried(true);
    if (!gap) router.navigate("/setup/rules");
  }

  return (
    <SetupScreen
      step={2}
      back="/setup"
      gap="xl"
      footer={
        <>
          <InlineError message={tried ? gap : null} />
          <Button label="Continue" onPress={next} />
        </>
      }
    >
      <StepIntro title="A little about you">
        It helps us match you well. It’s never shown to other students, and you can change it in Settings.
      </StepIntro>
      <Section title="Gender">
        <GenderPicker value={draft.gender} onChange={(gender) => change({ gender })} />
      </Section>
      <Section title="Languages" hint="Pick all that you’re comfortable chatting in.">
        <LanguagePicker value={draft.languages} onChange={(languages) => change({ languages })} />
      </Section>
      <Section
        title="What have you been through?"
        hint="Pick at least one. If you choose to help, these are the chats you’ll be offered."
      >
        <TopicPicker value={draft.topics} onChange={(topics) => change({ topics })} />
      </Section>
    </SetupScreen>
  );
}
