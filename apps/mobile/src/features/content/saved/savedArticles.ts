import { setArticleSaved } from "@porchlight/client/account";
import { create } from "zustand";
import { useMe, useSession } from "@/features/session/session";
import { personalKey, readStored, type StorageKey, writeStored } from "@/lib/storage";
import type { Services } from "@/providers/services";
import { afterChanges, type SaveChange, saveChangesSchema } from "./saveChanges";

// The list lives in the user document. Firestore's unsent writes die with the app, so they are also kept here.
const useUnsent = create<{ changes: SaveChange[] }>()(() => ({ changes: [] }));

const keyOf = (uid: string): StorageKey => personalKey(uid, "unsentSaves");
const signedIn = (uid: string): boolean => useSession.getState().uid === uid;

export function useSavedIds(): string[] {
  const { savedArticles = [] } = useMe();
  return afterChanges(
    savedArticles,
    useUnsent(({ changes }) => changes),
  );
}

/** Shows the change at once. It settles when the server has answered, and a refusal undoes it. */
export function changeSaved(
  { client, crashReporter }: Services,
  uid: string,
  change: SaveChange,
): Promise<void> {
  function keep(changes: SaveChange[]): void {
    if (!signedIn(uid)) return;
    useUnsent.setState({ changes });
    writeStored(keyOf(uid), changes.length > 0 ? changes : null).catch((error) =>
      crashReporter.report(error),
    );
  }
  keep([...useUnsent.getState().changes, change]);
  return setArticleSaved(client, uid, change.id, change.saved).finally(() =>
    keep(useUnsent.getState().changes.filter((other) => other !== change)),
  );
}

/** Sends what an earlier launch could not. Returns what forgets this account's changes. */
export function resumeSaves(services: Services, uid: string): () => void {
  void readStored(keyOf(uid), saveChangesSchema).then(async (changes) => {
    if (changes && signedIn(uid))
      await Promise.allSettled(changes.map((change) => changeSaved(services, uid, change)));
  });
  return () => useUnsent.setState({ changes: [] });
}
