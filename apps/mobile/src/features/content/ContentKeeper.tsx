import { libraryQuery } from "@porchlight/client/articles";
import { resourcesQuery, topicsQuery } from "@porchlight/client/content";
import { DAY_MS } from "@porchlight/domain/limits";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useMe } from "@/features/session/session";
import { useServices } from "@/providers/services";
import { resumeSaves } from "./saved/savedArticles";

/** Gets what a student will need with no signal, whether or not they have opened its screen yet. */
export function ContentKeeper(): null {
  const services = useServices();
  const { authId, campusId } = useMe();
  useQuery({ ...libraryQuery(services), staleTime: DAY_MS });
  useQuery({ ...topicsQuery(services), staleTime: DAY_MS });
  useQuery({ ...resourcesQuery(services, campusId), staleTime: DAY_MS });
  useEffect(() => resumeSaves(services, authId), [services, authId]);
  return null;
}
