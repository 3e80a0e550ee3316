import { queryOptions } from "@tanstack/react-query";
import { importDeferredChunk } from "./importDeferredChunk";

/** A query rather than `React.lazy`, which never retries a failed download. */
export const deferredChunkQuery = queryOptions({
  queryKey: ["deferredChunk"],
  queryFn: importDeferredChunk,
  staleTime: Infinity,
  gcTime: Infinity,
  retry: 3,
  // On a phone the chunk is part of the installed bundle, so it loads offline.
  networkMode: "always",
  refetchOnReconnect: true,
});
