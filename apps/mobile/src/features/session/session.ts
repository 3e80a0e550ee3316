import type { Activity } from "@porchlight/domain/activity";
import type { Campus } from "@porchlight/domain/campus";
import type { User } from "@porchlight/domain/user";
import { create } from "zustand";

/** "loading" lasts until we know who is signed in and whether they have a profile. */
export type Phase = "loading" | "guest" | "newcomer" | "member";

type Session = {
  phase: Phase;
  uid: string | null;
  user: User | null;
  campus: Campus | null;
  activity: Activity | null;
};

export const useSession = create<Session>()(() => ({
  phase: "loading",
  uid: null,
  user: null,
  campus: null,
  activity: null,
}));

/** The live user document, whose `authId` is the uid. Only for what MemberLayout renders. */
export function useMe(): User {
  const user = useSession((session) => session.user);
  if (!user) throw new Error("useMe needs a signed-in member.");
  return user;
}

/** Null until it has loaded once on this device. */
export function useCampus(): Campus | null {
  return useSession((session) => session.campus);
}

/** The live request, offer, chat, summary and notices. Null until the server has answered: it is never stored. */
export function useActivity(): Activity | null {
  return useSession((session) => session.activity);
}
