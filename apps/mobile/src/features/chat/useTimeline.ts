import { type Entry, timelineOf } from "@porchlight/client/chat/timeline";
import type { Seated } from "@porchlight/domain/activity";
import { useShallow } from "zustand/react/shallow";
import { useChatState } from "./messenger";

export function useTimeline(chat: Seated): Entry[] {
  const source = useChatState(
    useShallow(({ lines, outgoing, calls, screen, stalled, openId }) => ({
      lines,
      outgoing,
      calls,
      screen,
      stalled,
      openId,
    })),
  );
  return timelineOf(chat, source);
}
