import type { Seated } from "@porchlight/domain/activity";
import { SECOND_MS } from "@porchlight/domain/limits";
import type { ChatLine } from "@porchlight/domain/message";
import { watchMessages } from "../messages";
import type { ChatContext } from "./state";
import { createWorker } from "./worker";

const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;

export type Transcript = { chatId: string; close: () => void };

/** Follows a chat's messages, and fetches the local screen while there is still a connection to fetch it by. */
export function openTranscript(
  { client, device, get, set }: ChatContext,
  chat: Seated,
  onLines: (lines: ChatLine[]) => void,
): Transcript {
  let open = true;
  let unsubscribe: () => void;
  let resubscribeTimer: ReturnType<typeof setTimeout> | undefined;

  const loader = createWorker(device, async () => {
    if (get().screen || get().linesFailed) return false;
    const screen = await device.loadLocalScreen(chat.id);
    if (open) set({ screen });
    return false;
  });

  function subscribeToMessages(): void {
    unsubscribe = watchMessages(client, chat, {
      next(lines) {
        const hadFailed = get().linesFailed;
        set({ lines, linesFailed: false });
        onLines(lines);
        if (hadFailed) loader.wake();
      },
      // Firestore never restarts a listener after an error.
      error() {
        set({ linesFailed: true });
        resubscribeTimer = setTimeout(subscribeToMessages, RESUBSCRIBE_DELAY_MS);
      },
    });
  }

  subscribeToMessages();
  loader.wake();

  return {
    chatId: chat.id,
    close() {
      open = false;
      clearTimeout(resubscribeTimer);
      unsubscribe();
      loader.stop();
      set({ lines: null, linesFailed: false, screen: null });
    },
  };
}
