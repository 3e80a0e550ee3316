import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "@/features/session/session";
import { Gate } from "@/features/shell/Gate";
import { SetupDraft } from "./SetupDraft";

export function SetupLayout(): ReactNode {
  const uid = useSession((session) => session.uid);
  return (
    <Gate admits="newcomer">
      {uid && (
        <SetupDraft uid={uid}>
          <Stack screenOptions={{ headerShown: false }} />
        </SetupDraft>
      )}
    </Gate>
  );
}
