import type { ChatView } from "@porchlight/domain/activity";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { Screen } from "@/components/Screen";
import { useClient } from "@/providers/services";
import { ChatMenu } from "./controls/ChatMenu";
import { ChatNotice } from "./controls/ChatNotice";
import { EndSheet } from "./controls/EndSheet";
import type { MenuChoice } from "./controls/menuChoices";
import { PeerHeading } from "./controls/PeerHeading";
import { useExtend } from "./controls/useExtend";
import { WorrySheet } from "./controls/WorrySheet";
import { queueQuietly } from "./messenger";
import { Thread } from "./thread/Thread";
import { TimeLeft } from "./TimeLeft";

/** `onMovingOn` is called when a seeker leaves in order to ask for someone else. */
export function LiveChat({ chat, onMovingOn }: { chat: ChatView; onMovingOn: () => void }): ReactNode {
  const { clock } = useClient();
  const extend = useExtend(chat);
  const [sheet, setSheet] = useState<"end" | "worry" | null>(null);
  const closeSheet = (): void => setSheet(null);

  function choose(choice: MenuChoice): void {
    if (choice === "extend") return extend.answer("ask");
    Keyboard.dismiss();
    if (choice === "report") router.push({ pathname: "/report", params: { chatId: chat.id } });
    else setSheet(choice);
  }

  function findSomeoneElse(): void {
    onMovingOn();
    queueQuietly("endChat", { chatId: chat.id }, { leftAt: clock.now() });
    queueQuietly("dismissSummary", { chatId: chat.id }, { dismissed: true });
  }

  return (
    <Screen
      title="Chat"
      scroll={false}
      headerContent={<PeerHeading chat={chat} />}
      actions={
        <>
          <TimeLeft endsAt={chat.endsAt} />
          <ChatMenu onChoose={choose} />
        </>
      }
    >
      <ChatNotice
        chat={chat}
        extend={extend}
        onEnd={() => choose("end")}
        onFindSomeoneElse={findSomeoneElse}
      />
      <Thread chat={chat} />
      {sheet === "end" && <EndSheet chat={chat} onClose={closeSheet} />}
      {sheet === "worry" && <WorrySheet chat={chat} onClose={closeSheet} />}
    </Screen>
  );
}
