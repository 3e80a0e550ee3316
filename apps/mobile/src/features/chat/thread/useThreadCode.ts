import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useSession } from "@/features/session/session";
import type { Thread } from "./Thread";

/** gifted-chat stays out of the first bundle. It is fetched on signing in, so that a chat never waits for it. */
export function useThreadCode(): UseQueryResult<{ Thread: typeof Thread }> {
  const enabled = useSession((session) => session.phase === "member");
  return useQuery({
    queryKey: ["code", "thread"],
    queryFn: fetchThread,
    enabled,
    staleTime: Infinity,
    retry: 3,
  });
}

async function fetchThread(): Promise<{ Thread: typeof Thread }> {
  return { Thread: (await import("./Thread")).Thread };
}
