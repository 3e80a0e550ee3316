import {
  type Prompt,
  promptSchema,
  type Resource,
  resourceSchema,
  type Topic,
  topicSchema,
} from "@porchlight/domain/content";
import { DAY_MS, HOUR_MS } from "@porchlight/domain/limits";
import type { UseQueryOptions } from "@tanstack/react-query";
import { collection, getDocs, query, type QueryConstraint, where } from "firebase/firestore/lite";
import type { z } from "zod";
import { type ContentSource, wellFormed } from "./typedDocuments";

async function readAll<Schema extends z.ZodObject>(
  source: ContentSource,
  name: string,
  schema: Schema,
  ...filters: QueryConstraint[]
): Promise<z.output<Schema>[]> {
  const { docs } = await getDocs(query(collection(source.client.contentDb, name), ...filters));
  return wellFormed(source, schema, docs);
}

export function topicsQuery(source: ContentSource): UseQueryOptions<Topic[]> {
  return {
    queryKey: ["content", "topics"],
    staleTime: HOUR_MS,
    gcTime: Infinity,
    queryFn: async () => (await readAll(source, "topics", topicSchema)).sort((a, b) => a.order - b.order),
  };
}

/** All of them, since no query finds the general ones that have no `topicId`. */
export function promptsQuery(source: ContentSource): UseQueryOptions<Prompt[]> {
  return {
    queryKey: ["content", "prompts"],
    staleTime: DAY_MS,
    gcTime: Infinity,
    queryFn: () => readAll(source, "prompts", promptSchema),
  };
}

/** A campus's own resources, and the shared ones of every country. */
export function resourcesQuery(source: ContentSource, campusId: string): UseQueryOptions<Resource[]> {
  const ownedBy = (id: string | null): Promise<Resource[]> =>
    readAll(source, "resources", resourceSchema, where("campusId", "==", id));
  return {
    queryKey: ["content", "resources", campusId],
    staleTime: HOUR_MS,
    gcTime: Infinity,
    queryFn: async () => (await Promise.all([ownedBy(campusId), ownedBy(null)])).flat(),
  };
}
