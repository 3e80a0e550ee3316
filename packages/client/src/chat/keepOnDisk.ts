import { z } from "zod";
import { shallow } from "zustand/vanilla/shallow";
import { effectOn } from "./currentChat";
import type { ChatDevice } from "./device";
import { type ChatState, type Outgoing, outgoingSchema, type QueuedCall, queuedCallSchema } from "./state";

const draftSchema = z.object({ chatId: z.string(), text: z.string() });
export type Draft = z.infer<typeof draftSchema>;

type Kept = { calls: QueuedCall[]; outgoing: Outgoing[]; draft: Draft | null };

const names = { calls: "chatCalls", outgoing: "chatOutbox", draft: "chatDraft" } as const;

/** What must survive a restart. Outside the chat in progress, that is only what the server has yet to get. */
export function worthKeeping(
  { calls, outgoing }: ChatState,
  draft: Draft | null,
  inChat: (id: string) => boolean,
): Kept {
  const pendingCalls = calls.filter(({ done }) => !done);
  // Otherwise End would overtake a held message after a restart, and the server would refuse the message.
  const precedesEnd = ({ stage, chatId }: Outgoing): boolean =>
    stage === "held" && effectOn(chatId, pendingCalls).leftAt !== undefined;
  return {
    calls: pendingCalls,
    outgoing: outgoing.filter(
      (message) =>
        message.stage === "queued" ||
        precedesEnd(message) ||
        (message.stage !== "accepted" && inChat(message.chatId)),
    ),
    draft: draft?.text && inChat(draft.chatId) ? draft : null,
  };
}

/** Reads what the last run kept. `keep` then writes whichever part has changed. */
export async function openDisk(device: ChatDevice): Promise<{ found: Kept; keep: (next: Kept) => void }> {
  const [calls, outgoing, draft] = await Promise.all([
    device.read(names.calls, queuedCallSchema.array()),
    device.read(names.outgoing, outgoingSchema.array()),
    device.read(names.draft, draftSchema),
  ]);
  let kept: Kept = { calls: calls ?? [], outgoing: outgoing ?? [], draft };
  return {
    found: kept,
    keep(next) {
      for (const part of ["calls", "outgoing", "draft"] as const) {
        const value = next[part];
        if (shallow(value, kept[part])) continue;
        device
          .write(names[part], Array.isArray(value) && value.length === 0 ? null : value)
          .catch(device.report);
      }
      kept = next;
    },
  };
}
