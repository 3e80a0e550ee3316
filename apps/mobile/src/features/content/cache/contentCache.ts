import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import { shallow } from "zustand/shallow";
import { useSession } from "@/features/session/session";
import { deviceKey } from "@/lib/storage";
import { onlyContent, serializeContent } from "./storedContent";

const savedIds = (): string[] => useSession.getState().user?.savedArticles ?? [];

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: deviceKey("content"),
  // Short, so that the emptied cache is on disk by the time a sign-out shows.
  throttleTime: 50,
  serialize: (cache) => serializeContent(cache, savedIds()),
});

let lastStored: unknown[] | undefined;

/** react-query offers the cache after any query or mutation, and writing a megabyte would stutter a chat. */
async function storeIfChanged(cache: PersistedClient): Promise<void> {
  const current = [
    ...cache.clientState.queries.flatMap(({ state }) => [
      state.data,
      state.dataUpdatedAt,
      state.isInvalidated,
    ]),
    ...savedIds(),
  ];
  if (shallow(current, lastStored)) return;
  lastStored = current;
  await persister.persistClient(cache);
}

/** Keeps content on the device however old it gets. A sign-out empties the query cache, and so this copy. */
export const contentCache: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: { ...persister, persistClient: storeIfChanged },
  // Raise it when the shape of what is stored changes.
  buster: "1",
  maxAge: Infinity,
  dehydrateOptions: onlyContent,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};
