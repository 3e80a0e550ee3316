import { create } from "zustand";
import { useSession } from "@/features/session/session";

type RequestDraft = { topicId: string | undefined; note: string };

const emptyDraft: RequestDraft = { topicId: undefined, note: "" };

/** An unsent request persists after its screen unmounts, in memory only. */
export const useRequestDraft = create(() => emptyDraft);

useSession.subscribe(({ uid, activity }, previous) => {
  const hasNewRequest = activity?.request && activity.request.id !== previous.activity?.request?.id;
  if (hasNewRequest || uid !== previous.uid) useRequestDraft.setState(emptyDraft);
});
