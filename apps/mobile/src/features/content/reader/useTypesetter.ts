import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { TypesetMarkdown } from "./TypesetMarkdown";

/** The Markdown parser, which a browser downloads apart from the app. As a query, a failed download is retried. */
export function useTypesetter(): UseQueryResult<typeof TypesetMarkdown> {
  return useQuery({
    queryKey: ["typesetter"],
    staleTime: Infinity,
    gcTime: Infinity,
    // On a phone it is in the bundle, so it loads with no connection.
    networkMode: "always",
    refetchOnReconnect: true,
    queryFn: loadTypesetter,
  });
}

async function loadTypesetter(): Promise<typeof TypesetMarkdown> {
  return (await import("./TypesetMarkdown")).TypesetMarkdown;
}
