import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { signOut } from "@/features/session/signOut";
import { useClient } from "@/providers/services";
import { AvatarChooser } from "../AvatarChooser";
import { StepIntro } from "../StepIntro";
import { useSetupDraft } from "./SetupDraft";
import { SetupScreen } from "./SetupScreen";
import { UsernamePicker } from "./UsernamePicker";

export function LookStep(): ReactNode {
  const client = useClient();
  const { draft, change } = useSetupDraft();
  const [tried, setTried] = useState(false);

  function next(): void {
    setTried(true);
    if (draft.username) router.navigate("/setup/about");
  }

  return (
    <SetupScreen
      step={1}
      back={false}
      actions={<Button label="Sign out" variant="plain" tone="muted" onPress={() => signOut(client)} />}
      footer={
        <>
          <InlineError message={tried && !draft.username ? "Pick a username." : null} />
          <Button label="Continue" onPress={next} />
        </>
      }
    >
      <StepIntro title="Pick your look">This is all that other students see of you.</StepIntro>
      <AvatarChooser value={draft.avatarId} onChange={(avatarId) => change({ avatarId })} />
      <UsernamePicker value={draft.username} onChange={(username) => change({ username })} />
    </SetupScreen>
  );
}
