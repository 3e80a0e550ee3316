import { create } from "zustand";
import { useSession } from "@/features/session/session";

/** An unsent note outlives its screen, in memory only. */
export const useRequestDraft = create(() => ({ note: "" }));

useSession.subscribe(({ uid, activity }, before) => {
  const asked = activity?.request && activity.request.id !== before.activity?.request?.id;
  if (asked || uid !== before.uid) useRequestDraft.setState({ note: "" });
});
