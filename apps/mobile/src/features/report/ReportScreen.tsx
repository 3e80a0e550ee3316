import { router, useLocalSearchParams } from "expo-router";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { SkeletonRows } from "@/components/Skeleton";
import { StatusView } from "@/components/StatusView";
import { useCurrentChat } from "@/features/chat/useCurrentChat";
import { useCampus } from "@/features/session/session";
import { useOnline } from "@/lib/useOnline";
import { reasonOptions } from "./reasons";
import { ReportForm } from "./ReportForm";

export function ReportScreen(): ReactNode {
  const { chatId } = useLocalSearchParams<{ chatId?: string }>();
  const { loaded, chat, summary } = useCurrentChat();
  const contact = useCampus()?.contact;
  const online = useOnline();
  const seated = chat ?? summary;

  if (seated && seated.id === (chatId ?? seated.id)) {
    return (
      <ReportForm key={seated.id} chat={seated} live={chat !== null} reported={summary?.reported ?? false} />
    );
  }
  return (
    <Screen title="Report">
      {!loaded && (online ? <SkeletonRows count={reasonOptions.length} /> : <StatusView kind="offline" />)}
      {loaded && (
        <StatusView
          icon={FlagIcon}
          title="This chat is no longer open"
          message={`If something in it felt wrong, you can still tell ${contact ?? "your campus’s student support office"}.`}
          action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
        />
      )}
    </Screen>
  );
}
