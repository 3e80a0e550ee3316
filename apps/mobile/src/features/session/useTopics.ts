import { topicsQuery } from "@porchlight/client/content";
import type { Topic } from "@porchlight/domain/content";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/providers/services";

export function useTopics(): UseQueryResult<Topic[]> {
  return useQuery(topicsQuery(useServices()));
}

/** Gives a topic's label. While the list loads, or if an editor removed the topic, its id is spelled out. */
export function useTopicLabel(): (topicId: string) => string {
  const { data: topics } = useTopics();
  return (topicId) =>
    topics?.find((topic) => topic.id === topicId)?.label ??
    topicId.charAt(0).toUpperCase() + topicId.slice(1).replaceAll("-", " ");
}
