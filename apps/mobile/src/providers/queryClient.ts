import { MINUTE_MS } from "@porchlight/domain/limits";
import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: MINUTE_MS, retry: 1 },
    // Offline, an action should fail and say so, not wait unseen and happen later.
    mutations: { networkMode: "always" },
  },
});
