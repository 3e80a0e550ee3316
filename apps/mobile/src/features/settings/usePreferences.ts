import { savePreferences } from "@porchlight/client/account";
import { type Preferences, preferencesSchema, type User } from "@porchlight/domain/user";
import { useMutation, useMutationState } from "@tanstack/react-query";
import { shallow } from "zustand/shallow";
import { useToast } from "@/components/useToast";
import { hearBack } from "@/features/matching/hearBack";
import { useMe } from "@/features/session/session";
import { useOnline } from "@/lib/useOnline";
import { useClient } from "@/providers/services";

type Changes = Partial<Preferences>;

const mutationKey = ["preferences"];

function holds(user: User | null, changes: Changes): boolean {
  return (Object.keys(changes) as (keyof Changes)[]).every((field) => shallow(user?.[field], changes[field]));
}

/** Why preferences cannot be changed now, if they cannot. */
export function usePreferencesLock(): "suspended" | "offline" | null {
  const { status } = useMe();
  const online = useOnline();
  if (status === "suspended") return "suspended";
  return online ? null : "offline";
}

/** The preferences with every change that is on its way laid over them. One that fails drops out, with a toast. */
export function usePreferences(): {
  preferences: Preferences;
  change: (changes: Changes) => void;
  locked: boolean;
  saving: boolean;
} {
  const client = useClient();
  const me = useMe();
  const toast = useToast();
  const locked = usePreferencesLock() !== null;
  const { mutate } = useMutation({
    mutationKey,
    // One at a time, so that the last tap is the one that stands.
    scope: { id: "preferences" },
    async mutationFn(changes: Changes) {
      await savePreferences(client, me.authId, changes);
      await hearBack(client, ({ user }) => holds(user, changes));
    },
    onError: () => toast("That change didn’t save, so we put it back. Try again in a moment.", "error"),
  });
  const onTheirWay = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: ({ state }) => state.variables as Changes,
  });

  function change(changes: Changes): void {
    const problem = preferencesSchema.partial().safeParse(changes).error?.issues[0];
    if (problem) toast(problem.message, "error");
    else mutate(changes);
  }

  return { preferences: Object.assign({}, me, ...onTheirWay), change, locked, saving: onTheirWay.length > 0 };
}
