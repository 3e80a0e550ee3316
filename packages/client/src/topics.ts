import { type Topic, topicSchema } from "@porchlight/domain/content";
import { HOUR_MS } from "@porchlight/domain/limits";
import type { UseQueryOptions } from "@tanstack/react-query";
import { collection, getDocsFromServer } from "firebase/firestore";
import type { Client } from "./client";
import { fieldsOf } from "./documents";

export function topicsQuery(client: Client): UseQueryOptions<Topic[]> {
  return {
    queryKey: ["content", "topics"],
    staleTime: HOUR_MS,
    queryFn: async () => {
      const { docs } = await getDocsFromServer(collection(client.db, "topics"));
      return docs
        .flatMap((doc) => topicSchema.safeParse(fieldsOf(doc)).data ?? [])
        .sort((a, b) => a.order - b.order);
    },
  };
}
