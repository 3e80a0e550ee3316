import { call } from "@porchlight/client/call";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useClient } from "@/providers/services";

/** A handful of unclaimed names. They change only when refetched. */
export function useFreeUsernames(): UseQueryResult<string[]> {
  const client = useClient();
  return useQuery({
    queryKey: ["session", "freeUsernames"],
    staleTime: Infinity,
    queryFn: () => call(client, "freeUsernames", {}),
  });
}
