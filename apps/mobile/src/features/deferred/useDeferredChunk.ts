import { QueryClient, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type DeferredChunk, importDeferredChunk } from "./importDeferredChunk";

// Signing out clears the app's QueryClient, which would cancel a download in progress.
const chunkQueryClient = new QueryClient();
chunkQueryClient.mount();

/** A query rather than `React.lazy`, which never retries a failed download. */
export function useDeferredChunk({ enabled = true } = {}): UseQueryResult<DeferredChunk> {
  return useQuery(
    {
      queryKey: ["deferredChunk"],
      queryFn: importDeferredChunk,
      enabled,
      staleTime: Infinity,
      gcTime: Infinity,
      // On a phone the chunk is part of the installed bundle, so it loads offline.
      networkMode: "always",
      refetchOnReconnect: true,
    },
    chunkQueryClient,
  );
}
