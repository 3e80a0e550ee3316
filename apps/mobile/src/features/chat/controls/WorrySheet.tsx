import type { ChatView } from "@porchlight/domain/activity";
import { explain } from "@porchlight/domain/refusal";
import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Text } from "@/components/Text";
import { useToast } from "@/components/useToast";
import { useCrisisContacts } from "@/features/crisis/useCrisisContacts";
import { useClient } from "@/providers/services";
import { messenger } from "../messenger";

export function WorrySheet({ chat, onClose }: { chat: ChatView; onClose: () => void }): ReactNode {
  const { clock } = useClient();
  const { emergency } = useCrisisContacts();
  const toast = useToast();

  function share(): void {
    onClose();
    messenger()
      .queue("worryAboutPeer", { chatId: chat.id }, { worriedAt: clock.now() })
      .then(
        (fate) =>
          fate === "done"
            ? toast("Thank you for looking out for them")
            : toast("This hasn’t reached them yet. We’ll keep trying.", "error"),
        (error: unknown) => toast(explain(error), "error"),
      );
  }

  return (
    <ConfirmSheet
      open
      onClose={onClose}
      title={`Worried about ${chat.peer.username}?`}
      message="You’ll both see crisis contacts, and a campus moderator will be asked to look at this chat. The chat stays open, and nobody is in trouble."
      confirmLabel="Share crisis contacts"
      onConfirm={share}
    >
      <Text color="muted">
        Moderators may not see it right away. If someone is in danger now, call {emergency}.
      </Text>
    </ConfirmSheet>
  );
}
