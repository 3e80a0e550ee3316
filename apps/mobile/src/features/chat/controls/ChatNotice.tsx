import type { ChatView } from "@porchlight/domain/activity";
import { limits, MINUTE_MS } from "@porchlight/domain/limits";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconAction } from "@/components/IconAction";
import { useClockKnown, useHasPassed } from "@/lib/useCountdown";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { space } from "@/theme/tokens";
import { Announcer } from "../Announcer";
import { messenger, useChatState } from "../messenger";
import { useConnected } from "../useConnected";
import { ExtendAsk } from "./ExtendAsk";
import { EXTRA_MINUTES } from "./menuChoices";
import type { Extend } from "./useExtend";

type Props = { chat: ChatView; extend: Extend; onEnd: () => void; onFindSomeoneElse: () => void };

function Dismiss({ onPress }: { onPress: () => void }): ReactNode {
  return <IconAction icon={XIcon} label="Dismiss" color="muted" onPress={onPress} style={styles.dismiss} />;
}

function useIsWithin(ms: number, endsAt: number): boolean {
  const passed = useHasPassed(endsAt - ms);
  return useClockKnown() && passed;
}

/** The one thing about the chat that most needs saying, above the messages. */
export function ChatNotice({ chat, extend, onEnd, onFindSomeoneElse }: Props): ReactNode {
  const isCompactHeight = useIsCompactHeight();
  const connected = useConnected();
  const peerGone = useChatState((state) => state.peerGone);
  const linesFailed = useChatState((state) => state.linesFailed);
  const askIsOver = useHasPassed(chat.extend?.outcome === "pending" ? chat.extend.expiresAt : 0);
  const lastFive = useIsWithin(5 * MINUTE_MS, chat.endsAt);
  const endingSoon = useIsWithin(limits.endingSoonMs, chat.endsAt);
  const lastMinute = useIsWithin(MINUTE_MS, chat.endsAt);
  const [noticedRound, setNoticedRound] = useState<number | null>(null);

  function pick(): ReactNode {
    if (!connected)
      return (
        <Banner
          key="offline"
          icon={WifiSlashIcon}
          title="Reconnecting…"
          message="What you already sent will go out when you’re back."
        />
      );
    if (linesFailed)
      return (
        <Banner
          key="failed"
          tone="alarm"
          title="Messages didn’t load"
          message="Try again"
          onPress={() => messenger().reload()}
        />
      );
    if (!askIsOver || (extend.sending === "ask" && chat.extensions < limits.extensions))
      return <ExtendAsk chat={chat} extend={extend} />;

    const news = extend.error ?? extend.news;
    if (news) {
      const tone = !extend.error && chat.extend?.outcome === "agreed" ? "live" : "lamp";
      return (
        <Banner
          key="news"
          icon={TimerIcon}
          tone={tone}
          title={news}
          trailing={<Dismiss onPress={extend.dismiss} />}
        />
      );
    }
    if (peerGone) {
      const seeking = chat.side === "seeker";
      return (
        <Banner
          key="gone"
          icon={MoonIcon}
          title={`${chat.peer.username} seems to be away`}
          message="They may have lost their connection. It’s fine to wait, or to move on."
        >
          <Button
            compact
            variant={seeking ? "solid" : "second"}
            label={seeking ? "Find someone else" : "End chat"}
            onPress={seeking ? onFindSomeoneElse : onEnd}
          />
        </Banner>
      );
    }
    if (!endingSoon || noticedRound === chat.extensions) return null;
    const mayAsk = chat.extensions < limits.extensions && chat.extend?.outcome !== "declined";
    return (
      <Banner
        key="ending"
        icon={TimerIcon}
        title={lastMinute ? "One minute left" : "Two minutes left"}
        message="A good moment to start wrapping up."
        trailing={<Dismiss onPress={() => setNoticedRound(chat.extensions)} />}
      >
        {mayAsk && (
          <Button
            compact
            variant="second"
            label={`Ask for ${EXTRA_MINUTES} more minutes`}
            onPress={() => extend.answer("ask")}
          />
        )}
      </Banner>
    );
  }

  const notice = pick();
  const milestone = lastMinute ? "1 minute to go" : endingSoon ? "2 minutes to go" : "5 minutes to go";
  return (
    <View style={notice ? [styles.area, isCompactHeight && styles.compact] : undefined}>
      {isCompactHeight && notice ? (
        <ScrollView keyboardShouldPersistTaps="handled">{notice}</ScrollView>
      ) : (
        notice
      )}
      <Announcer text={lastFive ? milestone : null} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  // A taller notice would push the message field under the keyboard.
  compact: { maxHeight: "30%" },
  dismiss: { margin: -space.md, marginLeft: 0 },
});
