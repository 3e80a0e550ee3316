import { resourcesQuery } from "@porchlight/client/content";
import type { Resource } from "@porchlight/domain/content";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCampus, useMe } from "@/features/session/session";
import { useServices } from "@/providers/services";

/** The campus's own resources, and the shared ones for its country or for every country. */
export function useResources(): UseQueryResult<Resource[]> {
  const home = useCampus()?.country;
  return useQuery({
    ...resourcesQuery(useServices(), useMe().campusId),
    select: (resources) =>
      resources.filter(({ campusId, country }) => campusId || !country || country === home),
  });
}
