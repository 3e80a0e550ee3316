import type { Seated } from "@porchlight/domain/activity";
import type { ChatLine } from "@porchlight/domain/message";
import { watchMessages } from "../messages";
import type { ChatContext } from "./state";
import { createWorker } from "./worker";

export type Transcript = { chatId: string; close: () => void };

/** Follows a chat's messages, and fetches the local screen while there is still a connection to fetch it by. */
export function openTranscript(
  { client, device, get, set }: ChatContext,
  chat: Seated,
  onLines: (lines: ChatLine[]) => void,
): Transcript {
  let open = true;
  const unwatch = watchMessages(client, chat, {
    next(lines) {
      set({ lines });
      onLines(lines);
    },
    error: () => set({ linesFailed: true }),
  });

  const loader = createWorker(device, async () => {
    if (get().screen || get().linesFailed) return false;
    const screen = await device.loadLocalScreen(chat.id);
    if (open) set({ screen });
    return false;
  });
  loader.wake();

  return {
    chatId: chat.id,
    close() {
      open = false;
      unwatch();
      loader.stop();
      set({ lines: null, linesFailed: false, screen: null });
    },
  };
}
