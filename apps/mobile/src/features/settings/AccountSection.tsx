import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useChatState } from "@/features/chat/messenger";
import { useCurrentChat } from "@/features/chat/useCurrentChat";
import { useActivity, useMe } from "@/features/session/session";
import { signOut } from "@/features/session/signOut";
import { useOnline } from "@/lib/useOnline";
import { useClient } from "@/providers/services";
import { signOutWords } from "./signOutWords";

export function AccountSection(): ReactNode {
  const client = useClient();
  const me = useMe();
  const activity = useActivity();
  const { chat } = useCurrentChat();
  const unsent = useChatState(({ calls }) => calls.some(({ done }) => !done));
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const leaving = useMutation({ mutationFn: () => signOut(client) });
  return (
    <Section title="Account">
      <ListGroup>
        <ListRow
          icon={SignOutIcon}
          tone="muted"
          title="Sign out"
          trailing={null}
          onPress={() => setAsking(true)}
        />
        <ListRow
          icon={TrashIcon}
          tone="alarm"
          title="Delete account"
          onPress={() => router.navigate("/settings/delete")}
        />
      </ListGroup>
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title="Sign out?"
        message={signOutWords({
          online,
          lit: me.helperAvailable,
          waiting: activity?.request?.state === "waiting",
          chatting: chat !== null,
          unsent,
        })}
        confirmLabel="Sign out"
        busy={leaving.isPending}
        error={leaving.error && "That didn’t work. Try again."}
        onConfirm={() => leaving.mutate()}
      />
    </Section>
  );
}
