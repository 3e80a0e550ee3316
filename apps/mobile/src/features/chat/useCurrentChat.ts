import { type CurrentChat, currentChat } from "@porchlight/client/chat/currentChat";
import { useSession } from "@/features/session/session";
import { useChatState } from "./messenger";

/**
 * The chat and summary as this device should see them: use it in place of `activity.chat` and
 * `activity.summary`, which know nothing of a queued End, Report or dismissal. Both are null until `loaded`.
 */
export function useCurrentChat(): CurrentChat & { loaded: boolean } {
  const chat = useSession((session) => session.activity?.chat);
  const summary = useSession((session) => session.activity?.summary);
  const restoring = useChatState((state) => state.restoring);
  const calls = useChatState((state) => state.calls);
  const timeUpId = useChatState((state) => state.timeUpId);
  if (chat === undefined || summary === undefined || restoring)
    return { loaded: false, chat: null, summary: null };
  return { loaded: true, ...currentChat({ chat, summary }, calls, timeUpId) };
}
