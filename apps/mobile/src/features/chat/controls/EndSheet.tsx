import type { ChatView } from "@porchlight/domain/activity";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/Card";
import { Checkbox } from "@/components/Checkbox";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Text } from "@/components/Text";
import { useClient } from "@/providers/services";
import { messenger, queueQuietly } from "../messenger";

const CLOSING_LINE = "I need to go now. I’m really glad you reached out. Take care of yourself.";

export function EndSheet({ chat, onClose }: { chat: ChatView; onClose: () => void }): ReactNode {
  const { clock } = useClient();
  const [sayGoodbye, setSayGoodbye] = useState(chat.side === "helper");
  const [hasDraft] = useState(() => messenger().draft().trim() !== "");

  function end(): void {
    if (sayGoodbye) messenger().send(CLOSING_LINE);
    queueQuietly("endChat", { chatId: chat.id }, { leftAt: clock.now() });
  }

  return (
    <ConfirmSheet
      open
      onClose={onClose}
      title="End this chat?"
      message={`It ends for both of you, and can’t be reopened.${hasDraft ? " What you’re still typing won’t be sent." : ""}`}
      confirmLabel="End chat"
      cancelLabel="Keep talking"
      tone="alarm"
      onConfirm={end}
    >
      {chat.side === "helper" && (
        <Card tone="muted" gap="xs" padding="md">
          <Checkbox label="Send a kind goodbye first" checked={sayGoodbye} onChange={setSayGoodbye} />
          <Text color="muted">“{CLOSING_LINE}”</Text>
        </Card>
      )}
    </ConfirmSheet>
  );
}
